import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { DAY_MS } from '@dinfa/core';
import { describe, expect } from 'vitest';
import { createTemporaryDirectory, uploadPhoto } from '../media/requests';
import { runAdminCommand } from '../support/admin';
import { it } from '../support/fixtures';
import { runConcurrently } from '../support/http-client';
import { buildReport, createComment, createPost, listIds, reportAsNewUsers } from './requests';

async function createHiddenPost(server, overrides = {}) {
  const author = await server.signIn();
  const post = await createPost(author, { photoPaths: [await uploadPhoto(author)], ...overrides });
  return { author, post, reporters: await reportAsNewUsers(server, 3, post) };
}

async function listReviewItems(server) {
  return JSON.parse(await runAdminCommand(server, ['reports', 'list', '--json']));
}

describe('POST /reports', () => {
  it('hides each of 20 posts at concurrent second and third reports', async ({ server }) => {
    const [author, first, ...others] = await runConcurrently(4, () => server.signIn());
    const posts = await runConcurrently(20, () => createPost(author));

    for (const { id } of posts) {
      await first.post('/reports', buildReport(id));
      await Promise.all(others.map((reporter) => reporter.post('/reports', buildReport(id))));
    }

    expect(await listIds(server.guest, '/posts')).toEqual([]);
  });

  it('counts three reports by one user as one', async ({ server }) => {
    const reporter = await server.signIn();
    const post = await createPost(await server.signIn());

    await runConcurrently(3, () => reporter.post('/reports', buildReport(post.id)));
    await reportAsNewUsers(server, 1, post);

    expect(await listIds(server.guest, '/posts')).toEqual([post.id]);
  });

  it('refuses a report by the author', async ({ server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);

    expect((await author.post('/reports', buildReport(id))).body.code).toBe('own_content');
  });

  it('shows a hidden post only to its author', async ({ server }) => {
    const { author, post } = await createHiddenPost(server);
    const authorFeed = `/posts?authorId=${author.user.id}`;

    expect((await server.guest.get(`/posts/${post.id}`)).status).toBe(404);
    expect(await listIds(server.guest, authorFeed)).toEqual([]);
    expect((await author.get(authorFeed)).body.items).toMatchObject([{ status: 'hidden' }]);
  });

  it('stops serving the photos of a hidden post', async ({ server }) => {
    const { post } = await createHiddenPost(server);

    expect((await server.guest.get(post.photoPaths[0])).status).toBe(404);
  });

  it('shows a comment with three reporters only to its author', async ({ server }) => {
    const author = await server.signIn();
    const { id, postId } = await createComment(author, (await createPost(author)).id);

    await reportAsNewUsers(server, 3, { id, targetType: 'comment' });

    expect(await listIds(server.guest, `/posts/${postId}/comments`)).toEqual([]);
    expect((await author.get(`/posts/${postId}/comments`)).body.items).toMatchObject([
      { status: 'hidden' },
    ]);
  });
});

describe('reports list', () => {
  it('lists hidden content with its reasons', async ({ server }) => {
    const { post } = await createHiddenPost(server);

    expect(await listReviewItems(server)).toMatchObject([
      {
        targetType: 'post',
        targetId: post.id,
        status: 'hidden',
        reasons: ['spam', 'spam', 'spam'],
      },
    ]);
  });

  it('keeps hidden content whose reporters deleted their accounts', async ({ server }) => {
    const { post, reporters } = await createHiddenPost(server);

    await Promise.all(reporters.map((reporter) => reporter.delete('/me')));

    expect(await listReviewItems(server)).toMatchObject([{ targetId: post.id }]);
  });

  it('omits the content of a deleted account', async ({ server }) => {
    const { author } = await createHiddenPost(server);

    await author.delete('/me');

    expect(await listReviewItems(server)).toEqual([]);
  });

  it('escapes terminal control characters', async ({ server }) => {
    await createHiddenPost(server, { text: 'a\u001b[2J\u009bb' });

    expect(await runAdminCommand(server, ['reports', 'list'])).toContain('"a\\u001b[2J%C2%9Bb"');
  });

  it('copies hidden photos to --photo-directory', async ({ server }) => {
    const { post } = await createHiddenPost(server);
    const directory = await createTemporaryDirectory();

    await runAdminCommand(server, ['reports', 'list', '--photo-directory', directory]);

    expect(await readdir(directory)).toEqual([basename(post.photoPaths[0])]);
  });
});

describe('reports restore', () => {
  it('publishes the post and its photos again', async ({ server }) => {
    const { post } = await createHiddenPost(server);

    await runAdminCommand(server, ['reports', 'restore', post.id]);

    expect(await listIds(server.guest, '/posts')).toEqual([post.id]);
    expect((await server.guest.get(post.photoPaths[0])).status).toBe(200);
  });

  it('counts only later reports', async ({ server }) => {
    const { post, reporters } = await createHiddenPost(server);
    await runAdminCommand(server, ['reports', 'restore', post.id]);

    await reportAsNewUsers(server, 2, post);
    expect(await listIds(server.guest, '/posts')).toEqual([post.id]);

    await reporters[0].post('/reports', buildReport(post.id));
    expect(await listIds(server.guest, '/posts')).toEqual([]);
  });

  it('refuses a post that its author deleted', async ({ server }) => {
    const { author, post } = await createHiddenPost(server);
    await author.delete(`/posts/${post.id}`);

    await expect(runAdminCommand(server, ['reports', 'restore', post.id])).rejects.toThrow(
      'already deleted',
    );
  });
});

describe('reports remove', () => {
  it('deletes the post and empties the queue', async ({ server }) => {
    const { author, post } = await createHiddenPost(server);

    await runAdminCommand(server, ['reports', 'remove', post.id]);

    expect((await author.get(`/posts/${post.id}`)).status).toBe(404);
    expect(await listReviewItems(server)).toEqual([]);
  });

  it('asks for --type when a comment has the id of a post', async ({ server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);
    await author.post(`/posts/${id}/comments`, { id, text: 'Same id' });

    await expect(runAdminCommand(server, ['reports', 'remove', id])).rejects.toThrow('--type');
  });

  it('names an id that is not a UUID', async ({ server }) => {
    await expect(runAdminCommand(server, ['reports', 'remove', '12'])).rejects.toThrow(
      'TARGET_ID must be a UUID, received "12"',
    );
  });
});

it('deletes closed reports after 90 days and keeps open ones', async ({ server }) => {
  const { post } = await createHiddenPost(server);
  await runAdminCommand(server, ['reports', 'restore', post.id]);
  await reportAsNewUsers(server, 1, post);
  server.clock.advanceTime(90 * DAY_MS);

  await server.runScheduledJob('delete_closed_reports');

  expect(await server.queryRows('select is_open from reports')).toEqual([{ is_open: true }]);
});

import { randomUUID } from 'node:crypto';
import {
  COMMENT_RATE_LIMIT,
  POST_RATE_LIMIT,
  REPORT_RATE_LIMIT,
  UPLOAD_RATE_LIMIT,
} from '@dinfa/core';
import { describe, expect } from 'vitest';
import { RateLimitsService } from '../../src/rate-limits/rate-limits.service';
import { buildForm, uploadPhoto } from '../media/requests';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';
import { buildPost, buildReport, createComment, createPost, listIds } from './requests';

describe('POST /posts', () => {
  it('stores the position rounded to 0.01°', async ({ server }) => {
    await createPost(await server.signIn(), { lat: 16.43219, lon: 102.82765 });

    expect(await server.queryRows('select lat, lon from posts')).toEqual([
      { lat: 16.43, lon: 102.83 },
    ]);
  });

  it('accepts a photo without text', async ({ server }) => {
    const author = await server.signIn();
    const photoPaths = [await uploadPhoto(author)];

    expect(await createPost(author, { text: '', photoPaths })).toMatchObject({
      photoPaths,
      status: 'published',
    });
  });

  it.for([
    ['neither text nor photo', { text: '  ' }],
    ['1,001 characters', { text: 'ก'.repeat(1001) }],
    ['a NUL character', { text: 'a\0' }],
    ['lat without lon', { lon: undefined }],
    ['an unknown activity', { activity: 'fishing' }],
    ['an external photo', { photoPaths: ['https://example.com/a.jpg'] }],
    ['five photos', { photoPaths: [...'12345'].map((digit) => `/media/${digit.repeat(32)}.jpg`) }],
  ])('refuses %s', async ([, overrides], { server }) => {
    const author = await server.signIn();

    expect((await author.post('/posts', buildPost(overrides))).status).toBe(400);
  });

  it('creates one post from concurrent replays', async ({ server }) => {
    const author = await server.signIn();
    const post = buildPost({ photoPaths: [await uploadPhoto(author)] });

    const responses = await runConcurrently(10, () => author.post('/posts', post));

    expect(countStatuses(responses)).toEqual({ 201: 10 });
    expect(await listIds(author, '/posts')).toEqual([post.id]);
  });

  it('does not restore a deleted post on a replay', async ({ server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);
    await author.delete(`/posts/${id}`);

    expect((await createPost(author, { id })).status).toBe('deleted');
    expect((await author.get(`/posts/${id}`)).status).toBe(404);
  });
});

describe('likes', () => {
  it('counts 100 concurrent likes, each sent twice, as 100', async ({ server }) => {
    const users = await runConcurrently(100, () => server.signIn());
    const { id } = await createPost(users[0]);

    const responses = await runConcurrently(200, (index) =>
      users[Math.floor(index / 2)].put(`/posts/${id}/like`),
    );

    expect(countStatuses(responses)).toEqual({ 204: 200 });
    expect((await users[0].get(`/posts/${id}`)).body).toMatchObject({
      likeCount: 100,
      isLiked: true,
    });
  });

  it("removes only the caller's like", async ({ server }) => {
    const [author, reader] = [await server.signIn(), await server.signIn()];
    const { id } = await createPost(author);
    await author.put(`/posts/${id}/like`);
    await reader.put(`/posts/${id}/like`);

    await reader.delete(`/posts/${id}/like`);

    expect((await reader.get(`/posts/${id}`)).body).toMatchObject({ likeCount: 1, isLiked: false });
  });
});

describe('comments', () => {
  it('counts a replayed comment once', async ({ server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);
    const comment = { id: randomUUID(), text: 'Looks healthy' };

    await runConcurrently(5, () => author.post(`/posts/${id}/comments`, comment));

    expect((await author.get(`/posts/${id}`)).body.commentCount).toBe(1);
  });

  it('pages through every comment', async ({ server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);
    const comments = await runConcurrently(35, () => createComment(author, id));

    const ids = await listIds(server.guest, `/posts/${id}/comments`);

    expect(ids.sort()).toEqual(comments.map((comment) => comment.id).sort());
  });

  it('neither lists nor counts a deleted comment', async ({ server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);

    await author.delete(`/comments/${(await createComment(author, id)).id}`);

    expect(await listIds(author, `/posts/${id}/comments`)).toEqual([]);
    expect((await author.get(`/posts/${id}`)).body.commentCount).toBe(0);
  });

  it.for([0, 501])('refuses %i characters', async (length, { server }) => {
    const author = await server.signIn();
    const { id } = await createPost(author);

    expect((await createComment(author, id, 'a'.repeat(length))).code).toBe('invalid_input');
  });
});

it.for([
  { limit: POST_RATE_LIMIT, path: '/posts', body: buildPost() },
  {
    limit: COMMENT_RATE_LIMIT,
    path: `/posts/${randomUUID()}/comments`,
    body: { id: randomUUID(), text: 'Hello' },
  },
  { limit: REPORT_RATE_LIMIT, path: '/reports', body: buildReport(randomUUID()) },
  { limit: UPLOAD_RATE_LIMIT, path: '/media', body: buildForm(Buffer.alloc(1)) },
])('allows 300 $limit.name', async ({ limit, path, body }, { server }) => {
  const author = await server.signIn();
  await runConcurrently(300, () =>
    server.app.get(RateLimitsService).consumeQuota(limit, author.user.id),
  );

  expect((await author.post(path, body)).status).toBe(429);
});

it("reveals neither the author's e-mail address nor the exact position", async ({ server }) => {
  const [author, reader] = [await server.signIn('private@example.com'), await server.signIn()];
  const { id } = await createPost(author, { lat: 16.43219, lon: 102.82765 });
  await createComment(author, id);
  const paths = ['/posts', `/posts/${id}`, `/posts/${id}/comments`, `/users/${author.user.id}`];

  const responses = await Promise.all(paths.map(reader.get));
  await reader.put(`/users/${author.user.id}/block`);
  responses.push(await reader.get('/me/blocks'));

  for (const { body } of responses) {
    expect(JSON.stringify(body)).toContain(author.user.id);
    expect(JSON.stringify(body)).not.toMatch(/private|@|16\.432|102\.827/);
  }
});

describe('account deletion', () => {
  it('empties the posts and comments of the user', async ({ server }) => {
    const author = await server.signIn();
    await createComment(author, (await createPost(author, { locationLabel: 'North field' })).id);

    await author.delete('/me');

    expect(
      await server.queryRows('select status, text, lat, lon, location_label from posts'),
    ).toEqual([{ status: 'deleted', text: '', lat: null, lon: null, location_label: null }]);
    expect(await server.queryRows('select status, text from comments')).toEqual([
      { status: 'deleted', text: '' },
    ]);
  });

  it("lowers the counts of other users' posts", async ({ server }) => {
    const reader = await server.signIn();
    const { id } = await createPost(await server.signIn());
    await reader.put(`/posts/${id}/like`);
    await createComment(reader, id);

    await reader.delete('/me');

    expect((await server.guest.get(`/posts/${id}`)).body).toMatchObject({
      likeCount: 0,
      commentCount: 0,
    });
  });
});

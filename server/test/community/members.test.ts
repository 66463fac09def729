import { describe, expect } from 'vitest';
import { it } from '../support/fixtures';
import { createComment, createPost, listIds, NEARBY_FEED } from './requests';

it('counts a repeated follow once', async ({ server }) => {
  const [member, reader] = [await server.signIn(), await server.signIn()];
  const path = `/users/${member.user.id}`;

  await reader.put(`${path}/follow`);
  await reader.put(`${path}/follow`);

  expect((await reader.get(path)).body).toMatchObject({
    followerCount: 1,
    followingCount: 0,
    isFollowed: true,
  });
});

it('removes an unfollowed member from the following feed', async ({ server }) => {
  const [member, reader] = [await server.signIn(), await server.signIn()];
  await createPost(member);
  await reader.put(`/users/${member.user.id}/follow`);

  await reader.delete(`/users/${member.user.id}/follow`);

  expect(await listIds(reader, '/posts?following=true')).toEqual([]);
});

it.for(['follow', 'block'])('refuses to %s oneself', async (relation, { server }) => {
  const member = await server.signIn();

  expect((await member.put(`/users/${member.user.id}/${relation}`)).body.code).toBe('own_content');
});

it.for(['follow', 'block'])('refuses to %s a deleted account', async (relation, { server }) => {
  const [member, reader] = [await server.signIn(), await server.signIn()];
  await member.delete('/me');

  expect((await reader.put(`/users/${member.user.id}/${relation}`)).status).toBe(404);
});

describe('a block', () => {
  async function createBlock(server) {
    const [blocker, blocked] = [await server.signIn(), await server.signIn()];
    const [blockerPost, blockedPost] = [await createPost(blocker), await createPost(blocked)];
    await blocked.put(`/users/${blocker.user.id}/follow`);
    await blocker.put(`/users/${blocked.user.id}/block`);
    return { blocker, blocked, blockerPost, blockedPost };
  }

  it.for(['/posts', NEARBY_FEED])(
    'hides posts in both directions in %s',
    async (path, { server }) => {
      const { blocker, blocked, blockerPost, blockedPost } = await createBlock(server);

      expect(await listIds(blocker, path)).toEqual([blockerPost.id]);
      expect(await listIds(blocked, path)).toEqual([blockedPost.id]);
    },
  );

  it("hides comments on a third user's post", async ({ server }) => {
    const { blocker, blocked } = await createBlock(server);
    const { id } = await createPost(await server.signIn());
    const [blockerComment, blockedComment] = [
      await createComment(blocker, id),
      await createComment(blocked, id),
    ];

    expect(await listIds(blocker, `/posts/${id}/comments`)).toEqual([blockerComment.id]);
    expect(await listIds(blocked, `/posts/${id}/comments`)).toEqual([blockedComment.id]);
  });

  it('gives the blocked user 404 for the profile, the post and every interaction', async ({
    server,
  }) => {
    const { blocker, blocked, blockerPost } = await createBlock(server);

    expect((await blocked.get(`/users/${blocker.user.id}`)).status).toBe(404);
    expect((await blocked.put(`/users/${blocker.user.id}/follow`)).status).toBe(404);
    expect((await blocked.get(`/posts/${blockerPost.id}`)).status).toBe(404);
    expect((await blocked.put(`/posts/${blockerPost.id}/like`)).status).toBe(404);
    expect((await createComment(blocked, blockerPost.id)).code).toBe('not_found');
  });

  it('ends following', async ({ server }) => {
    const { blocker } = await createBlock(server);

    expect((await blocker.get(`/users/${blocker.user.id}`)).body.followerCount).toBe(0);
  });

  it('can be removed only by the blocker', async ({ server }) => {
    const { blocker, blocked } = await createBlock(server);

    await blocked.delete(`/users/${blocker.user.id}/block`);
    expect(await listIds(blocked, '/posts')).toHaveLength(1);

    await blocker.delete(`/users/${blocked.user.id}/block`);
    expect(await listIds(blocked, '/posts')).toHaveLength(2);
  });
});

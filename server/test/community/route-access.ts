import { randomUUID } from 'node:crypto';
import type { RouteAccess, RouteAccessTable } from '../support/route-access';
import { buildPost, buildReport, createComment, createPost, NEARBY_FEED } from './requests';

const likeAccess: RouteAccess = {
  kind: 'anyUser',
  createRequest: async (owner) => {
    const path = `/posts/${(await createPost(owner)).id}/like`;
    await owner.put(path);
    return { path };
  },
};

function defineRelationAccess(relation: string): RouteAccess {
  return {
    kind: 'anyUser',
    createRequest: async (owner, server) => {
      const member = await server.signIn();
      const path = `/users/${owner.user.id}/${relation}`;
      await owner.put(`/users/${member.user.id}/${relation}`);
      await member.put(path);
      return { path };
    },
  };
}

export default {
  'GET /posts': {
    kind: 'public',
    createRequest: async (owner) => {
      await createPost(owner);
      return { path: NEARBY_FEED };
    },
  },
  'GET /posts/{id}': {
    kind: 'public',
    createRequest: async (owner) => ({ path: `/posts/${(await createPost(owner)).id}` }),
  },
  'GET /posts/{id}/comments': {
    kind: 'public',
    createRequest: async (owner) => ({ path: `/posts/${(await createPost(owner)).id}/comments` }),
  },
  'GET /users/{id}': {
    kind: 'public',
    createRequest: async (owner) => ({ path: `/users/${owner.user.id}` }),
  },
  'POST /posts': {
    kind: 'ownRow',
    createRequest: async (owner) => ({
      path: '/posts',
      body: buildPost({ id: (await createPost(owner)).id }),
    }),
  },
  'DELETE /posts/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => ({ path: `/posts/${(await createPost(owner)).id}` }),
  },
  'PUT /posts/{id}/like': likeAccess,
  'DELETE /posts/{id}/like': likeAccess,
  'POST /posts/{id}/comments': {
    kind: 'anyUser',
    createRequest: async (owner) => ({
      path: `/posts/${(await createPost(owner)).id}/comments`,
      body: { id: randomUUID(), text: 'Looks healthy' },
    }),
  },
  'DELETE /comments/{id}': {
    kind: 'ownRow',
    createRequest: async (owner) => {
      const comment = await createComment(owner, (await createPost(owner)).id);
      return { path: `/comments/${comment.id}` };
    },
  },
  'PUT /users/{id}/follow': defineRelationAccess('follow'),
  'DELETE /users/{id}/follow': defineRelationAccess('follow'),
  'PUT /users/{id}/block': defineRelationAccess('block'),
  'DELETE /users/{id}/block': defineRelationAccess('block'),
  'GET /me/blocks': {
    kind: 'ownList',
    createRequest: async (owner, server) => {
      await owner.put(`/users/${(await server.signIn()).user.id}/block`);
      return { path: '/me/blocks' };
    },
  },
  'POST /reports': {
    kind: 'anyUser',
    createRequest: async (owner, server) => {
      await owner.post('/reports', buildReport((await createPost(await server.signIn())).id));
      return { path: '/reports', body: buildReport((await createPost(owner)).id) };
    },
  },
} satisfies RouteAccessTable;

import { randomUUID } from 'node:crypto';
import { runConcurrently } from '../support/http-client';
import type { TestServer, TestUser } from '../support/test-server';

export const VILLAGE = { lat: 16.43, lon: 102.82 };
export const NEARBY_FEED = '/posts?lat=16.43&lon=102.82&radiusKm=10';

export function buildPost(overrides = {}) {
  return {
    id: randomUUID(),
    text: 'Rice is planted',
    activity: 'planting',
    photoPaths: [],
    ...VILLAGE,
    ...overrides,
  };
}

export async function createPost(author: TestUser, overrides = {}) {
  return (await author.post('/posts', buildPost(overrides))).body;
}

export async function createComment(author: TestUser, postId: string, text = 'Looks healthy') {
  return (await author.post(`/posts/${postId}/comments`, { id: randomUUID(), text })).body;
}

export function buildReport(targetId: string, targetType = 'post') {
  return { id: randomUUID(), targetType, targetId, reason: 'spam' };
}

/** Reports the target as `reporterCount` new users and returns them. */
export function reportAsNewUsers(
  server: TestServer,
  reporterCount: number,
  { id, targetType = 'post' },
) {
  return runConcurrently(reporterCount, async () => {
    const reporter = await server.signIn();
    await reporter.post('/reports', buildReport(id, targetType));
    return reporter;
  });
}

/** Follows `nextCursor` to the end and returns the ids of all items. */
export async function listIds(client: TestServer['guest'], path: string) {
  const ids: string[] = [];
  const separator = path.includes('?') ? '&' : '?';
  let cursor = null;
  do {
    const { body } = await client.get(cursor ? `${path}${separator}cursor=${cursor}` : path);
    ids.push(...body.items.map((item) => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}

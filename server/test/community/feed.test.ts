import { randomUUID } from 'node:crypto';
import { calculateDistance, clampNumber, roundPoint, toRadians, wrapLongitude } from '@dinfa/core';
import fc from 'fast-check';
import { expect } from 'vitest';
import { it } from '../support/fixtures';
import { createPost, listIds, NEARBY_FEED, VILLAGE } from './requests';

/** Inserts one post at each point, all with the same timestamp. */
async function insertPosts(server, authorId: string, points) {
  const rows = points.map((point) => ({ id: randomUUID(), ...point }));
  await server.queryRows(
    `insert into posts (id, author_id, text, activity, photo_paths, lat, lon, created_at)
     select id, $1, 'Rain', 'weather', '{}', lat, lon, now()
     from json_to_recordset($2) as rows(id uuid, lat float8, lon float8)`,
    [authorId, JSON.stringify(rows)],
  );
  return rows;
}

/** Returns repeatable points within about 1.3 radii of `center` on each axis. */
function samplePoints(center, radiusKm: number) {
  const latRangeDeg = (1.3 * radiusKm) / 111;
  const lonRangeDeg = Math.min(180, latRangeDeg / Math.cos(toRadians(center.lat)));
  const offset = fc.noBias(fc.integer({ min: -1000, max: 1000 })).map((value) => value / 1000);
  return fc.sample(fc.tuple(offset, offset), { seed: 7, numRuns: 200 }).map(([north, east]) =>
    roundPoint(
      {
        lat: clampNumber(center.lat + north * latRangeDeg, -90, 90),
        lon: wrapLongitude(center.lon + east * lonRangeDeg),
      },
      2,
    ),
  );
}

it('lists the newest post first', async ({ server }) => {
  const author = await server.signIn();
  const olderPost = await createPost(author);
  server.clock.advanceTime(1);
  const newerPost = await createPost(author, { lat: 16.5 });

  expect(await listIds(server.guest, NEARBY_FEED)).toEqual([newerPost.id, olderPost.id]);
});

it.for(['/posts', NEARBY_FEED, '/posts?following=true', '/posts?authorId=AUTHOR'])(
  'pages %s without skipping or repeating posts that share a timestamp',
  async (path, { server }) => {
    const [author, reader] = [await server.signIn(), await server.signIn()];
    await reader.put(`/users/${author.user.id}/follow`);
    const points = Array.from({ length: 65 }, (_, index) => ({
      ...VILLAGE,
      lat: index % 2 ? 16.43 : 16.5,
    }));
    const rows = await insertPosts(server, author.user.id, points);

    const ids = await listIds(reader, path.replace('AUTHOR', author.user.id));

    expect(ids).toEqual(
      rows
        .map((row) => row.id)
        .sort()
        .reverse(),
    );
  },
);

it.for([
  VILLAGE,
  { lat: 0, lon: 0 },
  { lat: -16.8, lon: 179.97 },
  { lat: 65, lon: -180 },
  { lat: 78.22, lon: 15.63 },
  { lat: 88.1, lon: 170 },
  { lat: 89.97, lon: -45 },
  { lat: -90, lon: 0 },
])('agrees with haversine around $lat, $lon', async (center, { server }) => {
  const radiiKm = [10, 50, 200];
  const points = radiiKm.flatMap((radiusKm) => samplePoints(center, radiusKm));
  const rows = await insertPosts(server, (await server.signIn()).user.id, points);

  for (const radiusKm of radiiKm) {
    const ids = await listIds(
      server.guest,
      `/posts?lat=${center.lat}&lon=${center.lon}&radiusKm=${radiusKm}`,
    );

    const expectedRows = rows.filter((row) => calculateDistance(center, row) <= radiusKm * 1000);
    expect(ids.sort()).toEqual(expectedRows.map((row) => row.id).sort());
  }
});

it('lists a post without a location under "all" and in the feed of its author', async ({
  server,
}) => {
  const [author, reader] = [await server.signIn(), await server.signIn()];
  const { id } = await createPost(author, { lat: undefined, lon: undefined });

  expect(await listIds(reader, '/posts')).toEqual([id]);
  expect(await listIds(author, NEARBY_FEED)).toEqual([id]);
  expect(await listIds(reader, NEARBY_FEED)).toEqual([]);
});

it('combines the following filter with the radius', async ({ server }) => {
  const [followed, reader] = [await server.signIn(), await server.signIn()];
  const nearbyPost = await createPost(followed);
  await createPost(followed, { lat: 18 });
  await createPost(await server.signIn());
  await reader.put(`/users/${followed.user.id}/follow`);

  expect(await listIds(reader, `${NEARBY_FEED}&following=true`)).toEqual([nearbyPost.id]);
});

it('gives a guest an empty following feed', async ({ server }) => {
  await createPost(await server.signIn());

  expect(await listIds(server.guest, '/posts?following=true')).toEqual([]);
});

it('accepts a centre whose square would underflow', async ({ server }) => {
  const { id } = await createPost(await server.signIn(), { lat: 0, lon: 0 });

  expect(await listIds(server.guest, '/posts?lat=1e-200&lon=0&radiusKm=10')).toEqual([id]);
});

it.for([
  'radiusKm=10',
  'lat=16&lon=102&radiusKm=201',
  'lat=&lon=102&radiusKm=10',
  'lat=91&lon=0',
  'following=maybe',
  'authorId=1',
  'cursor=x',
])('refuses the query %s', async (query, { server }) => {
  expect((await server.guest.get(`/posts?${query}`)).status).toBe(400);
});

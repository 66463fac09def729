import { describe, expect } from 'vitest';
import { buildPlotInput, KHON_KAEN, SQUARE_POINTS } from '../../../core/test/builders';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';
import { buildNewPlot, createPlot } from './requests';

const [A, B, C, D] = SQUARE_POINTS;

/** Inserts `count` pins that share one creation time. */
function insertPlots(server, ownerId: string, count: number) {
  return server.queryRows(
    `insert into plots (id, owner_id, name, kind, points, center_lat, center_lon, area_m2, created_at, updated_at)
     select gen_random_uuid(), $1, 'Pin', 'point', '[{"lat":16,"lon":103}]', 16, 103, 0, now(), now()
     from generate_series(1, $2)`,
    [ownerId, count],
  );
}

describe('POST /plots', () => {
  it("computes the centre and area, and ignores the client's", async ({ server }) => {
    const grower = await server.signIn();

    const { body } = await grower.post('/plots', { ...buildNewPlot(), areaM2: 1, centerLat: 1 });

    expect(body).toMatchObject({
      areaM2: expect.closeTo(1598.4, 1),
      centerLat: expect.closeTo(16.00018, 5),
      centerLon: expect.closeTo(103.00019, 5),
    });
  });

  it('gives a circle the area πr²', async ({ server }) => {
    const circle = { kind: 'circle', points: [KHON_KAEN], radiusM: 100 };

    expect((await createPlot(await server.signIn(), circle)).areaM2).toBeCloseTo(31_415.9, 1);
  });

  it.for([
    ['the points A, B, A', { points: [A, B, A] }, 422],
    ['crossing edges', { points: [A, C, B, D] }, 422],
    ['2,001 points', { points: Array(2001).fill(A) }, 400],
    ['a pin with two points', { kind: 'point', points: [A, B] }, 400],
    ['a circle without a radius', { kind: 'circle', points: [A] }, 400],
    ['a name of 61 characters', { name: 'a'.repeat(61) }, 400],
    ['a NUL character', { cropNote: 'rice\0' }, 400],
  ])('refuses %s', async ([, overrides, expectedStatus], { server }) => {
    const grower = await server.signIn();

    expect((await grower.post('/plots', buildNewPlot(overrides))).status).toBe(expectedStatus);
  });

  it('stores one row for concurrent replays', async ({ server }) => {
    const grower = await server.signIn();
    const plot = buildNewPlot();

    const responses = await runConcurrently(5, () => grower.post('/plots', plot));

    expect(countStatuses(responses)).toEqual({ 201: 5 });
    expect((await grower.get('/plots')).body.items).toHaveLength(1);
  });

  it('does not restore a deleted plot on a replay', async ({ server }) => {
    const grower = await server.signIn();
    const plot = buildNewPlot();
    await grower.post('/plots', plot);
    await grower.delete(`/plots/${plot.id}`);

    await grower.post('/plots', plot);

    expect((await grower.get('/plots')).body.items).toEqual([]);
  });

  it('holds the 500-plot limit under concurrent creates', async ({ server }) => {
    const grower = await server.signIn();
    await insertPlots(server, grower.user.id, 498);

    const responses = await runConcurrently(10, () => grower.post('/plots', buildNewPlot()));

    expect(countStatuses(responses)).toEqual({ 201: 2, 422: 8 });
  });
});

describe('GET /plots', () => {
  it('pages through plots that share a creation time', async ({ server }) => {
    const grower = await server.signIn();
    await insertPlots(server, grower.user.id, 150);

    const { body: first } = await grower.get('/plots');
    const { body: second } = await grower.get(`/plots?cursor=${first.nextCursor}`);

    const ids = [...first.items, ...second.items].map((plot) => plot.id);
    expect([ids.length, new Set(ids).size, second.nextCursor]).toEqual([150, 150, null]);
  });

  it('refuses a malformed cursor', async ({ server }) => {
    const grower = await server.signIn();

    expect((await grower.get('/plots?cursor=12_x')).status).toBe(400);
  });
});

it('recomputes the geometry on an update', async ({ server }) => {
  const grower = await server.signIn();
  const { id } = await createPlot(grower);

  const pin = buildPlotInput({ kind: 'point', points: [KHON_KAEN] });
  const { body } = await grower.put(`/plots/${id}`, pin);

  expect(body).toMatchObject({ areaM2: 0, centerLat: KHON_KAEN.lat });
});

it('accepts a replayed delete', async ({ server }) => {
  const grower = await server.signIn();
  const { id } = await createPlot(grower);
  await grower.delete(`/plots/${id}`);

  expect((await grower.delete(`/plots/${id}`)).status).toBe(204);
});

it("returns the forecast for a plot's centre", async ({ server }) => {
  const grower = await server.signIn();
  const { id } = await createPlot(grower);

  expect((await grower.get(`/plots/${id}/forecast`)).body.placeKey).toBe('16.000,103.000');
});

import { expect } from 'vitest';
import { SQUARE_POINTS } from '../../../core/test/builders';
import { it } from '../support/fixtures';
import { countStatuses, runConcurrently } from '../support/http-client';
import { buildNewMeasurement, createMeasurement } from './requests';

const [A, B, C, D] = SQUARE_POINTS;
const POND = { lengthM: 20, widthM: 10, depthM: 2, slopeRatio: 1 };
const FILL = { areaM2: 1600, currentHeightM: -0.5, targetHeightM: 0 };

it.for([
  [
    'survey',
    {},
    { areaM2: expect.closeTo(1598.4, 1), lengthM: expect.closeTo(160.3, 1), volumeM3: null },
  ],
  ['pond', { inputs: POND, points: [] }, { volumeM3: expect.closeTo(289.7, 1) }],
  ['fill', { inputs: FILL, points: [] }, { areaM2: 1600, volumeM3: 800 }],
  ['radius', { inputs: { radiusM: 100 }, points: [A] }, { areaM2: expect.closeTo(31_415.9, 1) }],
])(
  "computes the result of a %s, and ignores the client's",
  async ([tool, fields, expected], { server }) => {
    const grower = await server.signIn();

    const measurement = await createMeasurement(grower, {
      tool,
      ...fields,
      areaM2: 1,
      volumeM3: 1,
    });

    expect(measurement).toMatchObject(expected);
  },
);

it('lists the name and the accuracy of each point', async ({ server }) => {
  const grower = await server.signIn();
  const fields = { name: 'รั้ว', points: [{ ...A, accuracyM: 25 }, B] };
  await createMeasurement(grower, fields);

  expect((await grower.get('/measurements')).body.items).toMatchObject([fields]);
});

it.for([
  ['crossing edges', { points: [A, C, B, D] }, 'invalid_polygon'],
  [
    'a pond without a bottom',
    { tool: 'pond', inputs: { ...POND, depthM: 5 } },
    'invalid_measurement',
  ],
  [
    'nothing to fill',
    { tool: 'fill', inputs: { ...FILL, targetHeightM: -1 } },
    'invalid_measurement',
  ],
  ['a length of 1e39', { tool: 'pond', inputs: { ...POND, lengthM: 1e39 } }, 'invalid_input'],
  [
    'a radius without a centre',
    { tool: 'radius', inputs: { radiusM: 100 }, points: [] },
    'invalid_input',
  ],
  ['2,001 points', { points: Array(2001).fill(A) }, 'invalid_input'],
  ['a NUL character', { name: 'a\0' }, 'invalid_input'],
])('refuses %s', async ([, fields, expectedCode], { server }) => {
  expect((await createMeasurement(await server.signIn(), fields)).code).toBe(expectedCode);
});

it('stores one row for concurrent replays', async ({ server }) => {
  const grower = await server.signIn();
  const measurement = buildNewMeasurement();

  const responses = await runConcurrently(5, () => grower.post('/measurements', measurement));

  expect(countStatuses(responses)).toEqual({ 201: 5 });
  expect((await grower.get('/measurements')).body.items).toHaveLength(1);
});

it('does not restore a deleted measurement on a replay', async ({ server }) => {
  const grower = await server.signIn();
  const { id } = await createMeasurement(grower);
  await grower.delete(`/measurements/${id}`);

  await createMeasurement(grower, { id });

  expect((await grower.get('/measurements')).body.items).toEqual([]);
});

it('pages through 51 measurements', async ({ server }) => {
  const grower = await server.signIn();
  await runConcurrently(51, () => createMeasurement(grower));

  const { body: first } = await grower.get('/measurements');
  const { body: second } = await grower.get(`/measurements?cursor=${first.nextCursor}`);

  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(51);
});

import fc from 'fast-check';
import { createBandPath, createLinePath } from '../../ui/charts/paths';
import { createTicks, createValueScale } from '../../ui/charts/scale';

it('encloses every value in the ticks', () => {
  const valuesArbitrary = fc.array(
    fc.integer({ min: -500, max: 2_000_000 }).map((tenths) => tenths / 10),
    { minLength: 1 },
  );
  const property = fc.property(valuesArbitrary, fc.constantFrom(3, 4), (values, tickCount) => {
    const ticks = createTicks(values, tickCount);

    expect(values.filter((value) => value < ticks[0] || value > ticks.at(-1))).toEqual([]);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

it('gives a dry week a scale with height', () => {
  expect(createTicks([0, 0, null], 3)).toEqual([0, 1, 2]);
});

it('breaks a line at a missing value', () => {
  const scale = createValueScale([0, 10], 0, 10);

  const path = createLinePath({ values: [1, 2, null, 4], scale, toX: (index) => index });

  expect(path).toBe('M0.0 9.0h0.1L1.0 8.0M3.0 6.0h0.1');
});

it('breaks a band at a missing value', () => {
  const scale = createValueScale([0, 10], 0, 10);
  const band = { lows: [1, 2, null, 4], highs: [5, 6, null, 8] };

  const path = createBandPath({ ...band, scale, toX: (index) => index });

  expect(path).toBe('M1.0 8.0L0.0 9.0L0.0 5.0L1.0 4.0ZM3.0 6.0L3.0 2.0Z');
});

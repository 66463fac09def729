import fc from 'fast-check';
import { createLocalProjection } from '../../src';

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 200 };

/** A simple polygon of 3 to 40 points, 10 to 500 m from a centre anywhere below 70° latitude. */
export const fieldArbitrary = fc
  .record({
    lat: fc.integer({ min: -70e6, max: 70e6 }).map((microdegrees) => microdegrees / 1e6),
    lon: fc.integer({ min: -180e6, max: 180e6 }).map((microdegrees) => microdegrees / 1e6),
    radiiM: fc.array(fc.integer({ min: 10, max: 500 }), { minLength: 3, maxLength: 40 }),
  })
  .map(({ lat, lon, radiiM }) =>
    radiiM.map((radiusM, index) => {
      const angleRad = (2 * Math.PI * index) / radiiM.length;
      const offset = { x: radiusM * Math.cos(angleRad), y: radiusM * Math.sin(angleRad) };
      return createLocalProjection([{ lat, lon }]).toLatLon(offset);
    }),
  );

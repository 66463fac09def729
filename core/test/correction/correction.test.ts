import { describe, expect, it } from 'vitest';
import { replaySite } from '../../../bench/backtest/replay';
import { HOUR_MS } from '../../src';
import {
  addHour,
  blendTemperatures,
  createCorrectionModel,
  createHourForecasts,
  predictOffsets,
} from '../../src/correction';

function getForecastC(hourIndex: number) {
  return Math.round(280 + 40 * Math.sin((hourIndex / 12) * Math.PI)) / 10;
}

function buildRunHours(firstHourIndex: number) {
  return Array.from({ length: 72 }, (_, leadH) =>
    Array(4).fill(getForecastC(firstHourIndex + leadH)),
  );
}

/** Returns the offsets after `dayCount` days in which the station read `getReadingC(hourIndex)`. */
function trainModel(dayCount: number, getReadingC: (hourIndex: number) => number | null) {
  const model = createCorrectionModel();
  let forecasts;
  for (let hourIndex = 0; hourIndex < dayCount * 24; hourIndex++) {
    forecasts = createHourForecasts(buildRunHours(hourIndex));
    addHour(model, forecasts, getReadingC(hourIndex));
  }
  return predictOffsets(model, forecasts);
}

const readWarmStation = (hourIndex: number) => getForecastC(hourIndex) + 2;

describe('blendTemperatures', () => {
  it.each([
    [[20, 21, 23, 30], 22],
    [[20, null, 23, 30], 23],
    [[20, null, null, null], 20],
    [[null, null, null, null], null],
  ])('blends %j to %s', (temperatures, expectedC) => {
    expect(blendTemperatures([temperatures])).toEqual([expectedC]);
  });

  it("moves gradually to the other models when one model's horizon ends", () => {
    const blendC = blendTemperatures([[20, 22, 28, 26], ...Array(12).fill([20, 22, null, 26])]);

    const stepsC = blendC.slice(1).map((tempC, index) => Math.abs(tempC - blendC[index]));
    expect([blendC[0], blendC.at(-1)]).toEqual([24, 22]);
    expect(Math.max(...stepsC)).toBeLessThan(0.4);
  });
});

describe('station correction', () => {
  it('learns a constant bias in 7 days', () => {
    expect(trainModel(7, readWarmStation)).toEqual(Array(49).fill(expect.closeTo(2, 1)));
  });

  it('learns a bias that depends on the hour of the day', () => {
    const offsetsC = trainModel(
      10,
      (hourIndex) => getForecastC(hourIndex) - (hourIndex % 24 < 6 ? 3 : 0),
    );

    expect([offsetsC[3], offsetsC[12]]).toEqual([expect.closeTo(-3, 1), expect.closeTo(0, 1)]);
  });

  it('is off with 6 days of data', () => {
    expect(trainModel(6, readWarmStation)).toBeNull();
  });

  it('is off when it does not beat the blend', () => {
    expect(
      trainModel(10, (hourIndex) => getForecastC(hourIndex) + (hourIndex === 100 ? 4 : 0)),
    ).toBeNull();
  });

  it.each([
    ['is silent', null],
    ['is stuck at one value', 29],
    ['reads an impossible value', 60],
  ])('is off after a day in which the station %s', (_, readingC) => {
    expect(
      trainModel(11, (hourIndex) => (hourIndex < 240 ? readWarmStation(hourIndex) : readingC)),
    ).toBeNull();
  });

  it('is off for a sensor that always reads 8 °C high', () => {
    expect(trainModel(10, (hourIndex) => getForecastC(hourIndex) + 8)).toBeNull();
  });
});

it('changes no earlier backtest prediction when a future observation changes', () => {
  const changedTimeMs = 220 * HOUR_MS;
  const site = {
    startTimeMs: 0,
    endTimeMs: 239 * HOUR_MS,
    runs: Array.from({ length: 20 }, (_, index) => ({
      issueTimeMs: index * 12 * HOUR_MS,
      hours: buildRunHours(index * 12),
    })),
    observationsC: new Map(
      Array.from({ length: 240 }, (_, index) => [index * HOUR_MS, readWarmStation(index)]),
    ),
  };
  const original = [...replaySite(site)];

  site.observationsC.set(changedTimeMs, 27);
  const changed = [...replaySite(site)];

  const firstChange = changed.find(
    ({ correctedC }, index) => correctedC !== original[index].correctedC,
  );
  expect(firstChange.timeMs).toBe(changedTimeMs);
});

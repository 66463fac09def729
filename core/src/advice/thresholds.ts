export type AdviceLevel = 'good' | 'caution' | 'stop' | 'unknown';

/**
 * Every limit that the work advice uses. "Second-hand" marks a value that was not checked in the
 * named source. "Ours" marks a proposed value without a source.
 */
export const ADVICE_THRESHOLDS = {
  spraying: {
    // Second-hand: Agriculture Victoria and the GRDC spray manual. Wind is at 2 m.
    minWindKmh: 3,
    maxWindKmh: 15,
    minDeltaTC: 2,
    cautionDeltaTC: 8,
    // Ours.
    maxDeltaTC: 10,
    cautionTempC: 32,
    maxTempC: 35,
    rainMm: 0.2,
    rainProb: 60,
    rainfastH: 4,
  },
  fertilising: {
    // Ours.
    horizonH: 48,
    cautionRainMm: 25,
    // Second-hand: the Thai Meteorological Department's heavy-rain class, for a day from 07:00.
    heavyDayRainMm: 35,
    dayStartHour: 7,
  },
  drying: {
    // Second-hand: the IRRI Rice Knowledge Bank gives 2 to 3 days for sun-drying paddy.
    minDayCount: 2,
    // Ours.
    startHour: 9,
    endHour: 16,
    rainMm: 0.2,
    rainProb: 30,
    maxHumidity: 70,
    minDryAirHourCount: 5,
  },
} as const;

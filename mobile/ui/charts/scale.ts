import { findMaximum, findMinimum, getItem, roundNumber } from '@dinfa/core';

const STEP_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10, 15, 20, 30];

export type ChartValues = readonly (number | null)[];

export interface ValueScale {
  /** The values that have a grid line, ascending. The first and last are the limits of the scale. */
  ticks: number[];
  top: number;
  bottom: number;
  toY: (value: number) => number;
}

/** Returns `tickCount` (at least 3) round, evenly spaced values that enclose `values`. */
export function createTicks(values: ChartValues, tickCount: number, minStep = 1): number[] {
  const minimum = findMinimum(values) ?? 0;
  const maximum = findMaximum(values) ?? 0;
  const intervalCount = tickCount - 1;
  const exactStep = Math.max((maximum - minimum) / intervalCount, minStep);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const firstTick = Math.floor(minimum / magnitude) * magnitude;
  const enclosingSteps = STEP_FACTORS.map((factor) => factor * magnitude).filter(
    (step) => step >= minStep && firstTick + step * intervalCount >= maximum,
  );
  const step = getItem(enclosingSteps, 0);
  return Array.from({ length: tickCount }, (_, index) => roundNumber(firstTick + index * step, 6));
}

export function createValueScale(ticks: number[], top: number, bottom: number): ValueScale {
  const minimum = getItem(ticks, 0);
  const span = getItem(ticks, ticks.length - 1) - minimum;
  return {
    ticks,
    top,
    bottom,
    toY: (value) => bottom - ((value - minimum) / span) * (bottom - top),
  };
}

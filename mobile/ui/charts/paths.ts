import type { ChartValues, ValueScale } from './scale';

export interface Series {
  values: ChartValues;
  scale: ValueScale;
  toX: (index: number) => number;
}

/** The height of a bar whose value is above zero but too small to see. */
const MIN_BAR_HEIGHT = 2;

/** A null breaks the line. A value between two nulls is drawn as a dot by the round line cap. */
export function createLinePath({ values, scale, toX }: Series): string {
  const commands = values.map((value, index) => {
    if (value === null) return '';
    const point = `${toX(index).toFixed(1)} ${scale.toY(value).toFixed(1)}`;
    return typeof values[index - 1] === 'number' ? `L${point}` : `M${point}h0.1`;
  });
  return commands.join('');
}

/** Returns one vertical stroke per value above zero. */
export function createBarsPath({ values, scale, toX }: Series): string {
  const commands = values.map((value, index) => {
    if (!value) return '';
    const height = Math.max(scale.bottom - scale.toY(value), MIN_BAR_HEIGHT);
    return `M${toX(index).toFixed(1)} ${scale.bottom}v${(-height).toFixed(1)}`;
  });
  return commands.join('');
}

export interface Band extends Omit<Series, 'values'> {
  lows: ChartValues;
  highs: ChartValues;
}

/** Returns one closed area for each run of indexes that have both a low and a high. */
export function createBandPath({ lows, highs, scale, toX }: Band): string {
  const formatPoint = (index: number, value: number): string =>
    `${toX(index).toFixed(1)} ${scale.toY(value).toFixed(1)}`;
  const outlines: string[][] = [[]];
  lows.forEach((low, index) => {
    const high = highs[index] ?? null;
    if (low === null || high === null) {
      outlines.push([]);
    } else {
      outlines.at(-1)?.unshift(formatPoint(index, low));
      outlines.at(-1)?.push(formatPoint(index, high));
    }
  });
  return outlines.map((points) => (points.length > 0 ? `M${points.join('L')}Z` : '')).join('');
}

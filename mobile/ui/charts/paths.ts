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

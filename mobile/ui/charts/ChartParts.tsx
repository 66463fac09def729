import type { ReactNode } from 'react';
import { Path, Text as SvgText } from 'react-native-svg';
import { formatDecimal } from '../../i18n/numbers';
import { typography, useColors, type ColorName } from '../../theme';
import { createBandPath, createBarsPath, createLinePath, type Band, type Series } from './paths';
import type { ValueScale } from './scale';

/** Moves a label's baseline so that its digits are centred on `y`. */
const BASELINE_OFFSET = 4;

interface AxisLabelProps {
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  /** Digits and Latin symbols only: SVG text does not shape Thai. */
  text: string;
}

export function AxisLabel({ x, y, anchor, text }: AxisLabelProps): ReactNode {
  const { fontFamily, fontSize } = typography.axisValue;
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={useColors().secondary}
      fontFamily={fontFamily}
      fontSize={fontSize}
    >
      {text}
    </SvgText>
  );
}

interface ValueAxisProps extends Pick<AxisLabelProps, 'x' | 'anchor'> {
  scale: ValueScale;
}

export function ValueAxis({
  scale,

  ...labelProps
}: ValueAxisProps): ReactNode {
  return scale.ticks.map((tick) => (
    <AxisLabel key={tick} y={scale.toY(tick)} text={formatDecimal(tick)} {...labelProps} />
  ));
}

interface GridLinesProps {
  scales: ValueScale[];
  left: number;
  right: number;
}

export function GridLines({ scales, left, right }: GridLinesProps): ReactNode {
  const lines = scales.flatMap(({ ticks, toY }) =>
    ticks.map((tick) => `M${left} ${toY(tick)}H${right}`),
  );
  return <Path d={lines.join('')} stroke={useColors().divider} />;
}

export function LineSeries({
  color,
  isDashed,
  ...series
}: Series & { color: ColorName; isDashed?: boolean }): ReactNode {
  return (
    <Path
      d={createLinePath(series)}
      fill="none"
      stroke={useColors()[color]}
      strokeWidth={isDashed ? 1.5 : 2.5}
      strokeDasharray={isDashed ? '3 4' : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function BarSeries({
  color,
  barWidth,
  ...series
}: Series & { color: ColorName; barWidth: number }): ReactNode {
  return <Path d={createBarsPath(series)} stroke={useColors()[color]} strokeWidth={barWidth} />;
}

export function BandSeries({ color, ...band }: Band & { color: ColorName }): ReactNode {
  return <Path d={createBandPath(band)} fill={useColors()[color]} fillOpacity={0.16} />;
}

import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { forecastMessages } from '../../../i18n/forecast';
import { useMessages } from '../../../i18n/messages';
import { unitMessages } from '../../../i18n/units';
import { spacing } from '../../../theme';
import { ValueAxis } from '../../charts/ChartParts';
import { Text } from '../../Text';
import { AXIS_WIDTH, CHART_HEIGHT, type WeekScales } from './chartLayout';

const TITLE_OFFSET = 29;
const LABEL_GAP = 6;

interface Props {
  scales: WeekScales;
  width: number;
}

/** The panel titles and value axes, which stay in position while the days scroll. */
export const ChartAxes = memo(function ChartAxes({ scales, width }: Props): ReactNode {
  const messages = useMessages(forecastMessages);
  const units = useMessages(unitMessages);
  const axes = [
    {
      scale: scales.temperature,
      side: 'left',
      color: 'temperature',
      title: `${messages.temperature} °C`,
    },
    { scale: scales.rain, side: 'left', color: 'rain', title: `${messages.rain} ${units.mm}` },
    {
      scale: scales.rainChance,
      side: 'right',
      color: 'rain',
      title: `- - ${messages.rainChance} %`,
    },
    { scale: scales.wind, side: 'left', color: 'heading', title: `${messages.wind} ${units.kmh}` },
    { scale: scales.humidity, side: 'left', color: 'humidity', title: `${messages.humidity} %` },
  ] as const;
  const labelPositions = {
    left: { x: AXIS_WIDTH - LABEL_GAP, anchor: 'end' },
    right: { x: width - AXIS_WIDTH + LABEL_GAP, anchor: 'start' },
  } as const;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={width} height={CHART_HEIGHT}>
        {axes.map(({ scale, side, title }) => (
          <ValueAxis key={title} scale={scale} {...labelPositions[side]} />
        ))}
      </Svg>
      {axes.map(({ scale, side, color, title }) => (
        <Text
          key={title}
          variant="smallLabel"
          color={color}
          isCompact
          style={[styles[side], { top: scale.top - TITLE_OFFSET }]}
        >
          {title}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  left: { position: 'absolute', left: spacing.lg },
  right: { position: 'absolute', right: spacing.lg },
});

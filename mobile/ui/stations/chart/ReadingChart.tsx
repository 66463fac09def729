import { clampNumber, type ValueHistory } from '@dinfa/core';
import { useMemo, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useMessages } from '../../../i18n/messages';
import { readingMessages } from '../../../i18n/readings';
import { spacing, useColors } from '../../../theme';
import { Column } from '../../Layout';
import { Text } from '../../Text';
import type { QuantityStyle } from '../quantityStyles';
import { ChartContent } from './ChartContent';
import { findNearestIndex } from './chartData';
import { createChartLayout, READING_CHART_HEIGHT } from './chartLayout';
import { useChartReadout } from './useChartReadout';

/** The page margin and the card padding on both sides. */
const HORIZONTAL_INSET = 4 * spacing.lg;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  /** Has at least one item. */
  history: ValueHistory;
  bucketMs: number;
  quantity: QuantityStyle;
}

/** The readout is above the chart, where the finger that moves the cursor cannot cover it. */
export function ReadingChart({ history, bucketMs, quantity }: Props): ReactNode {
  const colors = useColors();
  const messages = useMessages(readingMessages);
  const width = useWindowDimensions().width - HORIZONTAL_INSET;
  const layout = useMemo(
    () => createChartLayout({ history, bucketMs, quantity, width }),
    [history, bucketMs, quantity, width],
  );
  const [selectedTime, setSelectedTime] = useState<string>();
  const { items } = history;
  const selectedIndex = items.findIndex((bucket) => bucket.time === selectedTime);
  const selectedBucket = items[selectedIndex];
  const { headline, caption } = useChartReadout(layout, selectedBucket);

  const selectIndex = (index: number): void =>
    setSelectedTime(items[clampNumber(index, 0, items.length - 1)]?.time);
  const moveCursor = ({ nativeEvent }: GestureResponderEvent): void =>
    selectIndex(findNearestIndex(items, layout.toTimeMs(nativeEvent.locationX) - bucketMs / 2));
  const stepCursor = ({ nativeEvent }: AccessibilityActionEvent): void =>
    selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));

  return (
    <Column>
      <Text variant="bodyStrong" color={quantity.color} isCompact>
        {headline}
      </Text>
      <Text variant="caption" color="secondary" isCompact>
        {caption}
      </Text>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={messages.chartLabel(quantity.name)}
        aria-valuetext={`${headline}, ${caption}`}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepCursor}
        onStartShouldSetResponder={() => true}
        onResponderGrant={moveCursor}
        onResponderMove={moveCursor}
        onResponderTerminate={() => setSelectedTime(undefined)}
        style={styles.touchArea}
      >
        <Svg width={width} height={READING_CHART_HEIGHT}>
          <ChartContent layout={layout} />
          {selectedBucket && (
            <>
              <Path
                d={`M${layout.getBucketX(selectedBucket)} ${layout.scale.top}V${layout.scale.bottom}`}
                stroke={colors.secondary}
              />
              <Circle
                cx={layout.getBucketX(selectedBucket)}
                cy={layout.scale.toY(selectedBucket.value)}
                r={5}
                fill={colors[quantity.color]}
                stroke={colors.card}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      </View>
    </Column>
  );
}

// `locationX` is relative to the touched view, so the SVG's parts must not be touch targets.
const styles = StyleSheet.create({ touchArea: { pointerEvents: 'box-only' } });

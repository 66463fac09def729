import type { SurveyPoint } from '@dinfa/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMessages } from '../../../i18n/messages';
import { surveyMessages } from '../../../i18n/survey';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { Touchable } from '../../Touchable';
import { PointSummary } from './PointSummary';

/** FlashList scrolls to a new cell by the mean width, so every text must fit the same width. */
const CELL_WIDTH = 244;

interface Props {
  points: readonly SurveyPoint[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** A row of point cells. It scrolls sideways, so the map keeps its height as points are added. */
export const PointStrip = memo(function PointStrip({
  points,
  selectedIndex,
  onSelect,
}: Props): ReactNode {
  const styles = useStyles();
  const messages = useMessages(surveyMessages);
  const minWidth = CELL_WIDTH * useWindowDimensions().fontScale;
  const listRef = useRef<FlashListRef<SurveyPoint>>(null);
  const visibleIndex = selectedIndex ?? points.length - 1;

  const scrollToPoint = useCallback(() => {
    void listRef.current?.scrollToIndex({ index: visibleIndex, viewPosition: 0.5 });
  }, [visibleIndex]);
  useEffect(scrollToPoint, [scrollToPoint]);

  return (
    <FlashList
      ref={listRef}
      horizontal
      aria-label={messages.points}
      showsHorizontalScrollIndicator={false}
      data={points}
      onLoad={scrollToPoint}
      renderItem={({ index }) => (
        <Touchable
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index === selectedIndex ? null : index)}
          style={[styles.cell, { minWidth }, index === selectedIndex && styles.selectedCell]}
        >
          <PointSummary points={points} index={index} />
        </Touchable>
      )}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    marginRight: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.cell,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.inset,
  },
  selectedCell: { borderColor: colors.link },
}));

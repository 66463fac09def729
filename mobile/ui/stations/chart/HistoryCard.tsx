import {
  READING_RANGE_NAMES,
  READING_RANGES,
  type ReadingRange,
  type ValueHistory,
} from '@dinfa/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { ChartLineIcon } from 'phosphor-react-native/src/icons/ChartLine';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { hasErrorCode } from '../../../api/errors';
import { commonMessages } from '../../../i18n/common';
import { useMessages } from '../../../i18n/messages';
import { readingMessages } from '../../../i18n/readings';
import { useColors } from '../../../theme';
import { Button } from '../../Button';
import { Card, CardHeader } from '../../Card';
import { CacheNotice } from '../../feedback/QueryStates';
import { useDescribeError } from '../../feedback/useDescribeError';
import { Column } from '../../Layout';
import { SegmentedControl } from '../../SegmentedControl';
import { YearRangeOffer } from '../../store/YearRangeOffer';
import { Text } from '../../Text';
import type { QuantityStyle } from '../quantityStyles';
import { READING_CHART_HEIGHT } from './chartLayout';
import { ReadingChart } from './ReadingChart';

const READOUT_HEIGHT = 46;

export interface RangeSelection {
  range: ReadingRange;
  onRangeChange: (range: ReadingRange) => void;
}

interface Props extends RangeSelection {
  quantity: QuantityStyle;
  /** The quantity's part of `query.data`. */
  history: ValueHistory | undefined;
  query: UseQueryResult;
}

function ChartFallback({ query }: Pick<Props, 'query'>): ReactNode {
  const colors = useColors();
  const common = useMessages(commonMessages);
  const messages = useMessages(readingMessages);
  const describeError = useDescribeError();
  if (hasErrorCode(query.error, 'purchase_required')) return <YearRangeOffer />;
  if (query.isPending) return <ActivityIndicator aria-label={common.loading} color={colors.link} />;
  return (
    <>
      <Text color="secondary" isCentered>
        {query.error ? describeError(query.error) : messages.noHistory}
      </Text>
      {query.isError && <Button variant="plain" label={common.retry} onPress={query.refetch} />}
    </>
  );
}

export function HistoryCard({ quantity, history, query, range, onRangeChange }: Props): ReactNode {
  const messages = useMessages(readingMessages);
  const options = READING_RANGE_NAMES.map((value) => ({ value, label: messages.ranges[value] }));
  // After a refund the cache can still hold the range.
  const isLocked = hasErrorCode(query.error, 'purchase_required');
  return (
    <Card>
      <CardHeader icon={ChartLineIcon} title={quantity.name} />
      <Column justify="center" style={styles.chartArea}>
        {!isLocked && history && history.items.length > 0 ? (
          <ReadingChart
            key={`${quantity.name}/${range}`}
            history={history}
            bucketMs={READING_RANGES[range].bucketMs}
            quantity={quantity}
          />
        ) : (
          <ChartFallback query={query} />
        )}
      </Column>
      <SegmentedControl
        label={messages.range}
        options={options}
        value={range}
        onChange={onRangeChange}
      />
      {!isLocked && query.isRefetchError && <CacheNotice query={query} />}
    </Card>
  );
}

// Every state has the chart's height, so the page does not move while a range loads.
const styles = StyleSheet.create({
  chartArea: { minHeight: READING_CHART_HEIGHT + READOUT_HEIGHT },
});

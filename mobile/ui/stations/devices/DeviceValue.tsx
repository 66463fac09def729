import type { ExternalDevice, ReadingRange } from '@dinfa/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useDateFormatter } from '../../../i18n/dates';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { formatNumber } from '../../../i18n/numbers';
import { useDeviceHistory } from '../../../state/stations/stationQueries';
import { useNow } from '../../../state/useNow';
import { Row } from '../../Layout';
import { Quantity } from '../../Quantity';
import { Text } from '../../Text';
import { HistoryCard } from '../chart/HistoryCard';
import type { QuantityStyle } from '../quantityStyles';

/** A device declares no precision, so the magnitude of its value selects one. */
function selectDecimalCount(value: number): number {
  if (Math.abs(value) >= 1000) return 0;
  return Math.abs(value) >= 10 ? 1 : 2;
}

export function DeviceValue({ device: { latestReading } }: { device: ExternalDevice }): ReactNode {
  const messages = useMessages(deviceMessages);
  const { formatAge } = useDateFormatter();
  const now = useNow();
  if (!latestReading) return <Text color="secondary">{messages.noValue}</Text>;

  const { value, unit, time } = latestReading;
  return (
    <Row gap="sm" align="baseline" justify="space-between" isWrapping>
      <Quantity
        value={formatNumber(value, selectDecimalCount(value))}
        unit={unit ?? ''}
        variant="tileValue"
        color="good"
      />
      <Text variant="caption" color="secondary">
        {formatAge(time, now)}
      </Text>
    </Row>
  );
}

export function DeviceHistoryCard({ device }: { device: ExternalDevice }): ReactNode {
  const { name, latestReading } = device;
  const [range, setRange] = useState<ReadingRange>('24h');
  const query = useDeviceHistory(device, range);
  const unit = latestReading?.unit ?? '';
  const decimalCount = selectDecimalCount(latestReading?.value ?? 0);
  const quantity = useMemo<QuantityStyle>(
    () => ({ name, unit, decimalCount, color: 'good', chartKind: 'line' }),
    [name, unit, decimalCount],
  );
  return (
    <HistoryCard
      quantity={quantity}
      history={query.data}
      query={query}
      range={range}
      onRangeChange={setRange}
    />
  );
}

import {
  getPm25Band,
  type Pm25Band,
  type StationDetail,
  type StationHistory,
  type StationReading,
  type StationVariable,
  type StationVariableGroup,
} from '@dinfa/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useMessages } from '../../i18n/messages';
import { formatNumber } from '../../i18n/numbers';
import { readingMessages } from '../../i18n/readings';
import { unitMessages } from '../../i18n/units';
import type { ColorName } from '../../theme';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { selectVariableHistory } from './chart/chartData';
import { HistoryCard, type RangeSelection } from './chart/HistoryCard';
import { useVariableStyles } from './quantityStyles';
import { SensorValueCard } from './SensorValueCard';
import { useDescribeDirection } from './useDescribeDirection';

const KMH_PER_METRE_PER_SECOND = 3.6;
const INITIAL_VARIABLES = { weather: 'tempC', light: 'totalLux', air: 'pm2_5' } as const;
const BAND_COLORS: Record<Pm25Band, ColorName> = {
  veryGood: 'link',
  good: 'good',
  moderate: 'caution',
  unhealthy: 'temperature',
  veryUnhealthy: 'error',
};

interface Props extends RangeSelection {
  group: StationVariableGroup;
  reading: StationReading;
  last24Hours: StationDetail['last24Hours'];
  query: UseQueryResult<StationHistory>;
}

function Pm25BandCard({ meanUgM3 }: { meanUgM3: number | null }): ReactNode {
  const messages = useMessages(readingMessages);
  const quantity = { ...useVariableStyles().pm2_5, name: messages.pm25Mean };
  const band = meanUgM3 === null ? undefined : getPm25Band(meanUgM3);
  return (
    <SensorValueCard
      quantity={quantity}
      value={meanUgM3}
      note={band && messages.pm25Bands[band]}
      noteColor={band && BAND_COLORS[band]}
    />
  );
}

/** Each group has its own chart, so the chart that a tap changes is next to the tapped card. */
export function VariableGroup({
  group,
  reading,
  last24Hours,
  query,
  ...rangeSelection
}: Props): ReactNode {
  const messages = useMessages(readingMessages);
  const units = useMessages(unitMessages);
  const quantities = useVariableStyles();
  const describeDirection = useDescribeDirection();
  const [chartVariable, setChartVariable] = useState<StationVariable>(
    INITIAL_VARIABLES[group.name],
  );
  const history = useMemo(
    () => query.data && selectVariableHistory(query.data, chartVariable),
    [query.data, chartVariable],
  );

  const getNote = (variable: StationVariable): string | undefined => {
    if (variable === 'rainMm' && last24Hours.rainMm !== null) {
      return messages.rain24Hours(formatNumber(last24Hours.rainMm, 1));
    }
    if (variable === 'windMs' && reading.windMs !== null) {
      return `${formatNumber(reading.windMs * KMH_PER_METRE_PER_SECOND)} ${units.kmh}`;
    }
    if (variable === 'windDirDeg' && reading.windDirDeg !== null) {
      return describeDirection(reading.windDirDeg);
    }
    return undefined;
  };

  return (
    <Column gap="md">
      <Text variant="subtitle" color="heading" role="heading">
        {messages.groups[group.name]}
      </Text>
      <Row gap="md" align="stretch" isWrapping>
        {group.variables.map((variable) => (
          <SensorValueCard
            key={variable}
            quantity={quantities[variable]}
            value={reading[variable]}
            note={getNote(variable)}
            selection={{
              isSelected: variable === chartVariable,
              onSelect: () => setChartVariable(variable),
            }}
          />
        ))}
        {group.name === 'air' && <Pm25BandCard meanUgM3={last24Hours.pm2_5} />}
      </Row>
      <HistoryCard
        quantity={quantities[chartVariable]}
        history={history}
        query={query}
        {...rangeSelection}
      />
    </Column>
  );
}

import {
  formatReadingsCsv,
  getLocalTime,
  STATION_VARIABLE_GROUPS,
  type ReadingRange,
  type StationDetail,
  type StationHistory,
  type StationReading,
} from '@dinfa/core';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { DEVICE_TIME_ZONE } from '../../i18n/dates';
import { useMessages } from '../../i18n/messages';
import { readingMessages } from '../../i18n/readings';
import { useServices } from '../../state/ServicesProvider';
import { useStationHistory } from '../../state/stations/stationQueries';
import { Card } from '../Card';
import { useAction } from '../feedback/useAction';
import { SettingsRow } from '../SettingsRow';
import { VariableGroup } from './VariableGroup';

interface Props {
  station: StationDetail;
  reading: StationReading;
}

/** The 17 latest values with their charts and the export, which all share one range. */
export function StationReadings({ station, reading }: Props): ReactNode {
  const messages = useMessages(readingMessages);
  const { sharing } = useServices();
  const [range, setRange] = useState<ReadingRange>('24h');
  const query = useStationHistory(station.id, range);

  const exportCsv = useAction(({ items, to }: StationHistory) =>
    sharing.shareFile({
      fileName: `${station.serial}-${getLocalTime(to, DEVICE_TIME_ZONE).date}-${range}.csv`,
      mimeType: 'text/csv',
      text: formatReadingsCsv(items, DEVICE_TIME_ZONE),
    }),
  );

  return (
    <>
      {STATION_VARIABLE_GROUPS.map((group) => (
        <VariableGroup
          key={group.name}
          group={group}
          reading={reading}
          last24Hours={station.last24Hours}
          query={query}
          range={range}
          onRangeChange={setRange}
        />
      ))}
      <Card isUnpadded>
        <SettingsRow
          icon={ExportIcon}
          label={messages.exportCsv}
          hint={messages.lastRange(messages.ranges[range])}
          isDisabled={!query.data?.items.length || hasErrorCode(query.error, 'purchase_required')}
          onPress={() => query.data && exportCsv.startAction(query.data)}
        />
      </Card>
    </>
  );
}

import type { StationDetail } from '@dinfa/core';
import { router, useLocalSearchParams } from 'expo-router';
import { CellTowerIcon } from 'phosphor-react-native/src/icons/CellTower';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { deviceMessages } from '../../../i18n/devices';
import { useMessages } from '../../../i18n/messages';
import { stationMessages } from '../../../i18n/stations';
import { useStation } from '../../../state/stations/stationQueries';
import { Card, CardSection, Divider } from '../../../ui/Card';
import { Notice } from '../../../ui/feedback/Notice';
import { CacheNotice, QueryFallback } from '../../../ui/feedback/QueryStates';
import { StateMessage } from '../../../ui/feedback/StateMessage';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/screen/Screen';
import { ScreenHeader } from '../../../ui/screen/ScreenHeader';
import { SettingsRow } from '../../../ui/SettingsRow';
import { PositionCard } from '../../../ui/stations/PositionCard';
import { StationReadings } from '../../../ui/stations/StationReadings';
import { StationSummary } from '../../../ui/stations/StationSummary';

function StationContent({ station }: { station: StationDetail }): ReactNode {
  const messages = useMessages(stationMessages);
  const { devices, slotsUsed } = useMessages(deviceMessages);
  const { latestReading } = station;
  return (
    <>
      <Card isUnpadded>
        <CardSection>
          <StationSummary station={station} />
        </CardSection>
        <Divider />
        <SettingsRow
          icon={PlugsIcon}
          label={devices}
          hint={slotsUsed(station.devices.length)}
          onPress={() => router.push(`/stations/${station.id}/devices`)}
        />
      </Card>
      {latestReading && station.status !== 'online' && (
        <Notice icon={WarningCircleIcon} message={messages.outdatedNotice} />
      )}
      {latestReading ? (
        <StationReadings station={station} reading={latestReading} />
      ) : (
        <StateMessage
          icon={CellTowerIcon}
          title={messages.waitingTitle}
          message={messages.waitingHint}
        />
      )}
      <PositionCard station={station} />
    </>
  );
}

export default function StationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages(stationMessages);
  const { station, query, refreshStation } = useStation(id);
  return (
    <Screen
      header={
        <ScreenHeader title={station?.name ?? messages.station}>
          {station && (
            <IconButton
              icon={GearSixIcon}
              label={messages.settings}
              onPress={() => router.push(`/stations/${id}/settings`)}
            />
          )}
        </ScreenHeader>
      }
      onRefresh={refreshStation}
    >
      {station ? (
        <>
          <CacheNotice query={query} />
          <StationContent station={station} />
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={[180, 320]} />
      )}
    </Screen>
  );
}

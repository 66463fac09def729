import type { ExternalDevice } from '@dinfa/core';
import { useLocalSearchParams } from 'expo-router';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { deviceMessages } from '../../../../i18n/devices';
import { errorMessages } from '../../../../i18n/errors';
import { useMessages } from '../../../../i18n/messages';
import { useStation } from '../../../../state/stations/stationQueries';
import { useStationWrites } from '../../../../state/stations/useStationWrites';
import { Button } from '../../../../ui/Button';
import { CacheNotice, QueryFallback } from '../../../../ui/feedback/QueryStates';
import { StateMessage } from '../../../../ui/feedback/StateMessage';
import { useAction } from '../../../../ui/feedback/useAction';
import { Screen } from '../../../../ui/screen/Screen';
import { navigateBack, ScreenHeader } from '../../../../ui/screen/ScreenHeader';
import { ControlCard } from '../../../../ui/stations/devices/ControlCard';
import { DeviceCard } from '../../../../ui/stations/devices/DeviceCard';
import { DeviceHistoryCard } from '../../../../ui/stations/devices/DeviceValue';

function DeviceContent({ device }: { device: ExternalDevice }): ReactNode {
  const messages = useMessages(deviceMessages);
  const { removeDevice } = useStationWrites();
  const remove = useAction(
    async () => {
      await removeDevice(device);
      navigateBack();
    },
    { title: messages.removeTitle, message: messages.removeMessage, confirmLabel: messages.remove },
  );
  return (
    <>
      <DeviceCard device={device} />
      {device.direction !== 'send' && <ControlCard device={device} />}
      {device.latestReading && <DeviceHistoryCard device={device} />}
      <Button
        variant="danger"
        icon={TrashIcon}
        label={messages.remove}
        isBusy={remove.isRunning}
        onPress={remove.startAction}
      />
    </>
  );
}

export default function DeviceScreen(): ReactNode {
  const { id, deviceId } = useLocalSearchParams<{ id: string; deviceId: string }>();
  const messages = useMessages(deviceMessages);
  const errors = useMessages(errorMessages);
  const { station, query, refreshStation } = useStation(id);
  const device = station?.devices.find((candidate) => candidate.id === deviceId);
  return (
    <Screen
      header={<ScreenHeader title={device?.name ?? messages.devices} />}
      onRefresh={refreshStation}
    >
      {station ? (
        <CacheNotice query={query} />
      ) : (
        <QueryFallback query={query} skeletonHeights={[120, 320]} />
      )}
      {station && !device && <StateMessage icon={PlugsIcon} title={errors.not_found} />}
      {device && <DeviceContent device={device} />}
    </Screen>
  );
}

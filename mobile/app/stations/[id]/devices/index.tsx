import { MAX_DEVICE_COUNT } from '@dinfa/core';
import { router, useLocalSearchParams } from 'expo-router';
import { PlugsIcon } from 'phosphor-react-native/src/icons/Plugs';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { deviceMessages } from '../../../../i18n/devices';
import { errorMessages } from '../../../../i18n/errors';
import { useMessages } from '../../../../i18n/messages';
import { useStation } from '../../../../state/stations/stationQueries';
import { Button } from '../../../../ui/Button';
import { CacheNotice, QueryFallback } from '../../../../ui/feedback/QueryStates';
import { StateMessage } from '../../../../ui/feedback/StateMessage';
import { showToast } from '../../../../ui/feedback/toast';
import { AddButton } from '../../../../ui/screen/AddButton';
import { Screen } from '../../../../ui/screen/Screen';
import { ScreenHeader } from '../../../../ui/screen/ScreenHeader';
import { DeviceCard } from '../../../../ui/stations/devices/DeviceCard';
import { SlotsCard } from '../../../../ui/stations/devices/SlotsCard';
import { Touchable } from '../../../../ui/Touchable';

export default function DevicesScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const messages = useMessages(deviceMessages);
  const errors = useMessages(errorMessages);
  const { station, query, refreshStation } = useStation(id);
  const devices = station?.devices;

  const openNewDevice = (): void => {
    if (devices?.length === MAX_DEVICE_COUNT) showToast(errors.device_limit_reached);
    else router.push(`/stations/${id}/devices/new`);
  };

  return (
    <Screen
      header={
        <ScreenHeader title={messages.devices}>
          {devices && <AddButton label={messages.addDevice} onPress={openNewDevice} />}
        </ScreenHeader>
      }
      onRefresh={refreshStation}
    >
      {devices ? (
        <>
          <CacheNotice query={query} />
          <SlotsCard devices={devices} />
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={[100, 120]} />
      )}
      {devices?.length === 0 && (
        <StateMessage icon={PlugsIcon} title={messages.empty} message={messages.emptyHint}>
          <Button icon={PlusIcon} label={messages.addFirstDevice} onPress={openNewDevice} />
        </StateMessage>
      )}
      {devices?.map((device) => (
        <Touchable
          key={device.id}
          onPress={() => router.push(`/stations/${id}/devices/${device.id}`)}
        >
          <DeviceCard device={device} isListItem />
        </Touchable>
      ))}
    </Screen>
  );
}

import { router } from 'expo-router';
import { FarmIcon } from 'phosphor-react-native/src/icons/Farm';
import { GpsFixIcon } from 'phosphor-react-native/src/icons/GpsFix';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { plotMessages } from '../../i18n/plots';
import type { LocationSelection } from '../../state/location/locationStore';
import { useCurrentPosition } from '../../state/location/useCurrentPosition';
import { useSelectedLocation, useSelectLocation } from '../../state/location/useSelectedLocation';
import { usePlots } from '../../state/plots/usePlots';
import { Divider } from '../../ui/Card';
import { useLocateAction } from '../../ui/location/useLocateAction';
import { navigateBack } from '../../ui/screen/ScreenHeader';
import { Sheet } from '../../ui/screen/Sheet';
import { SettingsRow } from '../../ui/SettingsRow';

export default function LocationSheet(): ReactNode {
  const messages = useMessages(locationMessages);
  const addPlotLabel = useMessages(plotMessages).addPlot;
  const { plots } = usePlots();
  const { location } = useSelectedLocation();
  const hasPosition = useCurrentPosition().point !== null;
  const selectLocation = useSelectLocation();
  const locate = useLocateAction(() => selectLocation({ kind: 'current' }));

  const applySelection = (selection: LocationSelection): void => {
    if (selection.kind === 'current' && !hasPosition) locate.startAction();
    else selectLocation(selection);
    navigateBack();
  };

  return (
    <Sheet title={messages.chooseLocation}>
      <FlatList
        data={plots}
        ListHeaderComponent={
          <SettingsRow
            icon={GpsFixIcon}
            label={messages.current}
            isSelected={location?.kind === 'current'}
            onPress={() => applySelection({ kind: 'current' })}
          />
        }
        renderItem={({ item: plot }) => (
          <SettingsRow
            icon={plot.kind === 'point' ? MapPinIcon : FarmIcon}
            label={plot.name}
            hint={plot.cropNote}
            isSelected={location?.kind === 'plot' && location.plot.id === plot.id}
            onPress={() => applySelection({ kind: 'plot', plotId: plot.id })}
          />
        )}
      />
      <Divider />
      <SettingsRow
        icon={MapPinIcon}
        label={messages.pickOnMap}
        onPress={() => router.replace('/pick-location')}
      />
      <SettingsRow
        icon={PlusIcon}
        label={addPlotLabel}
        onPress={() => router.replace('/plots/new')}
      />
    </Sheet>
  );
}

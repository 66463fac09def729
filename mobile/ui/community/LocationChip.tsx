import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { locationMessages } from '../../i18n/location';
import { useMessages } from '../../i18n/messages';
import { useSelectedLocation } from '../../state/location/useSelectedLocation';
import { useLocationName } from '../location/useLocationName';
import { Chip } from './Chip';

export function LocationChip(): ReactNode {
  const { changeLocation } = useMessages(locationMessages);
  const name = useLocationName(useSelectedLocation().location);
  return (
    <Chip
      icon={MapPinIcon}
      label={name}
      accessibleName={changeLocation(name)}
      onPress={() => router.push('/sheets/location')}
    />
  );
}

import { fitRegion, type LatLon, type Station } from '@dinfa/core';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n/messages';
import { formatCoordinates } from '../../i18n/numbers';
import { stationMessages } from '../../i18n/stations';
import { useServices } from '../../state/ServicesProvider';
import { Card, CardHeader, CardSection } from '../Card';
import { Text } from '../Text';

function PositionMap({ lat, lon, name }: LatLon & { name: string }): ReactNode {
  const { MapView } = useServices();
  const messages = useMessages(stationMessages);
  const region = useMemo(() => fitRegion([{ lat, lon }]), [lat, lon]);
  return (
    <View style={styles.map}>
      <MapView
        focusRegion={region}
        baseLayer="hybrid"
        accessibilityLabel={messages.position}
        markers={[{ id: 'station', kind: 'pin', lat, lon, accessibilityLabel: name }]}
        isStatic
      />
    </View>
  );
}

export function PositionCard({ station: { lat, lon, name } }: { station: Station }): ReactNode {
  const messages = useMessages(stationMessages);
  const hasPosition = lat !== null && lon !== null;
  return (
    <Card isUnpadded>
      <CardSection>
        <CardHeader icon={MapPinIcon} title={messages.position} />
        <Text selectable={hasPosition}>
          {hasPosition ? formatCoordinates({ lat, lon }) : messages.noPosition}
        </Text>
      </CardSection>
      {hasPosition && <PositionMap lat={lat} lon={lon} name={name} />}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 180 } });

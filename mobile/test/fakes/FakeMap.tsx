import type { LatLon } from '@dinfa/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import type { MapProps } from '../../state/dependencies/map';

/** Renders each marker as a button, and exposes the map's props to `getMapProps`. */
export function FakeMap(props: MapProps) {
  return (
    <View testID="map" {...props}>
      {props.markers?.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => props.onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}

export function getMapProps() {
  return screen.getByTestId('map').props as MapProps;
}

export async function tapMap(...points: LatLon[]) {
  for (const point of points) fireEvent(await screen.findByTestId('map'), 'press', point);
}

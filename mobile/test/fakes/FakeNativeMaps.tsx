import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, View } from 'react-native';

// Stands in for react-native-maps beneath the real map adapter.

export default View;
export { View as Marker, View as Polygon, View as Polyline };
export const PROVIDER_GOOGLE = 'google';

/** As with Google Maps on iOS, the iOS version ignores `opacity` and keeps its first template. */
export function UrlTile({ urlTemplate, opacity }) {
  const [firstTemplate] = useState(urlTemplate);
  const appliedProps =
    Platform.OS === 'ios' ? { urlTemplate: firstTemplate, opacity: 1 } : { urlTemplate, opacity };
  return <View testID="url-tile" {...appliedProps} />;
}

function listTileProps() {
  return screen.queryAllByTestId('url-tile').map(({ props }) => props);
}

export function listMountedTemplates() {
  return listTileProps().map(({ urlTemplate }) => urlTemplate);
}

export function listVisibleTemplates() {
  return listTileProps().flatMap(({ urlTemplate, opacity }) => (opacity > 0 ? urlTemplate : []));
}

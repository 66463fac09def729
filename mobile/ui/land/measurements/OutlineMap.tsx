import { fitRegion, type LatLon } from '@dinfa/core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapMessages } from '../../../i18n/map';
import { useMessages } from '../../../i18n/messages';
import type { MapMarker } from '../../../state/dependencies/map';
import { useServices } from '../../../state/ServicesProvider';
import { createOutlineShapes } from '../../map/vertexOverlays';

/** About 50 m, so that a small field fills the preview. */
const MIN_SPAN_DEG = 0.0005;

/** A static map of a polygon, a line or a single point. `points` is not empty. */
export function OutlineMap({ points }: { points: readonly LatLon[] }): ReactNode {
  const { MapView } = useServices();
  const messages = useMessages(mapMessages);
  const region = useMemo(() => fitRegion(points, MIN_SPAN_DEG), [points]);
  const toPin = (point: LatLon): MapMarker => ({
    ...point,
    id: 'pin',
    kind: 'pin',
    accessibilityLabel: messages.pin,
  });
  return (
    <View style={styles.map}>
      <MapView
        isStatic
        baseLayer="hybrid"
        accessibilityLabel={messages.map}
        focusRegion={region}
        shapes={createOutlineShapes('outline', points)}
        markers={points.length === 1 ? points.map(toPin) : []}
      />
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 160 } });

import { memo, useEffect, useState, type ReactNode } from 'react';
import { Marker } from 'react-native-maps';
import type { MapMarker, MarkerHandlers } from '../../state/dependencies/map';
import { getMarkerAnchor, MarkerGlyph } from '../../ui/map/MarkerGlyph';
import { fromLatLng, toLatLng } from './conversions';

/** View tracking takes a snapshot on every frame, so it runs only until the glyph has drawn. */
const VIEW_TRACKING_MS = 500;

export const GoogleMarker = memo(function GoogleMarker(
  props: MapMarker & MarkerHandlers,
): ReactNode {
  const { id, kind, onMarkerPress, onMarkerDrag, onMarkerDragEnd } = props;
  const [isTrackingView, setIsTrackingView] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTrackingView(false), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      identifier={id}
      coordinate={toLatLng(props)}
      anchor={getMarkerAnchor(kind)}
      accessibilityLabel={props.accessibilityLabel}
      draggable={props.isDraggable}
      tracksViewChanges={isTrackingView}
      stopPropagation
      onPress={() => onMarkerPress?.(id)}
      onDrag={({ nativeEvent }) => onMarkerDrag?.(id, fromLatLng(nativeEvent.coordinate))}
      onDragEnd={({ nativeEvent }) => onMarkerDragEnd?.(id, fromLatLng(nativeEvent.coordinate))}
    >
      <MarkerGlyph kind={kind} />
    </Marker>
  );
});

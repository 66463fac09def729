import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE, type MapPressEvent } from 'react-native-maps';
import type { MapProps } from '../../state/dependencies/map';
import { ColorSchemeContext } from '../../theme';
import { fromLatLng, fromNativeRegion, toNativeRegion } from './conversions';
import { GoogleMarker } from './GoogleMarker';
import { GoogleShape } from './GoogleShape';
import { GoogleTileLayer } from './GoogleTileLayer';

const CAMERA_ANIMATION_MS = 180;

export function GoogleMap(props: MapProps): ReactNode {
  const { focusRegion, isStatic = false, markers = [], shapes = [], tileLayer } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(toNativeRegion(focusRegion), CAMERA_ANIMATION_MS);
  }, [isReady, focusRegion]);

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    // A press on a marker bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') props.onPress?.(fromLatLng(nativeEvent.coordinate));
  };

  return (
    // On Android the map view ignores `pointerEvents` and consumes every touch, so its parent has it.
    <View style={[StyleSheet.absoluteFill, isStatic && styles.static]}>
      <NativeMapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={use(ColorSchemeContext)}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={toNativeRegion(focusRegion)}
        mapType={props.baseLayer}
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        // A dense screen can request tiles one level above the camera's zoom.
        maxZoomLevel={tileLayer && tileLayer.maxZoom - 1}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        // Google reports a press on a place label separately from a press on the map.
        onPoiClick={({ nativeEvent }) => props.onPress?.(fromLatLng(nativeEvent.coordinate))}
        onRegionChangeComplete={(region) => props.onRegionChange?.(fromNativeRegion(region))}
      >
        {shapes.map((shape) => (
          <GoogleShape key={shape.id} {...shape} />
        ))}
        {markers.map((marker) => (
          <GoogleMarker
            // A marker is drawn from a snapshot of its view, so a new kind needs a new marker.
            key={`${marker.id}/${marker.kind}`}
            {...marker}
            onMarkerPress={props.onMarkerPress}
            onMarkerDrag={props.onMarkerDrag}
            onMarkerDragEnd={props.onMarkerDragEnd}
          />
        ))}
        {tileLayer && <GoogleTileLayer {...tileLayer} />}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({ static: { pointerEvents: 'none' } });

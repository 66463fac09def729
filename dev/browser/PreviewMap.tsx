import type { LatLon, Region } from '@dinfa/core';
import type { MapMarker, MapProps, MapShape } from '@dinfa/mobile/state/dependencies/map';
import { mapColors, mapStrokeWidths } from '@dinfa/mobile/theme';
import { getMarkerAnchor, MARKER_SIZE, MarkerGlyph } from '@dinfa/mobile/ui/map/MarkerGlyph';
import { useState, type PointerEvent, type ReactNode, type WheelEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  fitCamera,
  getVisibleRegion,
  toPixel,
  toPoint,
  type Camera,
  type Pixel,
  type Size,
} from './mapCamera';
import { PreviewTileLayer } from './PreviewTileLayer';
import { trackPointer } from './trackPointer';

const BACKGROUND_COLORS = { hybrid: '#5B7553', standard: '#DCE6D5' };
const WHEEL_ZOOM_FACTOR = 1.25;

function ShapePath({ shape, camera }: { shape: MapShape; camera: Camera }): ReactNode {
  const pixels = shape.points.map((point) => toPixel(camera, point));
  const isPolygon = shape.kind === 'polygon';
  const path = `M${pixels.map(({ x, y }) => `${x} ${y}`).join('L')}${isPolygon ? 'Z' : ''}`;
  return (
    <g strokeLinejoin="round">
      <path
        d={path}
        fill={isPolygon ? mapColors.fill : 'none'}
        stroke={mapColors.casing}
        strokeWidth={mapStrokeWidths.casing}
      />
      <path
        d={path}
        fill="none"
        stroke={mapColors[shape.kind]}
        strokeWidth={mapStrokeWidths.shape}
      />
    </g>
  );
}

/** Stands in for Google Maps. It has no base imagery. Drag to pan and scroll to zoom. */
export function PreviewMap(props: MapProps): ReactNode {
  const { focusRegion, markers = [], shapes = [] } = props;
  const [size, setSize] = useState<Size>({ width: 360, height: 360 });
  const [userView, setUserView] = useState<{ focusRegion: Region; camera: Camera }>();
  const camera =
    userView?.focusRegion === focusRegion ? userView.camera : fitCamera(focusRegion, size);

  const moveCamera = (changes: Partial<Camera>): void => {
    const newCamera = { ...camera, ...changes };
    setUserView({ focusRegion, camera: newCamera });
    props.onRegionChange?.(getVisibleRegion(newCamera, size));
  };
  const panCamera = ({ x, y }: Pixel): void =>
    moveCamera({ center: toPoint(camera, { x: -x, y: -y }) });
  const zoomCamera = ({ deltaY }: WheelEvent): void =>
    moveCamera({
      pixelsPerDegree: camera.pixelsPerDegree * WHEEL_ZOOM_FACTOR ** -Math.sign(deltaY),
    });

  const trackMapPointer = (event: PointerEvent): void => {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const pixel = {
      x: event.clientX - left - size.width / 2,
      y: event.clientY - top - size.height / 2,
    };
    trackPointer(event, {
      onClick: () => props.onPress?.(toPoint(camera, pixel)),
      onDrag: panCamera,
      onDragEnd: panCamera,
    });
  };

  const renderMarker = (marker: MapMarker): ReactNode => {
    const { x, y } = toPixel(camera, marker);
    const anchor = getMarkerAnchor(marker.kind);
    const getDraggedPoint = (offset: Pixel): LatLon =>
      toPoint(camera, { x: x + offset.x, y: y + offset.y });
    return (
      <g
        key={marker.id}
        role="button"
        aria-label={marker.accessibilityLabel}
        transform={`translate(${x - anchor.x * MARKER_SIZE} ${y - anchor.y * MARKER_SIZE})`}
        onPointerDown={(event) =>
          trackPointer(event, {
            onClick: () => props.onMarkerPress?.(marker.id),
            onDrag: (offset) =>
              marker.isDraggable && props.onMarkerDrag?.(marker.id, getDraggedPoint(offset)),
            onDragEnd: (offset) =>
              marker.isDraggable && props.onMarkerDragEnd?.(marker.id, getDraggedPoint(offset)),
          })
        }
      >
        <MarkerGlyph kind={marker.kind} />
      </g>
    );
  };

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: BACKGROUND_COLORS[props.baseLayer] }]}
      // A screen beneath another one is laid out with no size.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      <svg
        aria-label={props.accessibilityLabel}
        width={size.width}
        height={size.height}
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
        pointerEvents={props.isStatic ? 'none' : 'auto'}
        onPointerDown={trackMapPointer}
        onWheel={zoomCamera}
      >
        {props.tileLayer && <PreviewTileLayer {...props.tileLayer} camera={camera} size={size} />}
        {shapes.map((shape) => (
          <ShapePath key={shape.id} shape={shape} camera={camera} />
        ))}
        {markers.map(renderMarker)}
      </svg>
    </View>
  );
}

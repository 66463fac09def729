import type { LatLon, Region } from '@dinfa/core';

export type MarkerKind =
  'pin' | 'vertex' | 'selectedVertex' | 'midpoint' | 'flaggedVertex' | 'position';

export interface MapMarker extends LatLon {
  id: string;
  kind: MarkerKind;
  accessibilityLabel: string;
  isDraggable?: boolean;
}

export interface MapShape {
  id: string;
  kind: 'polygon' | 'line' | 'invalidEdge';
  points: readonly LatLon[];
}

/** Raster tiles between the base layer and the shapes. */
export interface TileLayer {
  /** The visible tiles, as a URL with the placeholders {z}, {x} and {y}. */
  urlTemplate: string;
  /** Templates to keep loaded where the platform can. They may include `urlTemplate`. */
  preloadedUrlTemplates?: readonly string[];
  /** The highest zoom that has tiles. The camera stays below it. */
  maxZoom: number;
}

export interface MarkerHandlers {
  onMarkerPress?: (markerId: string) => void;
  onMarkerDrag?: (markerId: string, point: LatLon) => void;
  onMarkerDragEnd?: (markerId: string, point: LatLon) => void;
}

/** A map fills its parent. */
export interface MapProps extends MarkerHandlers {
  /** The camera moves to this region whenever the object changes. */
  focusRegion: Region;
  baseLayer: 'hybrid' | 'standard';
  accessibilityLabel: string;
  markers?: readonly MapMarker[];
  shapes?: readonly MapShape[];
  tileLayer?: TileLayer;
  /** Turns gestures off, for a map inside a scroll view. */
  isStatic?: boolean;
  onPress?: (point: LatLon) => void;
  onRegionChange?: (visibleRegion: Region) => void;
}

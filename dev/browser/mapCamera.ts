import { toDegrees, toRadians, wrapLongitude, type LatLon, type Region } from '@dinfa/core';

export interface Size {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

/** A Web Mercator view. Pixels are measured from the centre of the map. */
export interface Camera {
  center: LatLon;
  pixelsPerDegree: number;
}

export function toMercatorY(lat: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(lat))));
}

export function toPixel({ center, pixelsPerDegree }: Camera, point: LatLon): Pixel {
  return {
    x: wrapLongitude(point.lon - center.lon) * pixelsPerDegree,
    y: (toMercatorY(center.lat) - toMercatorY(point.lat)) * pixelsPerDegree,
  };
}

export function toPoint({ center, pixelsPerDegree }: Camera, { x, y }: Pixel): LatLon {
  const mercatorY = toMercatorY(center.lat) - y / pixelsPerDegree;
  return {
    lat: toDegrees(Math.atan(Math.sinh(toRadians(mercatorY)))),
    lon: wrapLongitude(center.lon + x / pixelsPerDegree),
  };
}

export function fitCamera(region: Region, { width, height }: Size): Camera {
  const mercatorSpanDeg = region.latSpanDeg / Math.cos(toRadians(region.lat));
  return {
    center: region,
    pixelsPerDegree: Math.min(width / region.lonSpanDeg, height / mercatorSpanDeg),
  };
}

export function getVisibleRegion({ center, pixelsPerDegree }: Camera, size: Size): Region {
  return {
    ...center,
    latSpanDeg: (size.height / pixelsPerDegree) * Math.cos(toRadians(center.lat)),
    lonSpanDeg: size.width / pixelsPerDegree,
  };
}

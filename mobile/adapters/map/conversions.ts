import type { LatLon, Region } from '@dinfa/core';
import type { LatLng, Region as NativeRegion } from 'react-native-maps';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

export function toNativeRegion(region: Region): NativeRegion {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latSpanDeg,
    longitudeDelta: region.lonSpanDeg,
  };
}

export function fromNativeRegion(region: NativeRegion): Region {
  return {
    ...fromLatLng(region),
    latSpanDeg: region.latitudeDelta,
    lonSpanDeg: region.longitudeDelta,
  };
}

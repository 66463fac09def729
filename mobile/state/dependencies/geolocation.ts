import type { LatLon } from '@dinfa/core';

/** `blocked` means that the system shows no further prompt, so only Settings can grant it. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export interface Position extends LatLon {
  accuracyM: number | null;
}

export interface Geolocation {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Resolves with null when location services are off. Without a fix it can stay pending. */
  getPosition: (precision: 'approximate' | 'precise') => Promise<Position | null>;
  /** Reports a precise position about once a second. Resolves with the function that stops it. */
  watchPosition: (listener: (position: Position) => void) => Promise<() => void>;
}

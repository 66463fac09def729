import { calculateDistance, SECOND_MS, snapToGrid } from '@dinfa/core';
import type { Position } from '../dependencies/geolocation';
import type { Services } from '../services';

const TIMEOUTS_MS = { approximate: 8 * SECOND_MS, precise: 20 * SECOND_MS };
/** A smaller move is GPS noise, which would give every fix its own forecast cache entry. */
const MIN_MOVE_DISTANCE_M = 300;

export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

export type LocationResult =
  { status: 'located'; position: Position } | { status: LocationFailure };

interface LocateOptions {
  precision: 'approximate' | 'precise';
  /** Whether to show the system's permission prompt. */
  shouldPrompt: boolean;
}

/** Gets one position within a timeout, and keeps `lastPosition` up to date. */
export async function locateDevice(
  { geolocation, locationStore }: Services,
  { precision, shouldPrompt }: LocateOptions,
): Promise<LocationResult> {
  const permission = await (shouldPrompt
    ? geolocation.requestPermission()
    : geolocation.getPermission());
  if (permission !== 'granted') {
    locationStore.setState({ lastPosition: null });
    return { status: permission };
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), TIMEOUTS_MS[precision]);
  });
  const position = await Promise.race([geolocation.getPosition(precision), timeout]);
  clearTimeout(timer);
  if (!position) return { status: 'unavailable' };

  const { lastPosition } = locationStore.getState();
  if (!lastPosition || calculateDistance(lastPosition, position) > MIN_MOVE_DISTANCE_M) {
    locationStore.setState({ lastPosition: snapToGrid(position) });
  }
  return { status: 'located', position };
}

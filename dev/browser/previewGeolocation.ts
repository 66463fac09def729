import { createLocalProjection, getItem, SECOND_MS } from '@dinfa/core';
import type { Geolocation, Position } from '@dinfa/mobile/state/dependencies/geolocation';
import { DEMO_FARM_POINT } from '../demo';

const PERMISSION_KEY = 'preview.locationPermission';
const WALK_RADIUS_M = 40;
const WALK_ACCURACIES_M = [5, 4, 4, 6, 24, 26, 23, 9, 5, 4, 3, 4, 5, 4, 4, 6];

/** Circles the demo farm, through a stretch of poor accuracy. */
function getWalkPosition(stepIndex: number): Position {
  const angleRad = (2 * Math.PI * stepIndex) / WALK_ACCURACIES_M.length;
  const point = createLocalProjection([DEMO_FARM_POINT]).toLatLon({
    x: WALK_RADIUS_M * Math.sin(angleRad),
    y: WALK_RADIUS_M * Math.cos(angleRad),
  });
  return { ...point, accuracyM: getItem(WALK_ACCURACIES_M, stepIndex % WALK_ACCURACIES_M.length) };
}

/** Puts the preview at the demo farm once the app has asked for permission. */
export const previewGeolocation: Geolocation = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'denied'),
  requestPermission: async () => {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getPosition: async () => ({ ...DEMO_FARM_POINT, accuracyM: 5 }),
  watchPosition: async (listener) => {
    let stepIndex = 0;
    const timer = setInterval(() => listener(getWalkPosition(stepIndex++)), SECOND_MS);
    return () => clearInterval(timer);
  },
};

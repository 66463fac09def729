import type { Geolocation } from '@dinfa/mobile/state/dependencies/geolocation';
import { DEMO_FARM_POINT } from '../demo';

const PERMISSION_KEY = 'preview.locationPermission';

/** Puts the preview at the demo farm once the app has asked for permission. */
export const previewGeolocation: Geolocation = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'denied'),
  requestPermission: async () => {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getPosition: async () => ({ ...DEMO_FARM_POINT, accuracyM: 5 }),
};

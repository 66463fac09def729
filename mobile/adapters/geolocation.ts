import { SECOND_MS } from '@dinfa/core';
import * as Location from 'expo-location';
import type { Geolocation, Position } from '../state/dependencies/geolocation';
import { toPermissionState } from './permissions';

const ACCURACIES = { approximate: Location.Accuracy.Balanced, precise: Location.Accuracy.Highest };

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: SECOND_MS,
  // The accuracy must keep updating while the user stands at a corner.
  distanceInterval: 0,
};

function toPosition({ coords }: Location.LocationObject): Position {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}

export const geolocation: Geolocation = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  getPosition: (precision) =>
    Location.getCurrentPositionAsync({
      accuracy: ACCURACIES[precision],
      // The approximate position is requested on every foreground, where a dialog would loop.
      mayShowUserSettingsDialog: precision === 'precise',
      // The call rejects when location services are off or no provider has a fix.
    }).then(toPosition, () => null),
  watchPosition: async (listener) => {
    const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
      listener(toPosition(location)),
    );
    return () => subscription.remove();
  },
};

import type { PermissionResponse } from 'expo';
import type { PermissionState } from '../state/dependencies/geolocation';

export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

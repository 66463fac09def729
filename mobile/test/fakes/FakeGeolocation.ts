import { KHON_KAEN } from '../../../core/test/builders';
import type { Geolocation, PermissionState, Position } from '../../state/dependencies/geolocation';

export class FakeGeolocation implements Geolocation {
  permission: PermissionState = 'granted';
  /** What the user answers to the permission prompt. */
  promptAnswer: PermissionState = 'granted';
  position: Position | null | Promise<never> = { ...KHON_KAEN, accuracyM: 5 };
  readonly listeners = new Set<(position: Position) => void>();

  getPermission = async () => this.permission;
  requestPermission = async () => (this.permission = this.promptAnswer);
  getPosition = async () => this.position;
  watchPosition = async (listener: (position: Position) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitPosition(position: Position) {
    this.listeners.forEach((listener) => listener(position));
  }
}

import type { Language } from '@dinfa/core';
import type { ComponentType } from 'react';
import type { Api } from '../../api/createApi';
import type { Credentials } from '../../api/httpClient';
import type { Billing } from './billing';
import type { DocumentPicker } from './documentPicker';
import type { Geolocation } from './geolocation';
import type { MapProps } from './map';
import type { Notifications } from './notifications';
import type { Photos } from './photos';
import type { QrScanner } from './qrScanner';
import type { Sharing } from './sharing';
import type { KeyValueStorage, ValueStorage } from './storage';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** True by default. iOS shows a destructive button in red. */
  isDestructive?: boolean;
}

export interface CrashReporter {
  recordError: (error: unknown) => void;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface AppDependencies {
  createApi: (credentials: Credentials | null) => Api;
  storage: KeyValueStorage;
  secureStorage: ValueStorage;
  geolocation: Geolocation;
  notifications: Notifications;
  crashReporter: CrashReporter;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  photos: Photos;
  qrScanner: QrScanner;
  billing: Billing;
  MapView: ComponentType<MapProps>;
  deviceLanguage: Language;
  playHapticTap: () => Promise<void>;
  /** Stops the screen from locking while `isEnabled` is true. */
  setKeepAwake: (isEnabled: boolean) => Promise<void>;
  createId: () => string;
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  /** Shows the system's confirmation dialog. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

import type { Language } from '@dinfa/core';
import type { Page } from 'playwright-core';

export interface SceneContext {
  page: Page;
  language: Language;
  /** Saves the viewport as `<name>.png`. */
  captureScreen: (name: string) => Promise<void>;
  /** Saves a scrolling screen at its full height. */
  captureFullHeight: (name: string) => Promise<void>;
  /** Presses the visible button, tab or option whose accessible name contains `name`. */
  pressControl: (name: string) => Promise<void>;
}

export interface PhoneState {
  /** `grower` is Demo grower 1, who has demo data. `newMember` is Demo grower 4, who has none. */
  user: 'freshInstall' | 'guest' | 'grower' | 'newMember';
  isLocationDenied?: boolean;
}

export interface Scene extends PhoneState {
  path: string;
  runSteps: (context: SceneContext) => Promise<void>;
}

/** The default export of each file in `scenes/`. */
export type Scenes = Record<string, Scene>;

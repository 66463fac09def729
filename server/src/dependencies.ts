import type { ValueProvider } from '@nestjs/common';
import { Mailer } from './accounts/mailer';
import { PushSenderFactory } from './alerts/push/push-sender';
import { Clock } from './common/clock';
import { Logger } from './common/logger';
import { Settings } from './common/settings';
import { WeatherSource } from './forecast/weather-source';
import { MediaStorage } from './media/media-storage';
import { Stores } from './purchases/stores';
import { SatelliteSource } from './satellite/satellite-source';

/** What an entry point passes to `createServer`. Each abstract class is also an injection token. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSenderFactory: PushSenderFactory;
  weatherSource: WeatherSource;
  mediaStorage: MediaStorage;
  satelliteSource: SatelliteSource;
  stores: Stores;
}

export function createProviders(dependencies: ServerDependencies): ValueProvider[] {
  return [
    { provide: Settings, useValue: dependencies.settings },
    { provide: Clock, useValue: dependencies.clock },
    { provide: Logger, useValue: dependencies.logger },
    { provide: PushSenderFactory, useValue: dependencies.pushSenderFactory },
    { provide: Mailer, useValue: dependencies.mailer },
    { provide: WeatherSource, useValue: dependencies.weatherSource },
    { provide: MediaStorage, useValue: dependencies.mediaStorage },
    { provide: SatelliteSource, useValue: dependencies.satelliteSource },
    { provide: Stores, useValue: dependencies.stores },
  ];
}

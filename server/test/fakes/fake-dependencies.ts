import { DEFAULT_FORECAST_GRID_DEG } from '@dinfa/core';
import { createFakeStores } from '../../../dev/server/fake-stores';
import type { Clock } from '../../src/common/clock';
import { createLogger } from '../../src/common/logger';
import { FakeMailer } from './fake-mailer';
import { FakeMediaStorage } from './fake-media-storage';
import { FakePushSender } from './fake-push-sender';
import { FakeSatelliteSource } from './fake-satellite-source';
import { FakeWeatherSource } from './fake-weather-source';

export function createFakeDependencies<TestClock extends Clock>(
  databaseUrl: string,
  clock: TestClock,
) {
  const logLines: string[] = [];
  const pushSender = new FakePushSender();
  return {
    settings: {
      databaseUrl,
      publicUrl: 'https://api.dinfa.example',
      trustedProxies: ['loopback'],
      forecastGridDeg: DEFAULT_FORECAST_GRID_DEG,
    },
    clock,
    logLines,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    pushSender,
    pushSenderFactory: { createSender: () => pushSender },
    mailer: new FakeMailer(),
    satelliteSource: new FakeSatelliteSource(clock),
    mediaStorage: new FakeMediaStorage(),
    stores: createFakeStores(),
    weatherSource: new FakeWeatherSource(clock),
  };
}

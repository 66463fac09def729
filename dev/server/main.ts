import { DEFAULT_FORECAST_GRID_DEG } from '@dinfa/core';
import { systemClock } from '../../server/src/common/clock';
import { exitWithError } from '../../server/src/common/exit';
import { createLogger } from '../../server/src/common/logger';
import { createServer } from '../../server/src/create-server';
import { OpenMeteoSource } from '../../server/src/forecast/open-meteo-source';
import { startServer } from '../../server/src/start-server';
import { DEV_DATABASE_URL } from '../databases';
import { findLanAddress } from '../lan-address';
import { createDevSatelliteSource } from './demo-satellite-source';
import { demoWeatherSource } from './demo-weather-source';
import { createDevMediaStorage } from './dev-media-storage';
import { createFakeStores } from './fake-stores';
import { printingMailer } from './printing-mailer';
import { printingPushSender } from './printing-push-sender';
import { seedDatabase } from './seeds';
import { startStationSimulator } from './station-simulator';

const { PORT, OPEN_METEO_URL, OPEN_METEO_API_KEY } = process.env;
const publicUrl = process.env.PUBLIC_URL || `http://${findLanAddress()}:${PORT}`;
const logger = createLogger('warn');

try {
  const app = await createServer({
    settings: {
      databaseUrl: DEV_DATABASE_URL,
      publicUrl,
      trustedProxies: [],
      forecastGridDeg: DEFAULT_FORECAST_GRID_DEG,
    },
    clock: systemClock,
    logger,
    mailer: printingMailer,
    pushSenderFactory: { createSender: () => printingPushSender },
    satelliteSource: createDevSatelliteSource(),
    mediaStorage: createDevMediaStorage(),
    stores: createFakeStores(),
    weatherSource: OPEN_METEO_URL
      ? new OpenMeteoSource({ origin: OPEN_METEO_URL, apiKey: OPEN_METEO_API_KEY }, logger)
      : demoWeatherSource,
  });
  // The browser preview is served from another port.
  app.enableCors({ methods: '*' });
  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onRequest', async (_, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
  await app.init();
  await seedDatabase(app);
  await startServer(app, { host: process.env.HOST || '0.0.0.0', port: Number(PORT) });
  startStationSimulator(`http://127.0.0.1:${PORT}`);
} catch (error) {
  exitWithError(error);
}

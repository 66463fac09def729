import { SmtpMailer } from './accounts/smtp-mailer';
import { systemClock } from './common/clock';
import { createLogger } from './common/logger';
import type { Config } from './config';
import type { ServerDependencies } from './dependencies';
import { OpenMeteoSource } from './forecast/open-meteo-source';
import { createMediaStorage } from './media/create-media-storage';
import { GibsSource } from './satellite/gibs-source';

export function createProductionDependencies(
  config: Config,
  logger = createLogger(config.LOG_LEVEL),
): ServerDependencies {
  return {
    settings: {
      databaseUrl: config.DATABASE_URL,
      publicUrl: config.PUBLIC_URL,
      trustedProxies: config.TRUST_PROXY ?? [],
      forecastGridDeg: config.FORECAST_GRID_DEG,
    },
    clock: systemClock,
    logger,
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    satelliteSource: new GibsSource({ origin: config.GIBS_URL }),
    mediaStorage: createMediaStorage(config),
    weatherSource: new OpenMeteoSource({
      origin: config.OPEN_METEO_URL,
      apiKey: config.OPEN_METEO_API_KEY,
    }),
  };
}

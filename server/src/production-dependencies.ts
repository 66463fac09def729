import { SmtpMailer } from './accounts/smtp-mailer';
import { GatewayPushSender } from './alerts/push/gateway-push-sender';
import type { PushSenderFactory } from './alerts/push/push-sender';
import { systemClock } from './common/clock';
import { createLogger } from './common/logger';
import type { Config } from './config';
import type { ServerDependencies } from './dependencies';
import { OpenMeteoSource } from './forecast/open-meteo-source';
import { createMediaStorage } from './media/create-media-storage';
import { createStores } from './purchases/create-stores';
import { GibsSource } from './satellite/gibs-source';

function createPushSenderFactory({
  PUSH_GATEWAY_URL: origin,
  IOS_BUNDLE_ID: iosBundleId,
}: Config): PushSenderFactory {
  return {
    createSender: (tokenStore) =>
      origin ? new GatewayPushSender({ origin, iosBundleId }, tokenStore) : null,
  };
}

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
    pushSenderFactory: createPushSenderFactory(config),
    mailer: new SmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    satelliteSource: new GibsSource({ origin: config.GIBS_URL }),
    mediaStorage: createMediaStorage(config),
    stores: createStores(config, systemClock),
    weatherSource: new OpenMeteoSource(
      {
        origin: config.OPEN_METEO_URL,
        apiKey: config.OPEN_METEO_API_KEY,
      },
      logger,
    ),
  };
}

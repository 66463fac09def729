import 'reflect-metadata';
import { MAX_JSON_BODY_BYTES, MINUTE_MS } from '@dinfa/core';
import compression from '@fastify/compress';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import { migrateDatabase } from './database/migrate';
import type { ServerDependencies } from './dependencies';
import { ForecastController } from './forecast/forecast.controller';
import { registerCacheHitHandlers } from './http/cache-hits';
import { ErrorFilter } from './http/error.filter';
import { registerOpenApiRoute } from './http/openapi';
import { registerRequestLog } from './http/request-log';
import { registerSecurityHeaders } from './http/security-headers';
import { ValidationPipe } from './http/validation.pipe';
import { acceptMultipartBodies } from './media/read-upload';
import { SatelliteController } from './satellite/satellite.controller';

/** Long enough for a photo upload on a weak signal. */
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

/** Migrates the database and builds the application. `startServer` makes it listen. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<NestFastifyApplication> {
  const { settings, logger } = dependencies;
  await migrateDatabase(settings.databaseUrl, logger);

  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // No Express-style middleware is used, and its plugin parses every URL a second time.
    skipMiddie: true,
    trustProxy: settings.trustedProxies,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register(dependencies),
    adapter,
    { logger: ['error'], abortOnError: false },
  );
  const fastify = adapter.getInstance();
  registerSecurityHeaders(fastify);
  app.useGlobalPipes(new ValidationPipe());
  app.useGlobalFilters(new ErrorFilter(logger));
  await app.register(compression, { encodings: ['gzip'], globalDecompression: false });
  acceptMultipartBodies(fastify);
  registerRequestLog(fastify, logger);
  registerCacheHitHandlers(fastify, [app.get(ForecastController), app.get(SatelliteController)]);
  registerOpenApiRoute(app);
  return app;
}

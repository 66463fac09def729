import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';

/** Serves `/openapi.json`, generated from the routes' Zod schemas on the first request. */
export function registerOpenApiRoute(app: NestFastifyApplication): void {
  const baseDocument = new DocumentBuilder()
    .setTitle('Dinfa API')
    .setVersion('1')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  let document: OpenAPIObject | undefined;
  app
    .getHttpAdapter()
    .getInstance()
    .get('/openapi.json', () => (document ??= SwaggerModule.createDocument(app, baseDocument)));
}

import type { FastifyInstance } from 'fastify';
import type { Logger } from '../common/logger';

/** Logs the route pattern, never the URL: query strings hold sign-in codes and coordinates. */
export function registerRequestLog(fastify: FastifyInstance, logger: Logger): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    const level = reply.statusCode >= 400 ? 'info' : 'debug';
    if (!logger.isLevelEnabled(level)) return done();
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    logger[level](fields, 'request completed');
    done();
  });
}

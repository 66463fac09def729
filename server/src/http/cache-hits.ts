import type { FastifyInstance, FastifyReply } from 'fastify';

export interface CacheHitHandler {
  /** The Fastify pattern of a public route. */
  readonly cachedRoute: string;
  /** Returns false, and sends nothing, when the response is not cached. */
  sendCachedResponse(reply: FastifyReply): boolean;
}

/** Answers cache hits before Nest's guard and pipes, which take about a third of a hit's time. */
export function registerCacheHitHandlers(
  fastify: FastifyInstance,
  handlers: CacheHitHandler[],
): void {
  fastify.addHook('onRoute', (route) => {
    const handler = handlers.find(({ cachedRoute }) => cachedRoute === route.url);
    if (!handler) return;
    route.onRequest = (_request, reply, done): void => {
      if (!handler.sendCachedResponse(reply)) done();
    };
  });
}

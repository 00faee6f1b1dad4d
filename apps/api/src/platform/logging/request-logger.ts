import type { onResponseHookHandler } from 'fastify';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which can hold a signature. */
export function createRequestLogger(logger: Logger): onResponseHookHandler {
  return (request, { statusCode, elapsedTime }, done) => {
    const level = statusCode < 400 ? 'debug' : 'info';
    if (logger.isLevelEnabled(level)) {
      const { method, routeOptions } = request;
      const durationMs = Math.round(elapsedTime);
      logger[level](
        { method, route: routeOptions.url, statusCode, durationMs },
        'Request finished',
      );
    }
    done();
  };
}

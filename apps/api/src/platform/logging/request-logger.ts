import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which can hold a signature. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.on('finish', () => {
      const level = response.statusCode < 400 ? 'debug' : 'info';
      if (!logger.isLevelEnabled(level)) return;
      const fields = {
        method: request.method,
        route: request.route?.path,
        statusCode: response.statusCode,
        durationMs: Math.round(performance.now() - startedAtMs),
      };
      logger[level](fields, 'Request finished');
    });
    next();
  };
}

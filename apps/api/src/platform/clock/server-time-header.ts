import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import type { RequestHandler } from 'express';
import type { Clock } from '../adapters/clock';

/** Clients derive an unlock request's expiresAt from this header, never from their own clock. */
export function createServerTimeMiddleware(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, clock.getNow().toISOString());
    next();
  };
}

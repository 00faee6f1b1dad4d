import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import type { onRequestHookHandler } from 'fastify';
import type { Clock } from '../adapters/clock';

/** Clients derive an unlock request's expiresAt from this header, never from their own clock. */
export function createServerTimeHook(clock: Clock): onRequestHookHandler {
  return (_request, reply, done) => {
    reply.header(SERVER_TIME_HEADER, clock.getNow().toISOString());
    done();
  };
}

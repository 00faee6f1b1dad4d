import type { IncomingMessage } from 'node:http';
import type { onRequestHookHandler } from 'fastify';

/** The server's `requestTimeout`. It lets a 2 GB upload finish at 1 Mbit/s. */
export const MAX_REQUEST_DURATION_MS = 6 * 3_600_000;

const BODY_TIMEOUT_MS = 300_000;
const SLOW_BODY_IDLE_TIMEOUT_MS = 120_000;

const timerByRequest = new WeakMap<IncomingMessage, NodeJS.Timeout>();

/** Node has one `requestTimeout` per server, so this hook applies the usual, shorter limit. */
export const startBodyTimeout: onRequestHookHandler = ({ raw: request }, _reply, done) => {
  if (request.headers['content-length'] || request.headers['transfer-encoding']) {
    const timer = setTimeout(() => {
      if (!request.complete) request.destroy();
    }, BODY_TIMEOUT_MS).unref();
    timerByRequest.set(request, timer);
    request.once('close', () => clearTimeout(timer));
  }
  done();
};

/** Lets an authorized request send its body for up to MAX_REQUEST_DURATION_MS, unless it stalls. */
export function allowSlowBody(request: IncomingMessage): void {
  clearTimeout(timerByRequest.get(request));
  request.setTimeout(SLOW_BODY_IDLE_TIMEOUT_MS);
}

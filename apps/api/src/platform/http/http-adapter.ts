import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Logger } from 'pino';
import type { Config } from '../config/config';
import { MAX_REQUEST_DURATION_MS } from './body-timeout';
import { sendApiError } from './error.filter';
import { SECURITY_HEADERS } from './security-headers';
import { toApiError } from './to-api-error';

const MAX_JSON_BODY_BYTES = 100 * 1024;

// Longer than a reverse proxy's idle timeout, so that the proxy never reuses a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 130_000;

/** Without a count, only a reverse proxy on this host may name the client's address. */
function getProxyTrust({ TRUSTED_PROXY_COUNT }: Config): FastifyServerOptions['trustProxy'] {
  if (TRUSTED_PROXY_COUNT === undefined) return 'loopback';
  return (_address, hopIndex) => hopIndex < TRUSTED_PROXY_COUNT;
}

/** Parses JSON. Any other body stays unread, so that its route can stream it after authorization. */
function addBodyParsers(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('remove', 'remove');
  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    // Many clients name this type on requests without a body too.
    (request, text, done) => (text === '' ? done(null) : parseJson(request, text, done)),
  );
  server.addContentTypeParser('*', (_request, _body, done) => done(null));
}

export function createHttpAdapter(config: Config, logger: Logger): FastifyAdapter {
  const options: FastifyServerOptions = {
    bodyLimit: MAX_JSON_BODY_BYTES,
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: MAX_REQUEST_DURATION_MS,
    trustProxy: getProxyTrust(config),
    routerOptions: { ignoreTrailingSlash: true },
    // A URL that the router cannot parse reaches neither a hook nor ErrorFilter.
    frameworkErrors: (error, _request, reply) =>
      sendApiError(reply.headers(SECURITY_HEADERS), toApiError(error, logger)),
  };
  // Middie runs Express-style middleware, and the API has only hooks.
  const adapter = new FastifyAdapter({ ...options, skipMiddie: true });
  addBodyParsers(adapter.getInstance());
  // After an unparsable request, Fastify's handler closes the connection without announcing it, so
  // the client's next request fails. Node's default handler sends `Connection: close`.
  adapter.getInstance().server.removeAllListeners('clientError');
  return adapter;
}

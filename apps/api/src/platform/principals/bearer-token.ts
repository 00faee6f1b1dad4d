import type { FastifyRequest } from 'fastify';

export function findBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** No session token has this prefix by chance, and secret scanners can search for it. */
export const API_KEY_PREFIX = 'foyer_key_';

export function hasApiKeyToken(request: FastifyRequest): boolean {
  return findBearerToken(request)?.startsWith(API_KEY_PREFIX) ?? false;
}

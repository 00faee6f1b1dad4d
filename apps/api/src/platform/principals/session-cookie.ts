import { parseCookie } from 'cookie';
import type { FastifyRequest } from 'fastify';

export const SESSION_COOKIE_NAME = 'foyer_session';

/** Does not check the request's origin, so the result must not authenticate it. */
export function findSessionCookie(request: Pick<FastifyRequest, 'headers'>): string | undefined {
  return parseCookie(request.headers.cookie ?? '')[SESSION_COOKIE_NAME];
}

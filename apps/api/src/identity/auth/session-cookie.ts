import { stringifySetCookie } from 'cookie';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createForbiddenError } from '#platform/errors/api-error';
import { findSessionCookie, SESSION_COOKIE_NAME } from '#platform/principals/session-cookie';

/** An office computer is shared, so its session ends however often it is used. */
export const COOKIE_SESSION_LIFETIME_MS = 30 * millisecondsInDay;

/** One cookie per path of the API. A single one for `/` would also reach the web server. */
const COOKIE_PATHS = ['/api', '/socket.io'];

function setCookies(
  reply: FastifyReply,
  publicUrl: string,
  value: string,
  lifetimeMs: number,
): void {
  const cookies = COOKIE_PATHS.map((path) =>
    stringifySetCookie({
      name: SESSION_COOKIE_NAME,
      value,
      path,
      maxAge: lifetimeMs / 1000,
      httpOnly: true,
      sameSite: 'strict',
      secure: publicUrl.startsWith('https:'),
    }),
  );
  reply.header('set-cookie', cookies);
}

/** Browsers send Origin with every write, and with every read that a script makes across origins. */
export function assertSameOrigin(request: FastifyRequest, publicUrl: string): void {
  const { origin } = request.headers;
  if (origin === publicUrl) return;
  const isRead = request.method === 'GET' || request.method === 'HEAD';
  // Links and images send no Origin, only Sec-Fetch-Site.
  const fetchSite = request.headers['sec-fetch-site'];
  const isFromOtherOrigin =
    origin !== undefined || fetchSite === 'same-site' || fetchSite === 'cross-site';
  if (isRead && !isFromOtherOrigin) return;
  throw createForbiddenError('origin_mismatch', `Open the portal at ${publicUrl} and try again`);
}

export function findCookieToken(request: FastifyRequest, publicUrl: string): string | undefined {
  const token = findSessionCookie(request);
  if (token) assertSameOrigin(request, publicUrl);
  return token;
}

export function setSessionCookie(reply: FastifyReply, token: string, publicUrl: string): void {
  setCookies(reply, publicUrl, token, COOKIE_SESSION_LIFETIME_MS);
}

export function clearSessionCookie(reply: FastifyReply, publicUrl: string): void {
  setCookies(reply, publicUrl, '', 0);
}

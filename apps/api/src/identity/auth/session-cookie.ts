import { millisecondsInDay } from 'date-fns/constants';
import type { CookieOptions, Request, Response } from 'express';
import { createForbiddenError } from '#platform/errors/api-error';
import { findSessionCookie, SESSION_COOKIE_NAME } from '#platform/principals/session-cookie';

/** An office computer is shared, so its session ends however often it is used. */
export const COOKIE_SESSION_LIFETIME_MS = 30 * millisecondsInDay;

/** One cookie per path of the API. A single one for `/` would also reach the web server. */
const COOKIE_PATHS = ['/api', '/socket.io'];

function getCookieOptions(publicUrl: string, path: string): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl.startsWith('https:'),
    path,
  };
}

/** Browsers send Origin with every write, and with every read that a script makes across origins. */
export function assertSameOrigin(request: Request, publicUrl: string): void {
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

export function findCookieToken(request: Request, publicUrl: string): string | undefined {
  const token = findSessionCookie(request);
  if (token) assertSameOrigin(request, publicUrl);
  return token;
}

export function setSessionCookie(response: Response, token: string, publicUrl: string): void {
  for (const path of COOKIE_PATHS) {
    response.cookie(SESSION_COOKIE_NAME, token, {
      ...getCookieOptions(publicUrl, path),
      maxAge: COOKIE_SESSION_LIFETIME_MS,
    });
  }
}

export function clearSessionCookie(response: Response, publicUrl: string): void {
  for (const path of COOKIE_PATHS) {
    response.clearCookie(SESSION_COOKIE_NAME, getCookieOptions(publicUrl, path));
  }
}

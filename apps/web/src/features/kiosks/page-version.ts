const REQUEST_TIMEOUT_MS = 10_000;

/**
 * The ETag of the kiosk's page, which changes with each build. null means that the web server is
 * unreachable, when a reload would leave the tablet on the browser's error page.
 */
export async function fetchPageVersion(): Promise<string | null> {
  const response = await fetch(location.pathname, {
    method: 'HEAD',
    cache: 'no-store',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => null);
  if (!response?.ok) return null;
  return response.headers.get('ETag') ?? '';
}

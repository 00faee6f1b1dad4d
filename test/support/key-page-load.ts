import type { Page, Request } from '@playwright/test';

export const MAX_KEY_PAGE_SCRIPT_KILOBYTES = 180;

interface PageLoad {
  /** From the start of the navigation until the page is ready to open a door. */
  durationMs: number;
  /** As transferred: compressed, and with response headers. */
  scriptKilobytes: number;
}

async function measurePageLoad(
  page: Page,
  url: string,
  readyExpression: string,
  selectRequests = (requests: Request[]) => requests,
): Promise<PageLoad> {
  await page.goto(url, { waitUntil: 'commit' });
  const duration = await page.waitForFunction(`${readyExpression} && performance.now()`);
  const scripts = selectRequests(await page.requests()).filter(
    (request) => request.resourceType() === 'script',
  );
  const sizes = await Promise.all(scripts.map((request) => request.sizes()));
  const byteCount = sizes.reduce(
    (totalBytes, size) => totalBytes + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  return { durationMs: Number(await duration.jsonValue()), scriptKilobytes: byteCount / 1000 };
}

/** The Open buttons render from the key's response. Later scripts are not waited for. */
function omitLazyRequests(requests: Request[]): Request[] {
  return requests.slice(
    0,
    requests.findIndex((request) => request.url().endsWith('/api/v1/key')),
  );
}

/** `page` must have an empty cache, and `url` must be the link of an active key. */
export function measureKeyPageLoad(page: Page, url: string): Promise<PageLoad> {
  return measurePageLoad(
    page,
    url,
    `document.querySelector('[aria-label=Doors] button')`,
    omitLazyRequests,
  );
}

/** Likewise for the link of a ringing call. Its photo loads after Open door has appeared. */
export function measureCallPageLoad(page: Page, url: string): Promise<PageLoad> {
  return measurePageLoad(
    page,
    url,
    `document.querySelector('img')?.naturalHeight && document.querySelector('img').complete`,
  );
}

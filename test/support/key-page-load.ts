import type { Page } from '@playwright/test';

export const MAX_KEY_PAGE_SCRIPT_KILOBYTES = 180;

interface PageLoad {
  /** From the start of the navigation until the page is ready to open a door. */
  durationMs: number;
  /** All that the page loads without a press, compressed and with response headers. */
  scriptKilobytes: number;
}

/** Expressions that are evaluated in the page. */
interface LoadConditions {
  isReady: string;
  hasRequestedAllScripts?: string;
}

async function measurePageLoad(
  page: Page,
  url: string,
  { isReady, hasRequestedAllScripts = isReady }: LoadConditions,
): Promise<PageLoad> {
  await page.goto(url, { waitUntil: 'commit' });
  const duration = await page.waitForFunction(`${isReady} && performance.now()`);
  await page.waitForFunction(hasRequestedAllScripts);
  await page.waitForLoadState('networkidle');
  const scripts = (await page.requests()).filter((request) => request.resourceType() === 'script');
  const sizes = await Promise.all(scripts.map((request) => request.sizes()));
  const byteCount = sizes.reduce(
    (totalBytes, size) => totalBytes + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  return { durationMs: Number(await duration.jsonValue()), scriptKilobytes: byteCount / 1000 };
}

/** `page` must have an empty cache, and `url` must be the link of an active key. */
export function measureKeyPageLoad(page: Page, url: string): Promise<PageLoad> {
  return measurePageLoad(page, url, {
    isReady: `document.querySelector('li button')`,
    // The directions' button is in the page's lazy chunk.
    hasRequestedAllScripts: `document.querySelector('button[aria-expanded]')`,
  });
}

/** Likewise for the link of a ringing call. Its photo loads after Open door has appeared. */
export function measureCallPageLoad(page: Page, url: string): Promise<PageLoad> {
  return measurePageLoad(page, url, {
    isReady: `document.querySelector('img')?.naturalHeight && document.querySelector('img').complete`,
  });
}

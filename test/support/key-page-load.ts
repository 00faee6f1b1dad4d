import type { Page } from '@playwright/test';

export const MAX_KEY_PAGE_SCRIPT_KILOBYTES = 180;

interface KeyPageLoad {
  /** From the start of the navigation until an Open button is in the document. */
  durationMs: number;
  /** As transferred: compressed, and with response headers. */
  scriptKilobytes: number;
}

/** `page` must have an empty cache, and `url` must be the link of an active key. */
export async function measureKeyPageLoad(page: Page, url: string): Promise<KeyPageLoad> {
  await page.goto(url, { waitUntil: 'commit' });
  const duration = await page.waitForFunction(
    `document.querySelector('[aria-label=Doors] button') && performance.now()`,
  );
  const scripts = (await page.requests()).filter((request) => request.resourceType() === 'script');
  const sizes = await Promise.all(scripts.map((request) => request.sizes()));
  const byteCount = sizes.reduce(
    (totalBytes, size) => totalBytes + size.responseHeadersSize + size.responseBodySize,
    0,
  );
  return { durationMs: Number(await duration.jsonValue()), scriptKilobytes: byteCount / 1000 };
}

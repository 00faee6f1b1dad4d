import type { Page } from '@playwright/test';

export const PORTAL_POLL_INTERVAL_MS = 3000;

/**
 * Makes each interval whose delay is in `delaysMs` fire every 200 ms. Call it before navigating.
 * Playwright's clock is no alternative: it also times out sockets, and breaks UTCDateMini.
 */
export async function shortenIntervals(page: Page, delaysMs: number[]): Promise<void> {
  await page.addInitScript((shortenedDelaysMs) => {
    const setRealInterval = setInterval;
    globalThis.setInterval = (callback, delayMs) =>
      setRealInterval(callback, shortenedDelaysMs.includes(delayMs) ? 200 : delayMs);
  }, delaysMs);
}

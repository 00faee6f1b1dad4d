import type { Locator, Page } from '@playwright/test';

export const INVALID_TEXT = 'This key is no longer valid';
export const PHONE_VIEWPORT = { width: 360, height: 640 };

export function getOpenButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Open Gate' });
}

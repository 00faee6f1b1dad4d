import type { TestUser } from '@foyer/api/test/factories';
import { expect, type Page } from '@playwright/test';
import { LOOPBACK_HOST } from '../../support/loopback';

/** Resolves when the page shows its heading and no loading indicator. */
export async function waitForPortalPage(page: Page): Promise<void> {
  await expect(page.locator('main:not([aria-busy]) h1').first()).toBeAttached();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

/** Stores the user's session in the portal's cookie, and opens `path`. */
export async function openPortal(
  page: Page,
  user: Pick<TestUser, 'token'>,
  path = '/manage',
): Promise<void> {
  await page.context().addCookies([
    {
      name: 'foyer_session',
      value: user.token,
      domain: LOOPBACK_HOST,
      path: '/api',
      httpOnly: true,
      sameSite: 'Strict',
    },
  ]);
  await page.goto(path);
  await waitForPortalPage(page);
}

import type { TestUser } from '@foyer/api/test/factories';
import { expect, type Page } from '@playwright/test';
import { LOOPBACK_HOST } from '../../support/loopback';

/** Resolves when the page shows its heading and no loading indicator. */
async function waitForPortalPage(page: Page): Promise<void> {
  await expect(page.locator('main:not([aria-busy]) h1').first()).toBeAttached();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
}

/**
 * Runs in the page. Prefetching every page of the sidebar triples a test's requests, and Next.js
 * omits it for a crawler. The tests that use signInToPortal still prefetch.
 */
function disablePrefetching(): void {
  Object.defineProperty(navigator, 'userAgent', { value: 'Googlebot' });
}

/** Stores the user's session in the portal's cookie, and opens `path`. */
export async function openPortal(
  page: Page,
  user: Pick<TestUser, 'token'>,
  path = '/manage',
): Promise<void> {
  await page.context().addCookies(
    ['/api', '/socket.io'].map((cookiePath) => ({
      name: 'foyer_session',
      value: user.token,
      domain: LOOPBACK_HOST,
      path: cookiePath,
      httpOnly: true,
      sameSite: 'Strict',
    })),
  );
  await page.addInitScript(disablePrefetching);
  await page.goto(path);
  await waitForPortalPage(page);
}

/** Completes the sign-in screen that `page` shows, using only the keyboard. */
export async function signInToPortal(
  page: Page,
  email: string,
  getSignInCode: () => Promise<string> | string,
): Promise<void> {
  await expect(page.getByLabel('Email or phone number')).toBeFocused();
  await page.keyboard.type(`${email}\n`);
  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await page.keyboard.type(`${await getSignInCode()}\n`);
}

export async function followSidebarLink(page: Page, name: string): Promise<void> {
  const link = page.getByRole('navigation', { name: 'Portal' }).getByRole('link', { name });
  await link.press('Enter');
  await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  await waitForPortalPage(page);
}

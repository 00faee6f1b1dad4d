import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { test } from './support/fixtures';

test('an unknown address answers 404 and links to the home page', async ({ page }) => {
  const response = await page.goto('/no-such-page');

  await page.getByRole('link', { name: 'Go to the home page' }).click();

  expect(response?.status()).toBe(404);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Your phone is the key to your building',
  );
});

test('a page reaches the API on its own origin', async ({ page }) => {
  await page.goto('/');

  const status = await page.evaluate(async () => (await fetch('/api/v1/health')).status);

  expect(status).toBe(200);
});

for (const path of ['/', '/no-such-page']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${path} has no axe violation in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });

      await page.goto(path);

      expect(await findAxeViolations(page)).toEqual([]);
    });
  }
}

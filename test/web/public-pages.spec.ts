import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { test } from './support/fixtures';

test('an unknown address answers 404', async ({ request }) => {
  expect((await request.get('/no-such-page')).status()).toBe(404);
});

test('an unknown address links to the home page', async ({ page }) => {
  await page.goto('/no-such-page');

  await page.getByRole('link', { name: 'Go to the home page' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(
    'Your phone is the key to your building',
  );
});

test('the join page shows the code of its link', async ({ page }) => {
  await page.goto('/join#abcd-efgh-jkmn');

  await expect(page.getByText('ABCD-EFGH-JKMN')).toBeVisible();
});

test('the join page links to the operator’s store listing', async ({ page }) => {
  await page.goto('/join#abcd-efgh-jkmn');

  await expect(page.getByRole('link', { name: 'For iPhone' })).toHaveAttribute(
    'href',
    'https://apps.example.com/app/foyer/id1234567890',
  );
});

test('the join page hands its link to the app', async ({ page }) => {
  await page.goto('/join#ABCD-EFGH-JKMN');

  await expect(page.getByRole('link', { name: 'Open the Foyer app' })).toHaveAttribute(
    'href',
    `foyer:///join?link=${encodeURIComponent(page.url())}`,
  );
});

test('the join page explains a truncated link', async ({ page }) => {
  await page.goto('/join#ABCD-EF');

  await expect(page.getByRole('heading', { name: 'This invite link is incomplete' })).toBeVisible();
});

for (const path of ['/', '/join#abcd-efgh-jkmn', '/no-such-page']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${path} has no axe violation in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });

      await page.goto(path);

      expect(await findAxeViolations(page)).toEqual([]);
    });
  }
}

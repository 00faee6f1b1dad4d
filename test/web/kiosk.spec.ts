import { createUnpairedKiosk } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, getStartHeading, openKiosk } from './support/kiosk';

test('a pairing with a manager’s code survives a reload', async ({ backend, page }) => {
  const community = await backend.createCommunity();
  const { pairingCode } = await createUnpairedKiosk(
    community.manager,
    await community.createDoor(),
  );
  await page.goto('/kiosk');
  await page.getByLabel('Pairing code').fill(pairingCode.toLowerCase());
  await clickButton(page, 'Pair kiosk');
  await getStartHeading(page).waitFor();

  await page.reload();

  await expect(getStartHeading(page)).toBeVisible();
});

test('explains a wrong pairing code', async ({ page }) => {
  await page.goto('/kiosk');
  await page.getByLabel('Pairing code').fill('AAAA-AAAA-AAAA');

  await clickButton(page, 'Pair kiosk');

  await expect(page.getByText('That pairing code is wrong, used or expired.')).toBeVisible();
});

test('asks for a code again once it is unpaired', async ({ backend, page }) => {
  const { community, kiosk } = await openKiosk(backend, page);

  await community.manager.delete(`${community.path}/kiosks/${kiosk.id}/device`);

  await expect(getHeading(page, 'Set up this kiosk')).toBeVisible();
});

test('the keypad lists the exact unit first', async ({ backend, page }) => {
  await openKiosk(backend, page);

  for (const digit of '204') await clickButton(page, digit);

  await expect(page.getByRole('listitem')).toHaveText([/North 204/, /East 1204/]);
});

test('search ignores case, accents and punctuation', async ({ backend, page }) => {
  const { updateSettings } = await openKiosk(backend, page);
  await updateSettings({ listedInDirectory: true });
  const expectedUnitByQuery = {
    "jose o'neill": /North 204/,
    'Apt #3b': /North 3-B/,
    Apt1204: /East 1204/,
    'N-204': /North 204/,
  };

  for (const [query, expectedUnit] of Object.entries(expectedUnitByQuery)) {
    await page.getByLabel('Who are you visiting?').fill(query);

    await expect(page.getByRole('listitem')).toHaveText([expectedUnit]);
  }
});

test('the directory has no axe violation', async ({ backend, page }) => {
  await openKiosk(backend, page);

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the PIN screen fits a display of 360 × 640', async ({ backend, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openKiosk(backend, page);

  await clickButton(page, 'I have a PIN');

  await expect(page.getByRole('button', { name: 'Open door' })).toBeInViewport({ ratio: 1 });
});

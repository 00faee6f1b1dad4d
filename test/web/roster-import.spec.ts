import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';
import { uploadRoster } from './support/roster';

const LINES = ['Unit,Name,Status', '1,Ada Obi,Current', '2,Bo Park,Past'];

function getImportButton(page) {
  return page.getByRole('button', { name: /^Import/ });
}

test.beforeEach(async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openPortal(page, community.manager, '/manage/import');
});

test('the review lists a skipped row with its reason', async ({ page }) => {
  await uploadRoster(page, LINES);

  await page.getByRole('tab', { name: 'Skipped (1)' }).click();

  await expect(page.getByRole('cell')).toHaveText(['Row 3', 'Unit 2 · Bo Park', 'Past resident']);
});

test('a corrected column is used by the import', async ({ page }) => {
  await uploadRoster(page, ['Door,Name', '7,Ada Obi']);

  await page.getByLabel('Read “Door” as').selectOption('Unit');
  await getImportButton(page).click();

  await expect(page.getByText('Added 1 unit and 1 resident.')).toBeVisible();
});

test('an ambiguous date disables the import until its order is chosen', async ({
  page,
  backend,
}) => {
  await backend.setTime('2020-06-15T12:00:00Z');
  await uploadRoster(page, ['Unit,Name,Move in', '1,Ada Obi,01/12/2020']);
  await expect(getImportButton(page)).toBeDisabled();

  await page.getByLabel('Date order').selectOption('month_first');

  await expect(getImportButton(page)).toHaveText('Import 1 unit and 1 resident');
  await expect(getImportButton(page)).toBeEnabled();
});

test('an unusable file shows the reason', async ({ page }) => {
  await uploadRoster(page, ['Unit,Name']);

  await expect(page.getByText('This file lists no units.')).toBeVisible();
});

test('the review is confirmed by keyboard, and the focus follows each step', async ({ page }) => {
  await uploadRoster(page, LINES);
  await expect(page.getByRole('heading', { name: 'roster.csv' })).toBeFocused();

  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

  await expect(page.getByRole('heading', { name: 'Roster imported' })).toBeFocused();
});

test('the review has no axe violation', async ({ page }) => {
  await uploadRoster(page, LINES);
  await expect(getImportButton(page)).toBeEnabled();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the result has no axe violation', async ({ page }) => {
  await uploadRoster(page, LINES);

  await getImportButton(page).click();
  await page.getByRole('heading', { name: 'Roster imported' }).waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

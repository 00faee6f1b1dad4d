import { connectKiosk, createPairedKiosk, placeCall } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

const VISIT_AGE_BY_UNIT = { 101: '1 hour', 102: '4 days' };

test.beforeEach(async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const kiosk = await createPairedKiosk(community.manager, await community.createDoor());
  const socket = await connectKiosk(kiosk);
  for (const [label, age] of Object.entries(VISIT_AGE_BY_UNIT)) {
    const { body } = await placeCall(kiosk, (await community.createUnit({ label })).id);
    await backend.runQuery('update visits set started_at = now() - $1::interval where id = $2', [
      age,
      body.visitId,
    ]);
  }
  socket.close();
  await openPortal(page, community.manager, '/manage/entry-photos');
});

function submitRecall(page) {
  return pressButton(page, 'Show photos');
}

function getTiles(page) {
  return page.getByRole('list', { name: 'Photos' }).getByRole('button');
}

function getRecallRows(page) {
  return page.getByRole('row', { name: /Morgan Reyes/ });
}

test('shows only the photos of the requested range', async ({ page }) => {
  await submitRecall(page);

  await expect(getTiles(page)).toHaveText([/North 101 · No answer/]);
});

test('logs no recall for opening the page', async ({ page }) => {
  await page.reload();

  await expect(page.getByText('No recalls yet')).toBeVisible();
});

test('logs one recall for each submission', async ({ page }) => {
  await submitRecall(page);
  await expect(getRecallRows(page)).toHaveCount(1);

  await submitRecall(page);

  await expect(getRecallRows(page)).toHaveCount(2);
});

test('logs one recall for a double click', async ({ page }) => {
  await page.getByRole('button', { name: 'Show photos' }).dblclick({ delay: 20 });
  await getTiles(page).waitFor();

  await page.goto('/manage/entry-photos');

  await expect(getRecallRows(page)).toHaveCount(1);
});

test('refuses a range of more than 7 days', async ({ page }) => {
  await page.getByLabel('From').fill('2021-03-01T09:00');
  await page.getByLabel('Until').fill('2021-03-08T09:01');

  await submitRecall(page);

  await expect(page.getByLabel('Until')).toHaveAccessibleDescription(
    'Choose a range of at most 7 days',
  );
});

test('loads the full photo in a dialog', async ({ page }) => {
  await submitRecall(page);

  await getTiles(page).press('Enter');

  await expect(page.getByAltText('The visitor at the kiosk')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});

test('goes to the next photo', async ({ page }) => {
  const fiveDaysAgo = new Date(Date.now() - 5 * 24 * 3_600_000).toISOString().slice(0, 16);
  await page.getByLabel('From').fill(fiveDaysAgo);
  await submitRecall(page);
  await getTiles(page).first().press('Enter');

  await pressButton(page, 'Next');

  await expect(page.getByRole('dialog')).toContainText(/North 102 · No answerFront gate · /);
});

test('downloads a photo', async ({ page }) => {
  await submitRecall(page);
  await getTiles(page).press('Enter');
  const pendingDownload = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Download' }).press('Enter');

  expect((await pendingDownload).suggestedFilename()).toMatch(/^entry-photo-[\d-]+\.jpg$/);
});

test('says what to do when a photo fails to load', async ({ page }) => {
  await page.route('**/api/v1/files/**', (route) => route.fulfill({ status: 403 }));

  await submitRecall(page);

  await expect(getTiles(page)).toContainText('This photo didn’t load. Choose Show photos again.');
});

test('has no axe violation in the photo grid', async ({ page }) => {
  await submitRecall(page);
  await getTiles(page).waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('has no axe violation in the photo dialog', async ({ page }) => {
  await submitRecall(page);

  await getTiles(page).press('Enter');
  await page.getByRole('dialog').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

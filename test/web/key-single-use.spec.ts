import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { createKeyWithDirections } from './support/key-fixtures';
import { getOpenButton, INVALID_TEXT, PHONE_VIEWPORT } from './support/key-page';

test.use({ viewport: PHONE_VIEWPORT });

test('acceptance 3: a single-use key opens once, and a second attempt is no longer valid', async ({
  page,
  context,
  backend,
}) => {
  const { key, door } = await createKeyWithDirections(backend, { singleUse: true });
  const secondPage = await context.newPage();
  await secondPage.goto(key.url);
  await getOpenButton(secondPage).waitFor();
  // Without this, polling could remove the button before the second attempt.
  await secondPage.route('**/api/v1/key', (route) => route.abort());
  await page.goto(key.url);

  await getOpenButton(page).click();
  await expect(page.getByText('Gate is open')).toBeVisible();
  await getOpenButton(secondPage).click();

  await expect(secondPage.getByText(INVALID_TEXT)).toBeVisible();
  expect(await door.getPulseCount()).toBe(1);
});

test('loading the link leaves a single-use key unused', async ({ page, backend }) => {
  const { key, door, resident } = await createKeyWithDirections(backend, { singleUse: true });

  await page.goto(key.url);
  await getOpenButton(page).waitFor();

  expect((await resident.get(key.path)).body.state).toBe('active');
  expect(await door.getPulseCount()).toBe(0);
});

test('confirms a single use with the directions open, also after a reload', async ({
  page,
  backend,
}) => {
  const { key } = await createKeyWithDirections(backend, { singleUse: true });
  await page.goto(key.url);
  await getOpenButton(page).click();
  await page.getByText('Take the elevator').waitFor();

  await page.reload();

  await expect(page.getByRole('main')).toContainText(
    /You’re in.*Take the elevator.*This key is no longer valid/,
  );
  await expect(getOpenButton(page)).toHaveCount(0);
});

test('keeps the directions when the signal is lost after a single use', async ({
  page,
  backend,
}) => {
  const { key } = await createKeyWithDirections(backend, { singleUse: true });
  await page.goto(key.url);
  await getOpenButton(page).waitFor();
  await page.route('**/api/v1/key', (route) => route.abort());

  await getOpenButton(page).click();

  await expect(page.getByRole('main')).toContainText(
    /You’re in.*Take the elevator.*This key is no longer valid/,
  );
});

test('keeps a single-use key usable while its door is offline', async ({ page, backend }) => {
  const { key, door } = await createKeyWithDirections(backend, { singleUse: true });
  await door.stopController();
  await page.goto(key.url);
  await getOpenButton(page).click();
  await page.getByText('Door did not respond').waitFor();
  await door.startController();
  await door.waitUntilOnline();

  await getOpenButton(page).click();

  await expect(page.getByText('Gate is open')).toBeVisible();
});

test('shows the open door although the response to a single-use opening is lost', async ({
  page,
  backend,
}) => {
  const { key } = await createKeyWithDirections(backend, { singleUse: true });
  // The request reaches the API, and its response is withheld from the page.
  await page.route('**/unlock', (route) => route.fetch());
  await page.goto(key.url);

  await getOpenButton(page).click();

  await expect(page.getByText('Gate is open')).toBeVisible();
});

import { expect } from '@playwright/test';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { followSidebarLink, openPortal } from './support/portal';

test('the details and time zone are saved', async ({ page, backend }) => {
  const { manager, path } = await backend.createCommunity();
  await openPortal(page, manager, '/manage/settings');

  await page.getByLabel('Name', { exact: true }).fill('Willow Yard');
  await page.getByLabel('Longitude').fill('-87.63');
  await page.getByLabel('Time zone').selectOption('Chicago, America');
  await clickButton(page, 'Save details');

  await expect(page.getByRole('banner')).toContainText('Willow Yard');
  expect((await manager.get(path)).body).toMatchObject({
    lng: -87.63,
    timezone: 'America/Chicago',
  });
});

test('a save keeps a concurrent change to another field', async ({ page, backend }) => {
  const { manager, path } = await backend.createCommunity();
  await openPortal(page, manager, '/manage/settings');
  await page.getByLabel('Street address').fill('7 Willow Lane');
  await manager.patch(path, { name: 'Willow Yard' }).expect(200);

  await clickButton(page, 'Save details');

  await page.getByText('Community details saved').waitFor();
  expect((await manager.get(path)).body).toMatchObject({
    name: 'Willow Yard',
    address: '7 Willow Lane',
  });
});

test('a failed save keeps the typed values', async ({ page, backend }) => {
  await openPortal(page, (await backend.createCommunity()).manager, '/manage/settings');
  await page.getByLabel('Street address').fill('7 Willow Lane');
  await backend.stopApi();

  await clickButton(page, 'Save details');

  await expect(page.getByRole('main').getByRole('alert')).toContainText('Foyer is unavailable');
  await expect(page.getByLabel('Street address')).toHaveValue('7 Willow Lane');
});

test.describe('with unsaved edits', () => {
  test.beforeEach(async ({ page, backend }) => {
    await openPortal(page, (await backend.createCommunity()).manager, '/manage/staff');
    await followSidebarLink(page, 'Settings');
    await page.getByLabel('Street address').click();
    await page.getByLabel('Street address').fill('7 Willow Lane');
  });

  test('Keep editing cancels a navigation and keeps the edits', async ({ page }) => {
    await page.getByRole('link', { name: 'Access log' }).click();
    await clickButton(page, 'Keep editing');

    await expect(page.getByLabel('Street address')).toHaveValue('7 Willow Lane');
  });

  test('Discard follows the link', async ({ page }) => {
    await page.getByRole('link', { name: 'Access log' }).click();
    await clickButton(page, 'Discard');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Access log');
  });

  test('Back leaves the page after a confirmation', async ({ page }) => {
    await page.evaluate(() => history.back());
    await clickButton(page, 'Discard');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Staff');
  });

  test('closing the tab opens the browser’s confirmation', async ({ page }) => {
    const pendingDialog = page.waitForEvent('dialog');

    await page.close({ runBeforeUnload: true });

    expect((await pendingDialog).type()).toBe('beforeunload');
  });

  test('a link needs no confirmation after a save', async ({ page }) => {
    await clickButton(page, 'Save details');
    await expect(page.getByText('Community details saved')).toBeVisible();

    await page.getByRole('link', { name: 'Access log' }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Access log');
  });
});

test('the smart-home tab needs an address', async ({ page, backend }) => {
  await openPortal(page, (await backend.createCommunity()).manager, '/manage/settings');

  await page.getByRole('switch', { name: 'Show the Smart home tab' }).press('Space');
  await clickButton(page, 'Save smart home');

  await expect(page.getByLabel('Web address')).toHaveAccessibleDescription(
    'Enter the address that the tab opens',
  );
});

test('acceptance 11: the portal’s smart-home switch hides the tab in the app', async ({
  page,
  backend,
  openPhone,
}) => {
  const community = await backend.createCommunity();
  const settings = { smartHomeEnabled: true, smartHomeUrl: 'https://home.example.com/' };
  await community.manager.patch(community.path, settings).expect(200);
  const phone = await openPhone(await community.createResident());
  await expect(phone.getByRole('tab', { name: 'Smart home' })).toBeVisible();
  await openPortal(page, community.manager, '/manage/settings');

  await page.getByRole('switch', { name: 'Show the Smart home tab' }).uncheck();
  await clickButton(page, 'Save smart home');

  await expect(phone.getByRole('tab', { name: 'Smart home' })).toBeHidden();
  await expect(phone.getByRole('tab', { name: 'Keys' })).toBeVisible();
});

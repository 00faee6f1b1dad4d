import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { clickButton, openPortal } from './support/portal';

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

test('a failed save keeps the typed values', async ({ page, backend }) => {
  await openPortal(page, (await backend.createCommunity()).manager, '/manage/settings');
  await page.getByLabel('Street address').fill('7 Willow Lane');
  await backend.stopApi();

  await clickButton(page, 'Save details');

  await expect(page.getByRole('main').getByRole('alert')).toContainText('Foyer is unavailable');
  await expect(page.getByLabel('Street address')).toHaveValue('7 Willow Lane');
});

test('the smart-home tab needs an address', async ({ page, backend }) => {
  await openPortal(page, (await backend.createCommunity()).manager, '/manage/settings');

  await page.getByRole('switch').press('Space');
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

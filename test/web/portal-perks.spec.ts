import {
  adjustPoints,
  createCoupon,
  createReward,
  getBalance,
  redeemReward,
} from '@foyer/api/test/perks-factories';
import { ENTRY_PHOTO } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

test('a manager adds a coupon with a picture', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openPortal(page, community.manager, '/manage/perks');

  await clickButton(page, 'New coupon');
  await page.getByLabel('Business').fill('Juniper Coffee');
  await page.getByLabel('Offer').fill('20% off any drink');
  await page
    .locator('[type=file]')
    .setInputFiles({ name: 'cup.jpg', mimeType: 'image/jpeg', buffer: ENTRY_PHOTO });
  await expect(page.getByRole('button', { name: 'Remove picture' })).toBeVisible();
  await clickButton(page, 'Add coupon');

  await expect(page.getByRole('row', { name: /Juniper Coffee/ }).locator('img')).toBeVisible();
});

test('a manager voids a claim with a refund', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const resident = await community.createResident({ displayName: 'Lucía Ortega' });
  await adjustPoints(community, resident, 50);
  const { claimCode } = (await redeemReward(resident, await createReward(community))).body;
  await openPortal(page, community.manager, '/manage/perks?tab=claims&search=lucia');

  await clickButton(page, `Void ${claimCode}`);
  await clickButton(page, 'Void and refund');

  await expect(page.locator('tbody tr')).toHaveText([/Voided/]);
  expect(await getBalance(resident)).toBe(50);
});

test('a claim links to its resident and their unit', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  await adjustPoints(community, resident, 50);
  await redeemReward(resident, await createReward(community));

  await openPortal(page, community.manager, '/manage/perks?tab=claims');

  const links = page.getByRole('table', { name: 'Claims' }).getByRole('link');
  await expect(links.first()).toHaveAttribute(
    'href',
    `/manage/people?person=${resident.membershipId}`,
  );
  await expect(links.last()).toHaveAttribute('href', `/manage/units?unit=${resident.unit.id}`);
});

test('a manager adds points to a balance', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createResident({ displayName: 'Sam Ito' });
  await openPortal(page, community.manager, '/manage/perks?tab=points');

  await clickButton(page, 'Adjust the points of Sam Ito');
  await page.getByLabel('Number of points').fill('1,200');
  await page.getByLabel('Note', { exact: true }).fill('Garden day');
  await clickButton(page, 'Save');

  await expect(page.locator('tbody tr')).toHaveText([/1,200 points/]);
});

test('a link opens the form of a coupon that the table does not list', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  const coupon = await createCoupon(community);

  await openPortal(page, community.manager, `/manage/perks?search=bakery&coupon=${coupon.id}`);

  await expect(page.getByLabel('Business')).toHaveValue('Juniper Coffee');
});

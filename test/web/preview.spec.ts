import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a resident signs in to the preview and opens a door', async ({ backend, openPhone }) => {
  const community = await backend.createCommunity();
  const door = await community.createOnlineDoor({ name: 'Main entrance' });
  const phone = await openPhone(await community.createResident());

  await phone.getByRole('button', { name: 'Main entrance, Tap to unlock' }).click();

  await expect(phone.getByRole('button', { name: 'Main entrance, Open' })).toBeVisible();
  expect(await door.getPulseCount()).toBe(1);
});

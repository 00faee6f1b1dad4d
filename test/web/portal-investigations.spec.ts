import { issueKey } from '@foyer/api/test/key-factories';
import { moveOut } from '@foyer/api/test/resident-factories';
import { createPairedKiosk, enterPin } from '@foyer/api/test/test-kiosks';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

test.describe('a former resident’s page', () => {
  test.beforeEach(async ({ page, backend }) => {
    const community = await backend.createCommunity();
    const door = await community.createOnlineDoor();
    const kiosk = await createPairedKiosk(community.manager, door);
    const resident = await community.createResident();
    await enterPin(kiosk, (await issueKey(resident, [door])).pin).expect(204);
    await moveOut(community, resident);
    await openPortal(page, community.manager, '/manage/people');
    await page.getByRole('link', { name: 'Ana Silva' }).click();
    await page.getByRole('row', { name: /Jordan Lee/ }).waitFor();
  });

  test('leads to the photo of their guest', async ({ page }) => {
    await pressButton(page, 'Photo');

    await expect(page.getByRole('dialog')).toContainText('Opened with the PIN of Jordan Lee');
  });

  test('has no axe violation', async ({ page }) => {
    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('a wrong-PIN alert opens the photos of its kiosk', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await createPairedKiosk(community.manager, await community.createDoor());
  const kiosk = await createPairedKiosk(community.manager, await community.createDoor(), 'Garage');
  for (let index = 0; index < 5; index++) await enterPin(kiosk, '00000000').expect(403);
  await openPortal(page, community.manager);

  await page.getByRole('link', { name: 'Wrong PINs at Garage' }).click();

  await expect(page.getByRole('button', { name: 'Keypad · Wrong PIN' })).toHaveCount(5);
  await expect(page.getByRole('row', { name: /Morgan Reyes Garage/ })).toHaveCount(1);
});

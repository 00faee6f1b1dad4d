import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

async function openDoorPanel(page, backend, input) {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Lobby', ...input });
  await openPortal(page, community.manager, '/manage/doors');
  await clickButton(page, 'Lobby');
  const panel = page.getByRole('dialog', { name: 'Lobby', exact: true });
  await expect(panel).toBeFocused();
  return panel;
}

test.describe('the warning about hours for the only entrance', () => {
  async function enterHours(page, backend) {
    const panel = await openDoorPanel(page, backend);
    await clickButton(page, 'Edit hours');
    await clickButton(page, 'Add period');
    await page.getByLabel('Until').fill('20:00');
    await page.getByText('residents may have no way in').waitFor();
    return panel;
  }

  test('lets the hours be saved', async ({ page, backend }) => {
    const panel = await enterHours(page, backend);

    await clickButton(page, 'Save anyway');

    await expect(panel).toContainText('Daily, 6:00 AM – 8:00 PM');
  });

  test('has no axe violation', async ({ page, backend }) => {
    await enterHours(page, backend);

    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('a door can be held open once its lock is rated for it', async ({ page, backend }) => {
  const panel = await openDoorPanel(page, backend);
  await clickButton(page, 'Edit lock');
  await page.getByRole('switch', { name: 'Rated for continuous duty' }).click();
  await clickButton(page, 'Save');

  await clickButton(panel, 'Hold open');
  await clickButton(page.getByRole('dialog', { name: 'Hold Lobby open' }), 'Hold open');

  await expect(panel).toContainText('Held open until');
});

test('a lockdown names the door that has not received it', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createOnlineDoor({ name: 'Lobby' });
  await (await community.createOnlineDoor({ name: 'Garage' })).stopController();
  await openPortal(page, community.manager, '/manage/doors');

  await clickButton(page, 'Lock down all');
  await clickButton(page, 'Lock down now');

  await expect(page.getByText('The lockdown has not reached Garage')).toBeVisible();
});

test('a second door with the same name gets a warning', async ({ page, backend }) => {
  await openDoorPanel(page, backend);
  await page.keyboard.press('Escape');
  await clickButton(page, 'Add door');

  await page.getByLabel('Name').fill('lobby ');

  await expect(page.getByText('Another door has this name')).toBeVisible();
});

test('people who are added to a group are shown to have its door', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Garage', audience: 'managers' });
  await community.createResident();
  await openPortal(page, community.manager, '/manage/access-groups');
  await clickButton(page, 'Add group');
  await page.getByLabel('Garage').check();
  await page.getByLabel('Name').pressSequentially('Parking\n');

  await clickButton(page, 'Add people');
  await page.getByLabel('Select all shown').check();
  await clickButton(page, 'Add selected (2)');
  await page.getByRole('button', { name: 'Remove Ana Silva' }).waitFor();
  await page.keyboard.press('Escape');
  await clickButton(page.getByRole('main'), 'Ana Silva');

  await expect(page.getByRole('list', { name: 'Doors' })).toHaveText('GarageIn the group Parking');
});

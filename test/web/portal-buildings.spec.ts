import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

async function openUnitsPage(page, backend) {
  const community = await backend.createCommunity();
  await community.createUnit({ building: 'North', label: '101' });
  await community.createDoor({ name: 'Lobby', building: 'North' });
  await openPortal(page, community.manager, '/manage/units');
  return community;
}

async function listBuildings({ manager, path }) {
  return (await manager.get(`${path}/buildings`)).body.buildings;
}

test('a renamed building shows its new name on units and doors', async ({ page, backend }) => {
  await openUnitsPage(page, backend);

  await clickButton(page, 'Buildings');
  await clickButton(page, 'Rename North');
  await page.getByLabel('Name', { exact: true }).fill('North Bldg');
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Rename North Bldg' }).waitFor();
  await clickButton(page.getByRole('dialog', { name: 'Buildings' }), 'Close');

  await expect(page.getByRole('row', { name: 'North Bldg 101' })).toBeVisible();
  await page.getByRole('link', { name: 'Doors and kiosks' }).click();
  await expect(page.getByRole('row', { name: 'Lobby' })).toContainText('Residents of North Bldg');
});

test.describe('a building that is added in a unit’s form', () => {
  async function startAddingBuilding(page, backend) {
    const community = await openUnitsPage(page, backend);
    await clickButton(page, 'North 101');
    await clickButton(page, 'Edit unit');
    await page.getByLabel('Building', { exact: true }).selectOption('Add a building…');
    return { community, nameField: page.getByLabel('New building’s name') };
  }

  test('receives the unit', async ({ page, backend }) => {
    const { community, nameField } = await startAddingBuilding(page, backend);

    await nameField.fill('South');
    await clickButton(page, 'Save');

    await expect(page.getByRole('dialog', { name: 'South 101' })).toBeVisible();
    expect(await listBuildings(community)).toMatchObject([
      { name: 'North', unitCount: 0 },
      { name: 'South', unitCount: 1 },
    ]);
  });

  test('has an accessible error without a name', async ({ page, backend }) => {
    const { nameField } = await startAddingBuilding(page, backend);

    await clickButton(page, 'Save');

    await expect(nameField).toHaveAccessibleDescription(/Enter the building’s name/);
    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('saving a unit keeps a rename that happened while its form was open', async ({
  page,
  backend,
}) => {
  const community = await openUnitsPage(page, backend);
  await clickButton(page, 'North 101');
  await clickButton(page, 'Edit unit');
  const [{ id }] = await listBuildings(community);
  await community.manager.patch(`${community.path}/buildings/${id}`, { name: 'Harbor' });

  await page.getByLabel('Unit number').fill('102');
  await clickButton(page, 'Save');

  await expect(page.getByRole('dialog', { name: 'Harbor 102' })).toBeVisible();
});

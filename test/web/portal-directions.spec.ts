import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { interceptMapbox, MAPBOX_TOKEN } from './support/mapbox';
import { openPortal } from './support/portal';

const GATE = { lat: 37.81, lng: -122.26 };
const LOBBY = { lat: 37.8105, lng: -122.2595 };

async function createSite(backend, building = 'North') {
  const community = await backend.createCommunity(GATE);
  const resident = await community.createResident({
    unit: await community.createUnit({ building }),
  });
  const door = await community.createDoor({ name: 'Gate' });
  const { manager, path } = community;
  return {
    manager,
    setEntrance: () => manager.put(`${path}/doors/${door.id}/entrance`, GATE).expect(200),
    setRoute: () =>
      manager.put(`${path}/building-routes`, { building, points: [GATE, LOBBY] }).expect(200),
    getDirections: async () => (await resident.get(`${path}/directions`)).body,
  };
}

function openDirections(page, site) {
  return openPortal(page, site.manager, '/manage/directions');
}

async function openDirectionsWithMap(page, site) {
  await interceptMapbox(page);
  await page.route('**/api/v1/communities/*/map', async (route) => {
    const map = await (await route.fetch()).json();
    await route.fulfill({ json: { ...map, mapboxToken: MAPBOX_TOKEN } });
  });
  await openDirections(page, site);
}

function getMapCanvas(page) {
  return page.getByRole('region', { name: 'Map' });
}

async function submitDialog(page, buttonName) {
  await pressButton(page, buttonName);
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
}

test('saves an entrance from pasted degrees, minutes and seconds', async ({ page, backend }) => {
  const site = await createSite(backend);
  await openDirections(page, site);

  await pressButton(page, 'Set location of Gate');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('37°48\'36.0"N 122°15\'36.0"W');
  await submitDialog(page, 'Save location');

  await expect(page.getByRole('cell', { name: '37.810000, -122.260000' })).toBeVisible();
});

test('gives residents a route that was built from a door and typed points', async ({
  page,
  backend,
}) => {
  const site = await createSite(backend);
  await site.setEntrance();
  await openDirections(page, site);

  await pressButton(page, 'Add route to North');
  await pressButton(page, 'Gate');
  await page.getByLabel('Points').press('Control+End');
  await page.keyboard.type('\n37.8105, -122.2595');
  await submitDialog(page, 'Save route');

  expect((await site.getDirections()).route).toEqual([GATE, LOBBY]);
});

test('saves a route for units without a building name', async ({ page, backend }) => {
  const site = await createSite(backend, '');
  await openDirections(page, site);

  await pressButton(page, 'Add route to All units');
  await page.getByLabel('Points').fill('37.81, -122.26\n37.8105, -122.2595');
  await submitDialog(page, 'Save route');

  expect((await site.getDirections()).route).toEqual([GATE, LOBBY]);
});

test('names the line whose longitude lacks its minus sign', async ({ page, backend }) => {
  await openDirections(page, await createSite(backend));

  await pressButton(page, 'Add route to North');
  await page.getByLabel('Points').fill('37.81, -122.26\n37.8105, 122.2595');
  await pressButton(page, 'Save route');

  await expect(page.getByLabel('Points')).toHaveAccessibleDescription(/^Line 2: .* minus signs/);
});

test('removes a route after confirmation', async ({ page, backend }) => {
  const site = await createSite(backend);
  await site.setRoute();
  await openDirections(page, site);

  await pressButton(page, 'Remove the route to North');
  await submitDialog(page, 'Remove');

  expect((await site.getDirections()).route).toEqual([]);
});

test('removes an entrance after confirmation', async ({ page, backend }) => {
  const site = await createSite(backend);
  await site.setEntrance();
  await openDirections(page, site);

  await pressButton(page, 'Remove the location of Gate');
  await submitDialog(page, 'Remove');

  expect((await site.getDirections()).entrance).toBeNull();
});

test('draws a route from west to east by clicking the map', async ({ page, backend }) => {
  const site = await createSite(backend);
  await openDirectionsWithMap(page, site);
  await pressButton(page, 'Add route to North');

  await getMapCanvas(page).click({ position: { x: 50, y: 100 } });
  await getMapCanvas(page).click({ position: { x: 450, y: 100 } });
  await submitDialog(page, 'Save route');

  const { route } = await site.getDirections();
  expect(route.map(({ lng }) => Math.sign(lng - GATE.lng))).toEqual([-1, 1]);
});

test('removes the last point of a route', async ({ page, backend }) => {
  const site = await createSite(backend);
  await site.setRoute();
  await openDirections(page, site);
  await pressButton(page, 'Edit route to North');

  await pressButton(page, 'Remove last point');

  await expect(page.getByLabel('Points')).toHaveValue('37.810000, -122.260000');
});

test('picks a point to the south with the keyboard alone', async ({ page, backend }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openDirectionsWithMap(page, await createSite(backend));
  await pressButton(page, 'Set location of Gate');
  await getMapCanvas(page).waitFor();

  await page.keyboard.press('Tab');
  await page.keyboard.press('ArrowDown');

  // Mapbox GL applies the key at its next animation frame.
  await expect(async () => {
    await pressButton(page, 'Use map center');
    expect(await page.getByRole('textbox').inputValue()).toMatch(/^37\.809\d+, -122\.260000$/);
  }).toPass();
});

for (const [buttonName, colorScheme] of [
  ['Edit location of Gate', 'light'],
  ['Edit route to North', 'dark'],
]) {
  test(`"${buttonName}" has no axe violation in ${colorScheme} mode`, async ({ page, backend }) => {
    const site = await createSite(backend);
    await Promise.all([site.setEntrance(), site.setRoute()]);
    await page.emulateMedia({ colorScheme });
    await openDirectionsWithMap(page, site);

    await pressButton(page, buttonName);
    await page.getByLabel('Map marker').waitFor();

    expect(await findAxeViolations(page)).toEqual([]);
  });
}

import { expect } from '@playwright/test';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { createKeyWithDirections } from './support/key-fixtures';
import { interceptMapbox, MAPBOX_TOKEN } from './support/mapbox';

function getDiagram(page) {
  return page.getByRole('img', { name: 'Diagram of the entrance and route' });
}

function expandDirections(page) {
  return clickButton(page, 'Directions to unit');
}

/** Opens a key page that has a Mapbox token. Requests to Mapbox are answered locally. */
async function openKeyWithMap(page, backend, tileStatus = 200, overrides = {}) {
  const { key } = await createKeyWithDirections(backend);
  const json = { ...(await key.holder.get('/key')).body, mapboxToken: MAPBOX_TOKEN, ...overrides };
  await page.route('**/api/v1/key', (route) => route.fulfill({ json }));
  const mapRequests = await interceptMapbox(page, tileStatus);
  await page.goto(key.url);
  return { key, mapRequests };
}

test('shows the diagram and the text without a Mapbox token', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);
  await page.goto(key.url);

  await expandDirections(page);

  await expect(getDiagram(page)).toBeVisible();
  await expect(page.getByRole('definition')).toHaveText(['North', '4', '4B']);
  await expect(page.locator('ol > li')).toHaveText(['1Take the elevator', '2Turn left']);
});

test('replaces the diagram with a map and its pin once the tiles load', async ({
  page,
  backend,
}) => {
  await openKeyWithMap(page, backend);

  await expandDirections(page);

  await expect(page.getByLabel('Map marker')).toBeVisible();
  await expect(getDiagram(page)).toBeHidden();
});

test('keeps the diagram and the text when the tiles fail', async ({ page, backend }) => {
  await openKeyWithMap(page, backend, 500);
  const pendingWarning = page.waitForEvent('console', (message) =>
    message.text().startsWith('Mapbox GL failed to load'),
  );

  await expandDirections(page);
  await pendingWarning;

  await expect(getDiagram(page)).toBeVisible();
  await expect(page.getByText('Take the elevator')).toBeVisible();
});

test('sends the key’s token in no style, tile or telemetry request', async ({ page, backend }) => {
  const { key, mapRequests } = await openKeyWithMap(page, backend);

  await expandDirections(page);
  await page.getByLabel('Map marker').waitFor();

  for (const expectedText of ['/styles/', '.pbf', 'map.load']) {
    await expect.poll(() => JSON.stringify(mapRequests)).toContain(expectedText);
  }
  expect(JSON.stringify(mapRequests)).not.toContain(key.holder.token);
});

test('after an entry, downloads the street map only on request', async ({ page, backend }) => {
  const entry = { doorName: 'Gate', at: new Date().toISOString() };
  const { mapRequests } = await openKeyWithMap(page, backend, 200, { entry });
  await getDiagram(page).waitFor();
  await page.waitForLoadState('networkidle');
  expect(mapRequests).toEqual([]);

  await clickButton(page, 'Show the street map');

  await expect.poll(() => mapRequests.length).toBeGreaterThan(0);
});

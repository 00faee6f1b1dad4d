import { expect } from '@playwright/test';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { getHeading, getStartHeading, openKiosk } from './support/kiosk';
import { shortenIntervals } from './support/timers';

const NEW_ETAG = '"new-build"';
const UPDATE_CHECK_INTERVAL_MS = 60_000;
const RECOVERY_INTERVAL_MS = 15_000;

test.beforeEach(({ page }) =>
  shortenIntervals(page, [UPDATE_CHECK_INTERVAL_MS, RECOVERY_INTERVAL_MS]),
);

async function waitForVersionChecks(page, checkCount) {
  for (let index = 0; index < checkCount; index++) {
    await page.waitForResponse((response) => response.request().method() === 'HEAD');
  }
}

/** The first check is not intercepted, because the kiosk learns its own version from it. */
async function interceptVersionChecks(page, handleCheck) {
  await waitForVersionChecks(page, 1);
  await page.route('/kiosk', (route, request) =>
    request.method() === 'HEAD' ? handleCheck(route) : route.continue(),
  );
}

function getNavigationType(page) {
  return page.evaluate(() => performance.getEntriesByType('navigation')[0].type);
}

test('is out of service during an outage, and recovers by itself', async ({ backend, page }) => {
  await openKiosk(backend, page);

  await backend.stopApi();
  await getHeading(page, 'Out of service').waitFor();
  await backend.startApi();

  await expect(getStartHeading(page)).toBeVisible();
});

test('reloads after a new build is deployed', async ({ backend, page }) => {
  await openKiosk(backend, page);
  const pendingLoad = page.waitForEvent('load');

  await interceptVersionChecks(page, (route) => route.fulfill({ headers: { ETag: NEW_ETAG } }));
  await pendingLoad;

  expect(await getNavigationType(page)).toBe('reload');
});

test('does not reload for a new build once a visitor has started a search', async ({
  backend,
  page,
}) => {
  await openKiosk(backend, page);
  const pendingResponse = page.waitForResponse((response) => response.headers().etag === NEW_ETAG);

  let pendingSearch: Promise<void> | undefined;
  await interceptVersionChecks(page, async (route) => {
    pendingSearch ??= page.getByLabel('Who are you visiting?').fill('20');
    await pendingSearch;
    await route.fulfill({ headers: { ETag: NEW_ETAG } });
  });
  await pendingResponse;
  await clickButton(page, '4');

  await expect(page.getByLabel('Who are you visiting?')).toHaveValue('204');
});

test('does not reload while the web server is down', async ({ backend, page }) => {
  await openKiosk(backend, page);

  await interceptVersionChecks(page, (route) => route.fulfill({ status: 502 }));
  await waitForVersionChecks(page, 3);

  expect(await getNavigationType(page)).toBe('navigate');
});

test('reloads by itself after a rendering error', async ({ backend, page }) => {
  await openKiosk(backend, page);
  await page.route('**/kiosk/directory', (route) => route.fulfill({ json: { units: [null] } }), {
    times: 1,
  });
  const pendingLoad = page.waitForEvent('load');

  await clickButton(page, '2');
  await pendingLoad;

  await expect(getStartHeading(page)).toBeVisible();
});

test('reopens a camera that has stopped', async ({ backend, page }) => {
  await openKiosk(backend, page);
  const preview = page.getByLabel('Your camera picture');
  await expect(preview).toHaveJSProperty('paused', false);

  await preview.evaluate((video) => video.srcObject.getVideoTracks()[0].stop());

  await expect
    .poll(() => preview.evaluate((video) => video.srcObject?.getVideoTracks()[0].readyState))
    .toBe('live');
});

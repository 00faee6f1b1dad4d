import { LOCALES } from '@foyer/contracts/locales';
import { expect } from '@playwright/test';
import { MAX_KEY_PAGE_SCRIPT_KILOBYTES, measureKeyPageLoad } from '../support/key-page-load';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { createKeyWithDirections } from './support/key-fixtures';
import { getOpenButton, INVALID_TEXT, PHONE_VIEWPORT } from './support/key-page';
import { findHorizontalOverflow } from './support/overflow';

const TODAY = '2030-06-03T18:00:00-07:00';
const TOMORROW_WINDOW = {
  startsAt: '2030-06-04T10:00:00-07:00',
  endsAt: '2030-06-04T12:00:00-07:00',
};

test.use({ viewport: PHONE_VIEWPORT });

/** Runs in the page. Playwright's own clock breaks subclasses of Date, such as UTCDateMini. */
function setDeviceTime(timeMs) {
  globalThis.Date = new Proxy(Date, {
    construct: (target, dateArguments, newTarget) =>
      Reflect.construct(target, dateArguments.length > 0 ? dateArguments : [timeMs], newTarget),
  });
  Date.now = () => timeMs;
}

test('acceptance 2: a key for tomorrow shows its start time and no Open button', async ({
  page,
  backend,
}) => {
  await backend.setTime(TODAY);
  const { key } = await createKeyWithDirections(backend, TOMORROW_WINDOW);

  await page.goto(key.url);

  await expect(page.getByText('Scheduled')).toBeVisible();
  await expect(page.getByText('Tomorrow at 10:00 AM')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('acceptance 4: the next open after a revocation is denied as revoked', async ({
  page,
  backend,
}) => {
  const { key, resident, community } = await createKeyWithDirections(backend);
  await page.route('**/unlock', async (route) => {
    await resident.post(`${key.path}/revoke`).expect(200);
    await route.continue();
  });
  await page.goto(key.url);
  const pendingResponse = page.waitForResponse('**/unlock');

  await getOpenButton(page).click();

  expect(await (await pendingResponse).json()).toEqual({ code: 'revoked', reason: INVALID_TEXT });
  await expect(page.getByRole('heading', { name: INVALID_TEXT })).toBeVisible();
  const accessLog = await community.manager.get(`${community.path}/access-events`);
  expect(accessLog.body.items).toMatchObject([{ result: 'denied', reason: 'revoked' }]);
});

test.describe('on a phone with another time zone and a wrong clock', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });
  test.beforeEach(({ page }) => page.addInitScript(setDeviceTime, Date.UTC(2041, 0)));

  test('shows the window in the community’s time', async ({ page, backend }) => {
    await backend.setTime(TODAY);
    const { key } = await createKeyWithDirections(backend, TOMORROW_WINDOW);

    await page.goto(key.url);

    await expect(
      page.getByText('Tomorrow, 10:00 AM – 12:00 PM (building’s local time)'),
    ).toBeVisible();
  });

  test('opens the door with one tap', async ({ page, backend }) => {
    const { key } = await createKeyWithDirections(backend);
    await page.goto(key.url);

    await getOpenButton(page).click();

    await expect(page.getByText('Gate is open')).toBeVisible();
  });

  test('shows the Open button by itself at startsAt', async ({ page, backend }) => {
    await backend.setTime(TODAY);
    const { key } = await createKeyWithDirections(backend, TOMORROW_WINDOW);
    const { body } = await key.holder.get('/key');
    const json = { ...body, serverTime: '2030-06-04T09:59:58-07:00' };
    await page.route('**/api/v1/key', (route) => route.fulfill({ json }), { times: 1 });
    await backend.setTime(TOMORROW_WINDOW.startsAt);

    await page.goto(key.url);
    await page.getByText('Shared by Ana Silva').waitFor();

    // The timeout is below the polling interval, so that polling cannot satisfy the assertion.
    await expect(getOpenButton(page)).toBeVisible({ timeout: 12_000 });
  });
});

test('opens a door although no script loads after the key', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);
  await page.route('**/api/v1/key', async (route) => {
    await page.route('**/*.js*', (scriptRoute) => scriptRoute.abort());
    await route.continue();
  });
  await page.goto(key.url);
  await page.getByText('The times and directions didn’t load').waitFor();

  await getOpenButton(page).click();

  await expect(page.getByText('Gate is open')).toBeVisible();
});

test('links the address to a maps app', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);

  await page.goto(key.url);

  await expect(page.getByRole('link', { name: '100 Maple Street' })).toHaveAttribute(
    'href',
    /maps.+=100%20Maple%20Street/,
  );
});

test('shows nothing about the resident or unit for an expired key', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);
  await backend.setTime(key.endsAt);

  await page.goto(key.url);

  await expect(page.getByText(INVALID_TEXT)).toBeVisible();
  await expect(page.getByRole('main')).not.toContainText(/Ana|4B|Maple/);
});

test('loads by itself after a failed request', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);
  await page.route('**/api/v1/key', (route) => route.abort());
  await page.goto(key.url);
  await page.getByText('Your key didn’t load').waitFor();

  await page.unrouteAll();

  await expect(getOpenButton(page)).toBeVisible();
});

test('accepts a link with trailing punctuation', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);

  await page.goto(`${key.url}).`);

  await expect(getOpenButton(page)).toBeVisible();
});

test('explains a truncated link', async ({ page }) => {
  await page.goto(`/key#${'a'.repeat(42)}`);

  await expect(page.getByText('This link is incomplete')).toBeVisible();
});

test('replaces the key when another link opens in the same tab', async ({ page, backend }) => {
  const { key } = await createKeyWithDirections(backend);
  await page.goto(key.url);
  await getOpenButton(page).waitFor();

  await page.goto(`/key#${'a'.repeat(43)}`);

  await expect(page.getByText(INVALID_TEXT)).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has no axe violation in ${colorScheme} mode`, async ({ page, backend }) => {
    const { key } = await createKeyWithDirections(backend);
    await page.emulateMedia({ colorScheme });

    await page.goto(key.url);
    await clickButton(page, 'Directions to unit');

    expect(await findAxeViolations(page)).toEqual([]);
  });
}

test('fits its window at 200% text size', async ({ page, context, backend }) => {
  const { key } = await createKeyWithDirections(backend);
  await page.goto(key.url);
  await clickButton(page, 'Directions to unit');

  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });

  await expect(page.locator('html')).toHaveCSS('font-size', '32px');
  expect(await findHorizontalOverflow(page)).toEqual([]);
});

for (const locale of LOCALES) {
  test.describe(`in ${locale}`, () => {
    test.use({ locale });

    test('stays within its JavaScript budget', async ({ page, backend }) => {
      const { key } = await createKeyWithDirections(backend);

      const { scriptKilobytes } = await measureKeyPageLoad(page, key.url);

      expect(scriptKilobytes).toBeGreaterThan(0);
      expect(scriptKilobytes).toBeLessThanOrEqual(MAX_KEY_PAGE_SCRIPT_KILOBYTES);
    });
  });
}

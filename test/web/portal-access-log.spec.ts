import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

const GUEST_CELL_TEXT = 'Jordan LeeGuest of Ana Silva';

// The community is in America/Los_Angeles.
test.use({ timezoneId: 'Asia/Tokyo' });

/** Jordan opened the gate with a key just now. Marco was denied on 1 March 2021 at 9:30 AM. */
test.beforeEach(async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const gate = await community.createOnlineDoor({ name: 'Gate' });
  const office = await community.createDoor({ name: 'Office', audience: 'managers' });
  const ana = await community.createResident({ unit: await community.createUnit({ label: '4B' }) });
  const marco = await community.createResident({
    displayName: 'Marco Díaz',
    unit: await community.createUnit({ label: '007' }),
  });
  await unlockWithKey(await issueKey(ana, [gate]), gate).expect(200);
  await marco.post(`${community.path}/doors/${office.id}/unlock`, { requestId: randomUUID() });
  await backend.runQuery('update access_events set at = $1 where door_id = $2', [
    '2021-03-01T17:30:00Z',
    office.id,
  ]);
  await openPortal(page, community.manager, '/manage/access-log');
});

function getPersonCells(page) {
  return page.locator('tbody td:nth-child(2)');
}

function getSelect(page, name) {
  return page.getByRole('combobox', { name, exact: true });
}

test('describes a denial in words', async ({ page }) => {
  await expect(page.getByRole('row', { name: /Marco/ }).getByRole('cell')).toHaveText([
    'Mar 1, 2021 at 9:30 AM',
    'Marco Díaz',
    'North 007',
    'Office',
    'App',
    'DeniedNo access to this door',
    '',
  ]);
});

for (const [name, label, expectedPerson] of [
  ['Door', 'Gate', GUEST_CELL_TEXT],
  ['Unit', 'North 007', 'Marco Díaz'],
  ['Method', 'Shared key', GUEST_CELL_TEXT],
  ['Result', 'Denied', 'Marco Díaz'],
  ['What the door did', 'Opened', GUEST_CELL_TEXT],
]) {
  test(`filters by ${name} with the keyboard`, async ({ page }) => {
    await expect(getSelect(page, name)).toContainText(label);

    await getSelect(page, name).pressSequentially(label);

    await expect(getPersonCells(page)).toHaveText([expectedPerson]);
  });
}

test('reads a date without a time as that day in the community', async ({ page }) => {
  await page.getByLabel('From date').pressSequentially('03012021');
  await page.getByLabel('Until date').fill('2021-03-01');

  await expect(getPersonCells(page)).toHaveText(['Marco Díaz']);
});

test('explains a range that ends before it starts', async ({ page }) => {
  await page.getByLabel('From date').fill('2021-03-02');
  await page.getByLabel('Until date').fill('2021-03-01');

  await expect(page.getByLabel('Until date')).toHaveAccessibleDescription(
    'The end must be after the start',
  );
});

test('reports a partly typed date', async ({ page }) => {
  await page.getByLabel('From date').pressSequentially('0301');
  await page.getByLabel('Until date').focus();

  await expect(page.getByLabel('From date')).toHaveAccessibleDescription(
    'Complete or clear this field',
  );
});

test('replaces a typed range with a preset', async ({ page }) => {
  await page.getByLabel('From time').fill('09:00');

  await pressButton(page, 'Last night');

  await expect(page.getByLabel('From time')).toHaveValue('18:00');
});

test('keeps a search through a person’s page, Back and a reload', async ({ page }) => {
  await page.getByRole('searchbox').fill('diaz');
  await expect(getPersonCells(page)).toHaveText(['Marco Díaz']);
  await page.getByRole('link', { name: 'Marco Díaz' }).click();
  await page.getByRole('heading', { level: 1, name: 'Marco Díaz' }).waitFor();

  await page.goBack();
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('diaz');
  await expect(getPersonCells(page)).toHaveText(['Marco Díaz']);
});

test('shows a change without a reload', async ({ page, backend }) => {
  await getSelect(page, 'Door').selectOption('Gate');
  await expect(getPersonCells(page)).toHaveCount(1);

  await backend.runQuery(
    "update access_events set relay_status = 'not_pulsed' where door_id = $1",
    [await getSelect(page, 'Door').inputValue()],
  );

  await expect(page.getByRole('row', { name: /Jordan/ })).toContainText('Not opened');
});

test('clears the filters', async ({ page }) => {
  await getSelect(page, 'Method').selectOption('Bluetooth');
  await page.getByText('No entries match').waitFor();

  await pressButton(page, 'Clear filters');

  await expect(getPersonCells(page)).toHaveText([GUEST_CELL_TEXT, 'Marco Díaz']);
  await expect(getSelect(page, 'Method')).toHaveValue('');
});

test('downloads the filtered log', async ({ page }) => {
  await getSelect(page, 'Result').selectOption('Denied');
  await expect(getPersonCells(page)).toHaveCount(1);
  const pendingDownload = page.waitForEvent('download');

  await pressButton(page, 'Export CSV');

  const csv = await readFile(await (await pendingDownload).path(), 'utf8');
  expect(csv.trimEnd().split('\r\n').slice(1)).toEqual([
    `"2021-03-01 09:30:00 -08:00","Office","Marco Díaz","North","'007","App","Denied","Not opened","No access to this door"`,
  ]);
});

test('says why an export failed', async ({ page }) => {
  await page.route('**/access-events/export*', (route) => route.abort());

  await pressButton(page, 'Export CSV');

  await expect(page.getByRole('main').getByRole('alert')).toHaveText(
    /The export failedCan’t reach Foyer/,
  );
});

test('has no axe violation with rows and a filter', async ({ page }) => {
  await page.getByLabel('From date').fill('2021-01-01');
  await expect(getPersonCells(page)).toHaveCount(2);

  expect(await findAxeViolations(page)).toEqual([]);
});

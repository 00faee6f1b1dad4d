import {
  importRoster,
  listOccupants,
  listUnitNames,
  previewRoster,
} from '@foyer/api/test/roster-factories';
import { TestClient } from '@foyer/api/test/test-client';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { followSidebarLink, openPortal } from './support/portal';
import { uploadRoster } from './support/roster';

const HEADER_LINE = 'Building,Unit,Name,Email,Status';
const UNIT_NUMBERS = Array.from({ length: 250 }, (_, index) => index + 1);

function createLine(number, { unit = number, domain = 'example.com', status = 'Current' } = {}) {
  return `Elm,${unit},Tenant ${number},tenant${number}@${domain},${status}`;
}

/** Ten move-outs, half of them by absence; ten move-ins; two transfers; five new addresses. */
function createNextMonthLines(number) {
  const moveInLine = createLine(number + 250, { unit: number });
  if (number <= 5) return [createLine(number, { status: 'Past' }), moveInLine];
  if (number <= 10) return [moveInLine];
  if (number <= 12) return [createLine(number, { unit: number === 11 ? 12 : 11 })];
  return [createLine(number, { domain: number <= 17 ? 'example.org' : 'example.com' })];
}

test('next month’s roster is applied from one screen', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await importRoster(community, [HEADER_LINE, ...UNIT_NUMBERS.map((number) => createLine(number))]);
  const lines = [HEADER_LINE, ...UNIT_NUMBERS.flatMap(createNextMonthLines)];
  await openPortal(page, community.manager, '/manage/import');

  await uploadRoster(page, lines);
  await page.getByRole('region', { name: 'Missing from the file' }).getByLabel('Tick all').check();
  await clickButton(page, 'Import and apply 17 changes');

  await expect(page.getByText('Added 10 residents. Applied 17 changes.')).toBeVisible();
  expect((await previewRoster(community, lines)).body.changes).toEqual([]);
});

test('the review of every kind of change has no axe violation', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const unitNumbers = [1, 6, 7, 11, 12, 13, 18];
  await importRoster(community, [HEADER_LINE, ...unitNumbers.map((number) => createLine(number))]);
  await openPortal(page, community.manager, '/manage/import');

  await uploadRoster(page, [HEADER_LINE, ...unitNumbers.flatMap(createNextMonthLines)]);
  await page.getByRole('region', { name: 'Missing from the file' }).waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('an outdated preview is replaced, and keeps the other ticks', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await importRoster(community, [HEADER_LINE, createLine(1), createLine(2)]);
  const lines = [HEADER_LINE, createLine(1, { status: 'Past' })];
  await openPortal(page, community.manager, '/manage/import');
  await uploadRoster(page, lines);
  await page.getByLabel('Tenant 2').check();
  const [{ id }] = (await previewRoster(community, lines)).body.changes;
  await importRoster(community, lines, { acceptedChangeIds: [id] });

  await clickButton(page, 'Apply 2 changes');

  await expect(page.getByText('Some ticked changes no longer apply')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply 1 change' })).toBeEnabled();
});

test('the review asks about a renamed building', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await importRoster(community, [HEADER_LINE, 'Elm,1,Ada Obi']);
  await openPortal(page, community.manager, '/manage/import');
  await uploadRoster(page, [HEADER_LINE, 'Elm House,1,Ada Obi']);

  await page.getByLabel('Is Elm House already in Foyer?').selectOption('Yes, name it Elm House');
  await clickButton(page, 'Import');

  await expect.poll(() => listUnitNames(community)).toEqual(['Elm House/1']);
});

test('an import is undone from the list of earlier ones', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await importRoster(community, [HEADER_LINE, createLine(1)]);
  await openPortal(page, community.manager, '/manage/import');

  await clickButton(page, 'Undo');
  await clickButton(page, 'Undo import');

  await expect(page.getByText('Removed 1 unit and 1 resident')).toBeVisible();
});

test('a unit without history is deleted from its panel', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await importRoster(community, [HEADER_LINE, createLine(1)]);
  await openPortal(page, community.manager, '/manage/units');

  await clickButton(page, 'Elm 1');
  await clickButton(page, 'Delete unit');
  await clickButton(page.getByRole('alertdialog'), 'Delete unit');

  await expect(page.getByText('Unit deleted')).toBeVisible();
  expect(await listUnitNames(community)).toEqual([]);
});

test('a key from the portal sends changes, which the manager applies', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  await importRoster(community, [HEADER_LINE, createLine(1)]);
  await openPortal(page, community.manager, '/manage/api-keys');
  await clickButton(page, 'Create key');
  await page.getByLabel('Name').fill('Leasing system');
  await clickButton(page.getByRole('dialog'), 'Create key');
  const token = await page.getByLabel('Key', { exact: true }).inputValue();
  await clickButton(page, 'Done');
  const apiKey = new TestClient(new URL(page.url()).origin, token);
  await importRoster(
    community,
    [HEADER_LINE, createLine(1, { status: 'Past' })],
    {},
    apiKey,
  ).expect(201);

  await followSidebarLink(page, 'Overview');
  await page.getByRole('link', { name: '1 roster change to review' }).click();
  await clickButton(page, 'Apply 1 change');

  await expect.poll(() => listOccupants(community)).toEqual([]);
});

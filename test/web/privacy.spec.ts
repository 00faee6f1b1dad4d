import { json } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton, confirmAction } from './support/buttons';
import { test } from './support/fixtures';
import { createKeyWithDirections } from './support/key-fixtures';
import { getHeading, getStartHeading, openKiosk } from './support/kiosk';
import { openPortal, signInToPortal } from './support/portal';

async function createFormerResident(backend) {
  const community = await backend.createCommunity();
  const resident = await community.createResident({ displayName: 'Ruth Adler' });
  await community.manager.delete(`${community.path}/memberships/${resident.membershipId}`);
  return { community, resident };
}

test('the key page links to a privacy page with the community’s settings', async ({
  page,
  backend,
}) => {
  const { community, key } = await createKeyWithDirections(backend);
  await community.manager.patch(community.path, { accessLogRetentionDays: 30 });
  await page.goto(key.url);

  const [privacyPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy' }).click(),
  ]);

  await expect(getHeading(privacyPage, 'Privacy at Maple Court')).toBeVisible();
  await expect(privacyPage.getByText('After 30 days, entries and visits lose')).toBeVisible();
});

test('a community’s privacy page has no axe violation', async ({ page, backend }) => {
  const community = await backend.createCommunity();

  await page.goto(`/privacy#${community.id}`);
  await getHeading(page, 'Privacy at Maple Court').waitFor();

  expect(await findAxeViolations(page)).toEqual([]);
});

test('the kiosk shows the privacy page without navigating', async ({ page, backend }) => {
  await openKiosk(backend, page);

  await clickButton(page, 'Privacy');
  await expect(page.getByText('Kiosk photos are deleted after 90 days.')).toBeVisible();
  await clickButton(page, 'Done');

  await expect(getStartHeading(page)).toBeVisible();
});

test.describe('the retention period that Overview proposes to an upgraded community', () => {
  async function reviewPeriod(page, backend) {
    const { community } = await createFormerResident(backend);
    await backend.runQuery(
      'update communities set access_log_retention_days = null, is_retention_chosen = false where id = $1',
      [community.id],
    );
    await backend.runQuery(
      "update memberships set ended_at = ended_at - interval '1 year' where community_id = $1",
      [community.id],
    );
    await openPortal(page, community.manager);
    await clickButton(page, 'Choose a period');
    await clickButton(page, 'Review');
    return community;
  }

  test('counts what it erases', async ({ page, backend }) => {
    await reviewPeriod(page, backend);

    await expect(page.getByRole('listitem').filter({ hasText: 'Former residents' })).toContainText(
      '1',
    );
  });

  test('is no longer requested once it is saved', async ({ page, backend }) => {
    const community = await reviewPeriod(page, backend);

    await clickButton(page, 'Save and erase');

    await expect(page.getByText('Choose how long names stay in the log')).toBeHidden();
    expect((await community.manager.get(community.path)).body.accessLogRetentionDays).toBe(90);
  });
});

test('a manager holds a door’s records and downloads them', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createDoor({ name: 'Garage' });
  await openPortal(page, community.manager, '/manage/privacy');
  await clickButton(page, 'Hold records');
  await page.getByLabel('Door', { exact: true }).selectOption('Garage');
  await page.getByLabel('Reason').fill('Police report 27-114');
  await clickButton(page, 'Create hold');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Download' }).press('Enter'),
  ]);

  expect(download.suggestedFilename()).toMatch(/^incident-.+\.zip$/);
  expect(await download.failure()).toBeNull();
});

test('a hold from the access log takes the filter’s door and range', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const door = await community.createDoor();
  const logPath = `/manage/access-log?doorId=${door.id}&from=2026-03-02&to=2026-03-03`;
  await openPortal(page, community.manager, logPath);

  await clickButton(page, 'Hold records');

  const dialog = page.getByRole('dialog');
  await expect(dialog.getByLabel('Door', { exact: true })).toHaveValue(door.id);
  await expect(dialog.getByLabel('From', { exact: true })).toHaveValue('2026-03-02T00:00');
  await expect(dialog.getByLabel('Until', { exact: true })).toHaveValue('2026-03-04T00:00');
});

test.describe('on a former resident’s page, a manager', () => {
  test.beforeEach(async ({ page, backend }) => {
    const { community, resident } = await createFormerResident(backend);
    await openPortal(page, community.manager, `/manage/people?person=${resident.membershipId}`);
  });

  test('exports their data', async ({ page }) => {
    const pendingDownload = page.waitForEvent('download');

    await clickButton(page, 'Export data');

    expect(await json(await (await pendingDownload).createReadStream())).toMatchObject({
      memberships: [{ nameOnRecord: 'Ruth Adler' }],
    });
  });

  test('erases their data', async ({ page }) => {
    await confirmAction(page, 'Erase data');

    await expect(getHeading(page, 'Former member')).toBeVisible();
  });
});

test.describe('the account deletion page', () => {
  async function signInAsResident(page, backend) {
    const resident = await (await backend.createCommunity()).createResident();
    await page.goto('/delete-account');
    await signInToPortal(page, resident.email, () => backend.getSignInCode(resident.email));
    await page.getByText('Their description and photos stay until they are closed').waitFor();
    return resident;
  }

  test('deletes a resident’s account', async ({ page, backend }) => {
    const resident = await signInAsResident(page, backend);

    await clickButton(page, 'Delete my account');
    await clickButton(page.getByRole('alertdialog'), 'Delete');

    await expect(getHeading(page, 'Your account was deleted')).toBeVisible();
    expect((await resident.get('/users/me')).status).toBe(401);
  });

  test('has no axe violation', async ({ page, backend }) => {
    await signInAsResident(page, backend);

    expect(await findAxeViolations(page)).toEqual([]);
  });
});

test('a manager accepts the privacy page in the portal', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  await openPortal(page, manager);

  await clickButton(page, 'Read it');
  await clickButton(page, 'Accept');

  await expect(page.getByText('How your data is used')).toBeHidden();
  expect((await manager.get('/memberships')).body.items[0].privacyAcceptedAt).not.toBeNull();
});

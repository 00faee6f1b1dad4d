import { readFile } from 'node:fs/promises';
import {
  addAuthenticator,
  createTotpCode,
  requireAuthenticator,
} from '@foyer/api/test/authenticator-factories';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton, confirmAction } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal, signInToPortal } from './support/portal';

function getSidebarLinks(page) {
  return page.getByRole('navigation', { name: 'Portal' }).getByRole('link');
}

function changeRole({ manager, path }, { membershipId }, role) {
  return manager.patch(`${path}/memberships/${membershipId}`, { role }).expect(204);
}

test('a manager changes a colleague’s role', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createManager({ displayName: 'Sam Ito' });
  await openPortal(page, community.manager, '/manage/staff');
  await clickButton(page, 'Sam Ito');
  await clickButton(page, 'Change role');

  await page.getByLabel('Role', { exact: true }).selectOption('Technician');
  await clickButton(page, 'Change role');

  await expect(page.getByRole('definition').first()).toHaveText('Technician');
});

test('the open page lists a manager who joins', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openPortal(page, community.manager, '/manage/staff');
  await page.getByRole('row', { name: 'Morgan Reyes' }).waitFor();

  await community.createManager({ displayName: 'Sam Ito' });

  await expect(page.getByRole('row', { name: 'Sam Ito' })).toBeVisible();
});

test('the last manager cannot be removed', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createManager({ displayName: 'Sam Ito' });
  await openPortal(page, community.manager, '/manage/staff');
  await clickButton(page, 'Sam Ito');
  await confirmAction(page, 'Remove');

  await clickButton(page, 'Morgan Reyes');

  await expect(page.getByText('A community always keeps one manager')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove' })).toHaveCount(0);
});

test('a manager’s own panel does not offer Sign out devices', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createManager({ displayName: 'Sam Ito' });
  await openPortal(page, community.manager, '/manage/staff');

  await clickButton(page, 'Morgan Reyes');

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Edit',
    'Personal PIN',
    'Change role',
    'Remove',
    '',
  ]);
});

test('an open page closes when its user’s new role may not use it', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const colleague = await community.createManager();
  await openPortal(page, colleague, '/manage/access-log');

  await changeRole(community, colleague, 'concierge');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Units and residents');
  await expect(getSidebarLinks(page).filter({ hasText: 'Access log' })).toHaveCount(0);
});

test('a concierge looks up a resident, and can change nothing', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const unit = await community.createUnit({ label: '101' });
  const concierge = await community.createResident({ unit });
  await changeRole(community, concierge, 'concierge');
  await openPortal(page, concierge, '/manage/units');

  await clickButton(page, 'North 101');

  await expect(page.getByRole('dialog')).toContainText(concierge.email);
  await expect(page.getByRole('dialog').getByRole('button')).toHaveAccessibleName('Close');
});

test('the audit log exports what its filter shows', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await changeRole(community, await community.createResident(), 'technician');
  await community.manager.patch(community.path, { name: 'Oak Court' });
  await openPortal(page, community.manager, '/manage/audit-log');

  await page.getByLabel('Action').selectOption('Settings changed');
  await expect(page.locator('tbody tr')).toHaveText([/Name: Maple Court → Oak Court/]);
  const pendingDownload = page.waitForEvent('download');
  await clickButton(page, 'Export CSV');

  const lines = (await readFile(await (await pendingDownload).path(), 'utf8')).trim().split('\r\n');
  expect(lines.slice(1)).toEqual([expect.stringContaining('Settings changed')]);
});

test.describe('staff without a required authenticator', () => {
  test.beforeEach(async ({ page, backend }) => {
    const community = await backend.createCommunity();
    const colleague = await community.createManager();
    await requireAuthenticator(community);
    await openPortal(page, colleague);
  });

  test('have no pages', async ({ page }) => {
    await expect(getSidebarLinks(page)).toHaveCount(0);
  });

  test('get a setup dialog with no axe violation', async ({ page }) => {
    await clickButton(page, 'Set up');
    await page.locator('code').waitFor();

    await expect.poll(() => findAxeViolations(page)).toEqual([]);
  });

  test('regain their pages by setting one up', async ({ page }) => {
    await clickButton(page, 'Set up');
    const secret = await page.locator('code').innerText();

    await page.getByLabel('6-digit code').fill(createTotpCode(secret));
    await clickButton(page, 'Turn on');
    await expect(page.getByRole('dialog').getByRole('listitem')).toHaveCount(10);
    await clickButton(page, 'I saved them');

    await expect(getSidebarLinks(page).first()).toHaveText('Overview');
  });
});

test('signing in asks for an authenticator code', async ({ page, backend }) => {
  const { manager } = await backend.createCommunity();
  const { recoveryCodes } = await addAuthenticator(manager);
  await page.goto('/manage');
  await signInToPortal(page, manager.email, () => backend.getSignInCode(manager.email));

  await page.getByLabel('Authenticator code').fill(recoveryCodes[0]);
  await clickButton(page, 'Sign in');

  await expect(getSidebarLinks(page).first()).toHaveText('Overview');
});

import { issueKey, unlockWithKey } from '@foyer/api/test/key-factories';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { pressButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

const TWO_WEEKS_MS = 14 * 24 * 3_600_000;

async function openActiveKeys(page, backend, keyInput = {}) {
  const community = await backend.createCommunity();
  const door = await community.createDoor({ name: 'Gate' });
  const resident = await community.createResident({
    unit: await community.createUnit({ label: '4B' }),
  });
  const key = await issueKey(resident, [door], keyInput);
  await openPortal(page, community.manager, '/manage/keys');
  return { key, door };
}

async function openKeyPanel(page) {
  await pressButton(page, 'Jordan Lee');
  await page.getByRole('dialog').getByText('Gate').waitFor();
}

async function openConfirmation(page) {
  await openKeyPanel(page);
  await pressButton(page, 'Revoke key');
  await page.getByRole('alertdialog').waitFor();
}

test('lists a key with its issuer, unit, limits and state', async ({ page, backend }) => {
  await openActiveKeys(page, backend, { singleUse: true });

  await expect(page.locator('tbody').getByRole('cell')).toHaveText([
    'Jordan Lee',
    'Ana Silva',
    'North 4B',
    /Single use$/,
    'Active',
  ]);
});

test('marks a delivery key', async ({ page, backend }) => {
  await openActiveKeys(page, backend, { delivery: true });

  await expect(page.getByRole('row', { name: /Jordan Lee/ })).toContainText('Delivery');
});

test('shows a key’s weekly hours', async ({ page, backend }) => {
  await openActiveKeys(page, backend, {
    endsAt: new Date(Date.now() + TWO_WEEKS_MS).toISOString(),
    weeklyHours: { weekdays: ['tue', 'thu'], startTime: '12:00', endTime: '14:00' },
  });

  await expect(page.getByText('Tue, Thu, 12:00 PM – 2:00 PM')).toBeVisible();
});

test('receives no link for a key', async ({ page, backend }) => {
  const pendingResponse = page.waitForResponse('**/active-keys?*');

  const { key } = await openActiveKeys(page, backend);

  expect(await (await pendingResponse).text()).not.toContain(key.holder.token);
});

test('revokes a key with the keyboard, so that its holder is denied', async ({ page, backend }) => {
  const { key, door } = await openActiveKeys(page, backend);
  await openConfirmation(page);

  await pressButton(page.getByRole('alertdialog'), 'Revoke key');

  await expect(page.getByText('No active keys')).toBeVisible();
  expect((await unlockWithKey(key, door)).body.code).toBe('revoked');
});

test('has no axe violation in the key panel', async ({ page, backend }) => {
  await openActiveKeys(page, backend);

  await openKeyPanel(page);

  expect(await findAxeViolations(page)).toEqual([]);
});

test('has no axe violation in the confirmation', async ({ page, backend }) => {
  await openActiveKeys(page, backend);

  await openConfirmation(page);

  expect(await findAxeViolations(page)).toEqual([]);
});

import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

/** North 204, where Ana has joined and Hannah is listed. */
async function createHousehold(backend) {
  const community = await backend.createCommunity();
  const unit = await community.createUnit({ label: '204' });
  const ana = await community.createResident({ unit });
  await community.manager
    .post(`${community.path}/units/${unit.id}/expected-residents`, {
      displayName: 'Hannah Weiss',
      email: 'hannah@example.com',
    })
    .expect(201);
  const getMembership = async () => (await ana.get('/memberships')).body.items[0];
  return { community, ana, getMembership };
}

async function openUnit(page, community) {
  await openPortal(page, community.manager, '/manage/units');
  await clickButton(page, 'North 204');
}

test.describe('the form for a household’s move-out', () => {
  async function fillMoveOutForm(page, community) {
    await openUnit(page, community);
    await clickButton(page, 'Move household out');
    await page.getByRole('radio', { name: 'At a set time' }).check();
    await page.getByLabel('Access ends').fill('2036-01-31T12:00');
  }

  test('schedules it in the community’s time zone', async ({ page, backend }) => {
    const { community, getMembership } = await createHousehold(backend);
    await fillMoveOutForm(page, community);

    await clickButton(page, 'Schedule move-out');

    await expect(page.getByText('Access ends on Thursday, January 31, 2036')).toHaveCount(2);
    expect((await getMembership()).endsAt).toBe('2036-01-31T20:00:00.000Z');
  });

  test('has no axe violation', async ({ page, backend }) => {
    await fillMoveOutForm(page, (await createHousehold(backend)).community);

    await expect.poll(() => findAxeViolations(page)).toEqual([]);
  });
});

test('a resident is transferred to another unit', async ({ page, backend }) => {
  const { community, getMembership } = await createHousehold(backend);
  await community.createUnit({ label: '305' });
  await openUnit(page, community);
  await clickButton(page, 'Transfer');
  await page.getByLabel('New unit').selectOption('North 305');

  await clickButton(page.getByRole('dialog', { name: 'Transfer Ana Silva' }), 'Transfer');

  await expect.poll(async () => (await getMembership()).unit.label).toBe('305');
});

test('a listed person becomes a resident without an account', async ({ page, backend }) => {
  const { community } = await createHousehold(backend);
  await openUnit(page, community);
  await clickButton(page, 'Add without account');
  await page.getByLabel('Telephone for calls').fill('510 555 0142');

  await clickButton(page, 'Add as resident');

  await expect(page.getByRole('listitem', { name: 'Hannah Weiss' })).toContainText(
    'Telephone for calls: +1 510 555 0142',
  );
});

test('a manager changes a name on record', async ({ page, backend }) => {
  const { community, getMembership } = await createHousehold(backend);
  await openUnit(page, community);
  await clickButton(page.getByRole('listitem', { name: 'Ana Silva' }), 'Edit');
  await page.getByLabel('Name on record').fill('Ana Costa');

  await clickButton(page, 'Save');

  await expect.poll(async () => (await getMembership()).nameOnRecord).toBe('Ana Costa');
});

test('a namesake is approved after the conflict is shown', async ({ page, backend }) => {
  const { community, ana } = await createHousehold(backend);
  await ana.post(`${community.path}/household-requests`, {
    displayName: 'Hannah Weiss',
    email: 'hannah.junior@example.com',
  });
  await openPortal(page, community.manager, '/manage/units');
  await page.getByText('Hannah Weiss (hannah@example.com) is already listed').waitFor();
  await clickButton(page, 'Review');
  await page.getByRole('radio', { name: 'A different person' }).check();

  await clickButton(page, 'Approve and invite');

  await expect(page.getByText('Ana Silva, Hannah Weiss, Hannah Weiss')).toBeVisible();
});

test('leaving new letters asks first', async ({ page, backend }) => {
  const { community } = await createHousehold(backend);
  await openUnit(page, community);
  await clickButton(page, 'Print letter');

  await clickButton(page, 'Back to units');

  await expect(
    page.getByRole('alertdialog', { name: 'Have you printed these letters?' }),
  ).toBeVisible();
});

test('a manager’s code adds a second community', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const secondCommunity = await backend.createCommunity();
  const invite = await secondCommunity.manager.post(`${secondCommunity.path}/invites`, {
    role: 'manager',
  });
  await openPortal(page, community.manager, '/manage/units');
  await clickButton(page, 'Join a community');
  await page.getByLabel('Invite code').fill(invite.body.inviteCode);

  await clickButton(page, 'Join');

  await expect(page.getByLabel('Switch community')).toHaveValue(secondCommunity.id);
});

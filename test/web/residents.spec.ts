import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
import { clickButton, confirmAction } from './support/buttons';
import { test } from './support/fixtures';
import { openPortal } from './support/portal';

async function waitForInviteCode(backend, email) {
  await expect.poll(() => backend.listMessages(email)).toHaveLength(1);
  const [message] = await backend.listMessages(email);
  return message.text.match(/invite code: (\S+)/)[1];
}

async function createListedUnit(community, label, email = '') {
  const unit = await community.createUnit({ label });
  await community.manager
    .post(`${community.path}/units/${unit.id}/expected-residents`, {
      displayName: 'Hannah Weiss',
      email,
    })
    .expect(201);
}

test('a partner who is approved in the portal joins and opens the door', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  const door = await community.createOnlineDoor();
  const resident = await community.createResident();
  const partner = await backend.createUser({ displayName: 'Jo Park' });
  await resident.post(`${community.path}/household-requests`, {
    displayName: 'Jo Park',
    email: partner.email,
  });
  await openPortal(page, community.manager, '/manage/units');

  await clickButton(page, 'Approve and invite');
  await partner.post('/memberships', {
    inviteCode: await waitForInviteCode(backend, partner.email),
  });
  await partner.post(`${community.path}/doors/${door.id}/unlock`, { requestId: randomUUID() });

  expect(await door.getPulseCount()).toBe(1);
});

test('a request that is declined in the portal shows as declined to the resident', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  await resident.post(`${community.path}/household-requests`, {
    displayName: 'Jo Park',
    email: 'jo@example.com',
  });
  await openPortal(page, community.manager, '/manage/units');

  await confirmAction(page, 'Decline');

  await expect(page.getByText('Request declined')).toBeVisible();
  expect((await resident.get(`${community.path}/household`)).body.requests).toMatchObject([
    { state: 'declined' },
  ]);
});

test('a manager adds a unit and a resident, then sends and revokes an invite', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  const hannah = await backend.createUser();
  await openPortal(page, community.manager, '/manage/units');
  await clickButton(page, 'Add unit');
  await page.getByLabel('Unit number').fill('007');
  await page.keyboard.press('Enter');
  await clickButton(page, 'Add resident');
  await page.getByLabel('Name', { exact: true }).fill('Hannah Weiss');
  await page.getByLabel('Email (optional)').fill(hannah.email);
  await page.keyboard.press('Enter');
  await clickButton(page, 'Send invite');
  const inviteCode = await waitForInviteCode(backend, hannah.email);

  await confirmAction(page, 'Revoke');

  await expect(page.getByText('No open invites.')).toBeVisible();
  expect((await hannah.post('/memberships', { inviteCode })).body.code).toBe('invalid_invite_code');
});

test('a resident found by search is moved out and appears in the unit’s log', async ({
  page,
  backend,
}) => {
  const community = await backend.createCommunity();
  await community.createUnit({ label: '101' });
  await community.createResident({ unit: await community.createUnit({ label: '204' }) });
  await openPortal(page, community.manager, '/manage/units');
  await page.getByRole('searchbox').fill('silva');
  await expect(page.getByRole('row')).toHaveCount(2);
  await clickButton(page, 'North 204');

  await confirmAction(page, 'Move out');

  await expect(page.getByText('Moved out by Morgan Reyes')).toBeVisible();
});

test('a manager signs a resident out of a lost phone', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const resident = await community.createResident({
    unit: await community.createUnit({ label: '204' }),
  });
  await openPortal(page, community.manager, '/manage/units');
  await clickButton(page, 'North 204');

  await confirmAction(page, 'Sign out devices');
  await page.getByText('Ana Silva is signed out of every device').waitFor();

  expect((await resident.get('/users/me')).status).toBe(401);
});

test('a unit’s panel has no axe violation', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await createListedUnit(community, '101', 'hannah@example.com');
  await community.manager.post(`${community.path}/invite-letters`, {});
  await openPortal(page, community.manager, '/manage/units');

  await clickButton(page, 'North 101');

  await expect(page.getByText('Printed letter')).toBeVisible();
  await expect.poll(() => findAxeViolations(page)).toEqual([]);
});

test('Invite by email names its recipients, and sends their invites', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const email = `${randomUUID()}@example.com`;
  await createListedUnit(community, '101', email);
  await createListedUnit(community, '102');
  await openPortal(page, community.manager, '/manage/units');
  await clickButton(page, 'Invite by email');
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(
    `Hannah Weiss · North 101 · ${email}`,
  );

  await clickButton(page, 'Send invites');

  await expect.poll(() => backend.listMessages(email)).toHaveLength(1);
});

test.describe('three invite letters', () => {
  test.beforeEach(async ({ page, backend }) => {
    const community = await backend.createCommunity();
    for (const label of ['101', '102', '103']) await createListedUnit(community, label);
    await openPortal(page, community.manager, '/manage/units');
    await clickButton(page, 'Print letters');
    await clickButton(page, 'Create letters');
    await page.getByRole('heading', { name: '3 invite letters' }).waitFor();
  });

  test('print on one page each', async ({ page }) => {
    for (const format of ['Letter', 'A4']) {
      const pdf = await page.pdf({ format });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
    }
  });

  test('have no axe violation', async ({ page }) => {
    expect(await findAxeViolations(page)).toEqual([]);
  });
});

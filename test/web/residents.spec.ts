import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { findAxeViolations } from './support/axe';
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

function confirmAction(page, name) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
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

  await page.getByRole('button', { name: 'Approve and invite' }).click();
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

  await page.getByRole('button', { name: 'Decline' }).click();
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
  await page.getByRole('button', { name: 'Add unit' }).click();
  await page.getByLabel('Unit number').fill('007');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Add resident' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Hannah Weiss');
  await page.getByLabel('Email (optional)').fill(hannah.email);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Send invite' }).click();
  const inviteCode = await waitForInviteCode(backend, hannah.email);

  await page.getByRole('button', { name: 'Revoke' }).click();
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
  await page.getByRole('button', { name: 'North 204' }).click();

  await page.getByRole('button', { name: 'Move out' }).click();
  await confirmAction(page, 'Move out');

  await expect(page.getByText('Moved out by Morgan Reyes')).toBeVisible();
});

test('a unit’s panel has no axe violation', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await createListedUnit(community, '101', 'hannah@example.com');
  await community.manager.post(`${community.path}/invite-letters`, {});
  await openPortal(page, community.manager, '/manage/units');

  await page.getByRole('button', { name: 'North 101' }).click();

  await expect(page.getByText('Printed letter')).toBeVisible();
  await expect.poll(() => findAxeViolations(page)).toEqual([]);
});

test('Invite by email says how many it will send, and sends them', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const email = `${randomUUID()}@example.com`;
  await createListedUnit(community, '101', email);
  await createListedUnit(community, '102');
  await openPortal(page, community.manager, '/manage/units');
  await page.getByRole('button', { name: 'Invite by email' }).click();
  await expect(page.getByText('This goes to 1 resident')).toBeVisible();

  await page.getByRole('button', { name: 'Send invites' }).click();

  await expect.poll(() => backend.listMessages(email)).toHaveLength(1);
});

test('letters print on one page each', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  for (const label of ['101', '102', '103']) await createListedUnit(community, label);
  await openPortal(page, community.manager, '/manage/units');
  await page.getByRole('button', { name: 'Print letters' }).click();
  await page.getByRole('button', { name: 'Create letters' }).click();
  await expect(page.getByRole('article')).toHaveCount(3);

  for (const format of ['Letter', 'A4']) {
    const pdf = await page.pdf({ format });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(3);
  }
  expect(await findAxeViolations(page)).toEqual([]);
});

test('the last manager cannot be removed', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createManager({ displayName: 'Sam Ito' });
  await openPortal(page, community.manager, '/manage/managers');

  await page.getByRole('row', { name: 'Sam Ito' }).getByRole('button', { name: 'Remove' }).click();
  await confirmAction(page, 'Remove');

  await expect(page.getByText('Only manager')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove' })).toHaveCount(0);
});

test('the join page shows the code of its link', async ({ page }) => {
  await page.goto('/join#abcd-efgh-jkmn');

  await expect(page.getByText('ABCD-EFGH-JKMN')).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);
});

test('the join page explains a truncated link', async ({ page }) => {
  await page.goto('/join#ABCD-EF');

  await expect(page.getByRole('heading', { name: 'This invite link is incomplete' })).toBeVisible();
});

import { randomUUID } from 'node:crypto';
import { addResident } from '@foyer/api/test/resident-factories';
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
  return addResident(community, await community.createUnit({ label }), { email });
}

function openUnit(page, community, unit) {
  return openPortal(page, community.manager, `/manage/units?unit=${unit.id}`);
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

test('a new unit opens in its panel', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openPortal(page, community.manager, '/manage/units');

  await clickButton(page, 'Add unit');
  await page.getByLabel('Unit number').fill('007');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog', { name: '007' })).toContainText('Add resident');
});

test('a manager adds a resident to a unit', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await openUnit(page, community, await community.createUnit({ label: '101' }));

  await clickButton(page, 'Add resident');
  await page.getByLabel('Name', { exact: true }).fill('Hannah Weiss');
  await page.getByLabel('Email (optional)').fill('hannah@example.com');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('dialog', { name: 'North 101' })).toContainText(
    /Hannah Weiss.*hannah@example\.com/,
  );
});

test('an edit keeps a colleague’s change to another field', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const unit = await community.createUnit({ label: '101' });
  const hannah = await addResident(community, unit);
  await openUnit(page, community, unit);
  await clickButton(page.getByRole('listitem').filter({ hasText: 'Hannah Weiss' }), 'Edit');
  await page.getByLabel('Name', { exact: true }).fill('Hannah Berg');

  await community.manager.patch(hannah.path, { email: 'berg@example.com' }).expect(200);
  await clickButton(page, 'Save');

  await expect(page.getByRole('dialog', { name: 'North 101' })).toContainText(
    /Hannah Berg.*berg@example\.com/,
  );
});

test('Send invite emails a code that joins the unit', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const unit = await community.createUnit();
  const hannah = await backend.createUser();
  await addResident(community, unit, { email: hannah.email });
  await openUnit(page, community, unit);

  await clickButton(page, 'Send invite');

  const inviteCode = await waitForInviteCode(backend, hannah.email);
  expect((await hannah.post('/memberships', { inviteCode })).body.unitId).toBe(unit.id);
});

test('a revoked invite stops working', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const unit = await community.createUnit();
  const hannah = await backend.createUser();
  const { path } = await addResident(community, unit, { email: hannah.email });
  await community.manager.post(`${path}/invite`).expect(204);
  await openUnit(page, community, unit);
  const inviteCode = await waitForInviteCode(backend, hannah.email);

  await confirmAction(page, 'Revoke');

  await expect(page.getByText('No open invites.')).toBeVisible();
  expect((await hannah.post('/memberships', { inviteCode })).body.code).toBe('invalid_invite_code');
});

test('a search finds a unit by its resident’s name', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  await community.createUnit({ label: '101' });
  await community.createResident({ unit: await community.createUnit({ label: '204' }) });
  await openPortal(page, community.manager, '/manage/units');

  await page.getByRole('searchbox').fill('silva');

  await expect(page.locator('tbody tr')).toHaveText([/North 204/]);
});

test('a move-out appears in the unit’s log', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  await openUnit(page, community, resident.unit);

  await confirmAction(page, 'Move out');

  await expect(page.getByText('Moved out by Morgan Reyes')).toBeVisible();
});

test('a manager signs a resident out of a lost phone', async ({ page, backend }) => {
  const community = await backend.createCommunity();
  const resident = await community.createResident();
  await openUnit(page, community, resident.unit);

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

test.describe('Invite by email', () => {
  /** Resolves with the address of the only listed person who has one. */
  async function openInviteDialog(page, backend) {
    const community = await backend.createCommunity();
    const email = `${randomUUID()}@example.com`;
    await createListedUnit(community, '101', email);
    await createListedUnit(community, '102');
    await openPortal(page, community.manager, '/manage/units');
    await clickButton(page, 'Invite by email');
    return email;
  }

  test('names its recipients', async ({ page, backend }) => {
    const email = await openInviteDialog(page, backend);

    await expect(page.getByRole('checkbox')).toHaveAccessibleName(
      `Hannah Weiss · North 101 · ${email}`,
    );
  });

  test('sends the invites', async ({ page, backend }) => {
    const email = await openInviteDialog(page, backend);

    await clickButton(page, 'Send invites');

    await expect.poll(() => backend.listMessages(email)).toHaveLength(1);
  });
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

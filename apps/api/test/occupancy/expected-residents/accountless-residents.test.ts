import { describe, expect, it } from 'vitest';
import { listDirectoryNames } from '../../identity/memberships/kiosk-queries';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import {
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import {
  addResident,
  approvePendingRequest,
  createLetters,
  emailResident,
  getHousehold,
  joinWithCode,
  moveOut,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager } = community;

async function createAccountlessResident(input = undefined) {
  const unit = await createUnit(community);
  const hannah = await addResident(community, unit);
  const { body } = await manager.post(`${hannah.path}/membership`, input).expect(201);
  return { ...hannah, unit, membershipId: body.id };
}

async function createUnitCode({ unit }, role = 'resident') {
  const { body } = await manager.post(`${community.path}/invites`, { role, unitId: unit.id });
  return body.inviteCode;
}

async function createLetterCode({ unit }) {
  return (await createLetters(community, { unitId: unit.id }))[0].inviteCode;
}

it('is a member of the unit, with the telephone number that the manager typed', async () => {
  const hannah = await createAccountlessResident({ callPhone: '(510) 555-0142' });

  expect(await getHousehold(community, hannah.unit)).toMatchObject({
    members: [{ displayName: 'Hannah Weiss', hasAccount: false, callPhone: '+15105550142' }],
    expectedResidents: [],
  });
});

it('stays only listed after an invalid telephone number', async () => {
  const unit = await createUnit(community);
  const hannah = await addResident(community, unit);

  await manager.post(`${hannah.path}/membership`, { callPhone: '555' }).expect(400);

  expect((await getHousehold(community, unit)).members).toEqual([]);
});

it('gets one membership from two simultaneous requests', async () => {
  const unit = await createUnit(community);
  const hannah = await addResident(community, unit);
  const createMembership = () => manager.post(`${hannah.path}/membership`).expect(201);

  await Promise.all([createMembership(), createMembership()]);

  expect((await getHousehold(community, unit)).members).toHaveLength(1);
});

it.each([
  [undefined, []],
  [{ listedInDirectory: true }, ['Hannah Weiss']],
])('with the input %j has the directory names %j', async (input, expectedNames) => {
  const { unit } = await createAccountlessResident(input);

  expect(await listDirectoryNames(community, unit)).toEqual(expectedNames);
});

it('keeps the membership after joining with an email invite', async () => {
  const hannah = await createAccountlessResident();

  const response = await joinWithCode(api, await emailResident(community, hannah));

  expect(response.body.id).toBe(hannah.membershipId);
});

describe.each([
  ['letter', createLetterCode],
  ['code', createUnitCode],
])('the unit’s %s', (_name, createCode) => {
  it('gives the membership to a user with the listed email address', async () => {
    const hannah = await createAccountlessResident();

    const response = await joinWithCode(api, await createCode(hannah), { email: hannah.email });

    expect(response.body.id).toBe(hannah.membershipId);
  });

  it('needs approval for the name alone', async () => {
    const inviteCode = await createCode(await createAccountlessResident());

    const response = await joinWithCode(api, inviteCode, { displayName: 'Hannah Weiss' });

    expect(response.body.code).toBe('approval_required');
  });

  it('gives the membership to a user whom the manager approves as that person', async () => {
    const hannah = await createAccountlessResident();
    const user = await createUser(api, { displayName: 'Hannah Weiss' });
    await user.post('/memberships', { inviteCode: await createCode(hannah) });

    await approvePendingRequest(community, { residentId: hannah.id });

    expect((await user.get('/memberships')).body.items).toMatchObject([
      { id: hannah.membershipId },
    ]);
  });
});

it('keeps the membership from a namesake with a staff code for the unit', async () => {
  const hannah = await createAccountlessResident();

  await joinWithCode(api, await createUnitCode(hannah, 'concierge'), {
    displayName: 'Hannah Weiss',
  });

  expect((await getHousehold(community, hannah.unit)).members).toMatchObject([
    { id: hannah.membershipId, hasAccount: false },
    { role: 'concierge' },
  ]);
});

it('takes their invite along in a transfer', async () => {
  const hannah = await createAccountlessResident();
  const inviteCode = await emailResident(community, hannah);
  const { id: unitId } = await createUnit(community);

  await updateMember(community, hannah, { unitId }).expect(204);

  expect((await joinWithCode(api, inviteCode)).body).toMatchObject({
    id: hannah.membershipId,
    unitId,
  });
});

it('loses their invite with the move-out', async () => {
  const hannah = await createAccountlessResident();
  const inviteCode = await emailResident(community, hannah);

  await moveOut(community, hannah);

  expect((await joinWithCode(api, inviteCode)).body.code).toBe('invalid_invite_code');
});

it('leaves no telephone number behind after joining and deleting the account', async () => {
  const hannah = await createAccountlessResident({ callPhone: '+15105550177' });
  const user = await createUser(api);
  await user
    .post('/memberships', { inviteCode: await emailResident(community, hannah) })
    .expect(201);

  await user.delete('/users/me').expect(204);

  expect(await findTablesContaining(api, ['5105550177'])).toEqual([]);
});

it('is the only kind of member whom a manager can put in the directory', async () => {
  const response = await updateMember(community, await createResident(community), {
    listedInDirectory: true,
  });

  expect(response.body.code).toBe('has_account');
});

it('cannot be given a staff role', async () => {
  const response = await updateMember(community, await createAccountlessResident(), {
    role: 'manager',
  });

  expect(response.body.code).toBe('account_required');
});

it('does not get a replaced telephone number back from a restore', async () => {
  const hannah = await createAccountlessResident({ callPhone: '+15105550131' });
  const backup = await createBackup(api);
  await updateMember(community, hannah, { callPhone: '+15105550132' }).expect(204);

  await backup.restoreAndRecover();

  expect((await getHousehold(community, hannah.unit)).members).toMatchObject([{ callPhone: null }]);
});

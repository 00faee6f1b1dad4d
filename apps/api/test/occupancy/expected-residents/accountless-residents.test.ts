import { expect, it } from 'vitest';
import { createBackup } from '../../support/backups';
import { findTablesContaining } from '../../support/database-search';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
  createUser,
} from '../../support/factories';
import {
  addResident,
  createLetters,
  emailResident,
  getHousehold,
  joinWithCode,
  moveOut,
  updateMember,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createPairedKiosk } from '../../support/test-kiosks';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager } = community;

async function createAccountlessResident(input = undefined) {
  const unit = await createUnit(community);
  const hannah = await addResident(community, unit);
  const { body } = await manager.post(`${hannah.path}/membership`, input).expect(201);
  return { ...hannah, unit, membershipId: body.id };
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
  const kiosk = await createPairedKiosk(manager, await createDoor(community));

  const { body } = await kiosk.get('/kiosk/directory');

  expect(body.units.find(({ id }) => id === unit.id).residentNames).toEqual(expectedNames);
});

it.each([
  ['an email invite', (hannah) => emailResident(community, hannah)],
  [
    'a letter',
    async ({ unit }) => (await createLetters(community, { unitId: unit.id }))[0].inviteCode,
  ],
])('keeps the membership after joining with %s', async (_name, createCode) => {
  const hannah = await createAccountlessResident();

  const response = await joinWithCode(api, await createCode(hannah), {
    displayName: 'Hannah Weiss',
  });

  expect(response.body.id).toBe(hannah.membershipId);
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

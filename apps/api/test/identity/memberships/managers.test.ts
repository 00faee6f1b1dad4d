import { expect, it } from 'vitest';
import { issueBleCredential } from '../../support/ble-credentials';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { createOnlineDoor } from '../../support/fake-door-controller';
import { sendBeforeCommit } from '../../support/races';
import {
  createEmail,
  joinWithCode,
  listNotifications,
  moveOut,
  receiveInviteCode,
} from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();

function changeRole(community, member, role, actor = community.manager) {
  return actor.patch(`${community.path}/memberships/${member.membershipId}`, { role });
}

async function createFixture() {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community, { label: '204' });
  return { community, sam: await createManager(community, { unit, displayName: 'Sam Ito' }) };
}

async function inviteManager(community, inviter, email = createEmail()) {
  await inviter.post(`${community.path}/manager-invites`, { email }).expect(204);
  return receiveInviteCode(api, email);
}

it('lists the managers with their units', async () => {
  const { community, sam } = await createFixture();
  await createResident(community);

  expect((await sam.get(`${community.path}/managers`)).body.items).toMatchObject([
    { displayName: 'Morgan Reyes', unit: null },
    { displayName: 'Sam Ito', unit: { building: 'North', label: '204' } },
  ]);
});

it('adds a manager who enters the emailed code', async () => {
  const { community, sam } = await createFixture();

  const response = await joinWithCode(api, await inviteManager(community, sam));

  expect(response.body).toMatchObject({ communityId: community.id, role: 'manager' });
});

it('gives a promoted resident the manager’s routes', async () => {
  const { community } = await createFixture();
  const resident = await createResident(community);

  await changeRole(community, resident, 'manager').expect(204);

  expect((await resident.get(`${community.path}/managers`)).status).toBe(200);
});

it('refuses a demoted manager at once', async () => {
  const { community, sam } = await createFixture();

  await changeRole(community, sam, 'resident').expect(204);

  expect((await sam.get(`${community.path}/managers`)).body.code).toBe('managers_only');
});

it('revokes a demoted manager’s BLE credential for a managers-only door', async () => {
  const { community, sam } = await createFixture();
  const onlineDoor = await createOnlineDoor(community, { audience: 'managers' });
  const credential = await issueBleCredential(sam, community, onlineDoor);

  await changeRole(community, sam, 'resident').expect(204);

  expect(await credential.isRevoked()).toBe(true);
});

it.each([
  ['sent', ({ community, sam }) => inviteManager(community, sam)],
  ['received', ({ community, sam }) => inviteManager(community, community.manager, sam.email)],
])('revokes a manager invite that a demoted manager %s', async (_name, createCode) => {
  const { community, sam } = await createFixture();
  const inviteCode = await createCode({ community, sam });

  await changeRole(community, sam, 'resident').expect(204);

  expect((await sam.post('/memberships', { inviteCode })).body.code).toBe('invalid_invite_code');
});

it.each(['resident', 'manager'])(
  'revokes a %s code that a removed manager created',
  async (role) => {
    const { community, sam } = await createFixture();
    const input = { role, unitId: (await createUnit(community)).id };
    const { inviteCode } = (await sam.post(`${community.path}/invites`, input).expect(201)).body;

    await moveOut(community, sam);

    expect((await sam.post('/memberships', { inviteCode })).body.code).toBe('invalid_invite_code');
  },
);

it('removes other residents’ tickets from a demoted manager’s inbox', async () => {
  const { community, sam } = await createFixture();
  await createTicket(community, await createResident(community));
  expect(await listNotifications(community, sam)).toHaveLength(1);

  await changeRole(community, sam, 'resident').expect(204);

  expect(await listNotifications(community, sam)).toEqual([]);
});

it('refuses to demote a manager who has no unit', async () => {
  const { community } = await createFixture();

  expect((await changeRole(community, community.manager, 'resident')).body.code).toBe(
    'unit_required',
  );
});

it('keeps one manager when two give up the role at once', async () => {
  const { community, sam } = await createFixture();

  const [, response] = await sendBeforeCommit(
    api,
    () => moveOut(community, community.manager),
    () => changeRole(community, sam, 'resident', sam),
  );

  expect(response.body.code).toBe('last_manager');
});

import { expect, it } from 'vitest';
import { MembershipsService } from '#identity/memberships/memberships.service';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

const events = [];
api.app.get(MembershipsService).roleChanged.addHandler(async (_transaction, event) => {
  events.push(event);
});

function listEvents({ membershipId }) {
  return events.filter(({ id }) => id === membershipId);
}

function changeRole({ membershipId }, role) {
  return manager.patch(`${path}/memberships/${membershipId}`, { role }).expect(204);
}

async function acceptInvite(member, input) {
  const { body } = await manager.post(`${path}/invites`, input).expect(201);
  await member.post('/memberships', { inviteCode: body.inviteCode }).expect(201);
}

it('publishes a promotion', async () => {
  const ana = await createResident(community);

  await changeRole(ana, 'manager');

  expect(listEvents(ana)).toMatchObject([{ previousRole: 'resident', role: 'manager' }]);
});

it('publishes a demotion', async () => {
  const sam = await createManager(community, { unit: await createUnit(community) });

  await changeRole(sam, 'resident');

  expect(listEvents(sam)).toMatchObject([{ previousRole: 'manager', role: 'resident' }]);
});

it('publishes a role that an invite grants', async () => {
  const ana = await createResident(community);

  await acceptInvite(ana, { role: 'manager' });

  expect(listEvents(ana)).toMatchObject([{ previousRole: 'resident', role: 'manager' }]);
});

it('publishes nothing when an invite only gives a manager a unit', async () => {
  const sam = await createManager(community);

  await acceptInvite(sam, { role: 'resident', unitId: (await createUnit(community)).id });

  expect(listEvents(sam)).toEqual([]);
});

import { expect, it } from 'vitest';
import { createManager, createResident, createTestCommunity } from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { updateMember } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const { manager, path } = community;

async function createLoggedResident() {
  const ana = await createResident(community);
  await tapDoor(ana, (await createOnlineDoor(community)).door).expect(200);
  return ana;
}

async function getLoggedName({ unit }) {
  return (await manager.get(`${path}/access-events?unitId=${unit.id}`)).body.items[0].userName;
}

function renameAccount(user, displayName) {
  return user.patch('/users/me', { displayName }).expect(200);
}

it('stays in the log when the resident renames their account', async () => {
  const ana = await createLoggedResident();

  await renameAccount(ana, 'Morgan Reyes');

  expect(await getLoggedName(ana)).toBe('Ana Silva');
});

it('stays on a ticket when the resident renames their account', async () => {
  const ana = await createResident(community);
  const ticket = await createTicket(community, ana);

  await renameAccount(ana, 'Morgan Reyes');

  expect((await manager.get(ticket.path)).text).not.toContain('Morgan Reyes');
});

it('is changed by a manager', async () => {
  const ana = await createLoggedResident();

  await updateMember(community, ana, { nameOnRecord: 'Ana Costa' }).expect(204);

  expect(await getLoggedName(ana)).toBe('Ana Costa');
});

it('is found by the search', async () => {
  const ana = await createResident(community);
  await updateMember(community, ana, { nameOnRecord: 'Ana Quiñones' }).expect(204);

  const response = await manager.get(`${path}/households?search=quinones`);

  expect(response.body.items).toMatchObject([{ id: ana.unit.id }]);
});

it('is the first name that a member who joined without one enters', async () => {
  const sam = await createManager(community, { displayName: '' });

  await renameAccount(sam, 'Sam Ito');
  await renameAccount(sam, 'Morgan Reyes');

  expect((await sam.get('/memberships')).body.items[0].nameOnRecord).toBe('Sam Ito');
});

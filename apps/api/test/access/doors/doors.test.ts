import { expect, it } from 'vitest';
import { createDoor, createResident, createTestCommunity } from '../../support/factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { collectEvents, connectSocket } from '../../support/test-sockets';

const api = await setUpTestApi();

it.each([
  [{}, { audience: 'all_residents', building: null }],
  [{ building: 'North' }, { audience: 'building', building: 'North' }],
  [{ audience: 'managers' }, { audience: 'managers', building: null }],
])('creates a door from %j with the policy %j', async (input, expectedBody) => {
  const { manager, path } = await createTestCommunity(api);

  const response = await manager.post(`${path}/doors`, { name: 'Lobby', ...input });

  expect(response.body).toMatchObject(expectedBody);
});

it('refuses the audience "building" without a building', async () => {
  const { manager, path } = await createTestCommunity(api);

  const response = await manager.post(`${path}/doors`, { name: 'Lobby', audience: 'building' });

  expect(response.body.fieldErrors).toEqual({
    building: 'Choose the building whose residents may open this door',
  });
});

it('lists only the doors that a resident may open', async () => {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await createDoor(community, { name: 'Gate' });
  await createDoor(community, { name: 'North lobby', building: 'North' });
  await createDoor(community, { name: 'South lobby', building: 'South' });
  await createDoor(community, { name: 'Office', audience: 'managers' });

  const response = await resident.get(`${community.path}/doors`);

  expect(response.body.items.map((door) => door.name)).toEqual(['Gate', 'North lobby']);
});

it('keeps the audience when a door is renamed', async () => {
  const community = await createTestCommunity(api);
  const door = await createDoor(community, { audience: 'managers' });

  const response = await community.manager.patch(`${community.path}/doors/${door.id}`, {
    name: 'Office',
  });

  expect(response.body).toMatchObject({ name: 'Office', audience: 'managers' });
});

it('tells members’ devices when a door is added', async () => {
  const community = await createTestCommunity(api);
  const updates = collectEvents(
    await connectSocket(await createResident(community)),
    'doors:update',
  );

  await community.manager.post(`${community.path}/doors`, { name: 'Lobby' });

  await expect.poll(() => updates).toEqual([{ communityId: community.id }]);
});

it('keeps a concurrent rename when only the audience is changed', async () => {
  const community = await createTestCommunity(api);
  const door = await createDoor(community, { name: 'Gate' });
  const doorPath = `${community.path}/doors/${door.id}`;

  await sendBeforeCommit(
    api,
    () => community.manager.patch(doorPath, { name: 'Office' }),
    () => community.manager.patch(doorPath, { audience: 'managers' }),
  );

  const { items } = (await community.manager.get(`${community.path}/doors`)).body;
  expect(items).toMatchObject([{ name: 'Office', audience: 'managers' }]);
});

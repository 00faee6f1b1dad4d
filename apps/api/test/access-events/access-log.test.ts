import { expect, it } from 'vitest';
import { createDoor, createResident, createTestCommunity, createUnit } from '../support/factories';
import { tapDoor } from '../support/fake-door-controller';
import { setUpTestApi } from '../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);
const resident = await createResident(community, {
  unit: await createUnit(community, { label: '4B' }),
});
const gate = await createDoor(community, { name: 'Gate' });
const office = await createDoor(community, { name: 'Office', audience: 'managers' });
for (const [door, time] of [
  [gate, '2020-01-01T10:00:00Z'],
  [gate, '2020-01-01T10:00:00Z'],
  [office, '2020-01-02T10:00:00Z'],
]) {
  api.clock.setTime(time);
  await tapDoor(resident, door);
}

async function getLogPage(query, { manager, path } = community) {
  return (await manager.get(`${path}/access-events`).query(query)).body;
}

it('starts with the newest event, and names its door, user and unit', async () => {
  expect((await getLogPage({})).items[0]).toMatchObject({
    doorName: 'Office',
    userName: 'Ana Silva',
    unitLabel: '4B',
  });
});

it('pages through events that share a timestamp', async () => {
  const firstPage = await getLogPage({ limit: 2 });
  const lastPage = await getLogPage({ limit: 2, cursor: firstPage.nextCursor });

  expect(new Set([...firstPage.items, ...lastPage.items].map((event) => event.id)).size).toBe(3);
});

it.each([
  [{ result: 'denied' }, 1],
  [{ method: 'ble' }, 0],
  [{ from: '2020-01-02T10:00:00Z' }, 1],
  [{ to: '2020-01-02T10:00:00Z' }, 2],
])('filters by %j to %i events', async (query, expectedCount) => {
  expect((await getLogPage(query)).items).toHaveLength(expectedCount);
});

it('holds no event of another community', async () => {
  expect((await getLogPage({ doorId: gate.id }, await createTestCommunity(api))).items).toEqual([]);
});

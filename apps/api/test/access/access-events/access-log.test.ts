import { describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { tapDoor } from '../../support/fake-door-controller';
import { issueKey, unlockWithKey } from '../../support/key-factories';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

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
api.clock.setTime(new Date());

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
  [{ relayStatus: 'pulsed' }, 0],
  [{ relayStatus: 'not_pulsed' }, 3],
  [{ method: 'tap', result: 'granted' }, 2],
  [{ from: '2020-01-02T10:00:00Z' }, 1],
  [{ to: '2020-01-02T10:00:00Z' }, 2],
])('filters by %j to %i events', async (query, expectedCount) => {
  expect((await getLogPage(query)).items).toHaveLength(expectedCount);
});

it('holds no event of another community', async () => {
  expect((await getLogPage({ doorId: gate.id }, await createTestCommunity(api))).items).toEqual([]);
});

it('filters by door', async () => {
  expect((await getLogPage({ doorId: office.id })).items).toMatchObject([{ doorName: 'Office' }]);
});

it('filters by unit', async () => {
  const otherUnit = await createUnit(community, { label: '5C' });

  expect((await getLogPage({ unitId: otherUnit.id })).items).toEqual([]);
});

it('names the guest who used a key', async () => {
  const keyCommunity = await createTestCommunity(api);
  const door = await createDoor(keyCommunity);

  await unlockWithKey(await issueKey(await createResident(keyCommunity), [door]), door);

  expect((await getLogPage({}, keyCommunity)).items).toMatchObject([{ holderName: 'Jordan Lee' }]);
});

it('counts the events on all pages', async () => {
  expect((await getLogPage({ result: 'granted', limit: 1 })).totalCount).toBe(2);
});

describe('people', async () => {
  const otherCommunity = await createTestCommunity(api);
  const door = await createDoor(otherCommunity);
  const host = await createResident(otherCommunity, { displayName: 'Marco Díaz' });
  const formerResident = await createResident(otherCommunity, { displayName: 'Priya Rao' });
  await unlockWithKey(await issueKey(host, [door], { holderName: 'Søren Berg' }), door);
  await tapDoor(formerResident, door);
  await moveOut(otherCommunity, formerResident);

  it.each([
    ['RAO pri', [{ userName: 'Priya Rao', issuerName: null }]],
    ['soren', [{ holderName: 'Søren Berg' }]],
    ['diaz', [{ userName: null, issuerName: 'Marco Díaz' }]],
    ['Silva', []],
    ['%', []],
  ])('are found by "%s": %j', async (search, expectedItems) => {
    expect((await getLogPage({ search }, otherCommunity)).items).toMatchObject(expectedItems);
  });

  it('are selected by their membership', async () => {
    const { membershipId } = formerResident;

    expect((await getLogPage({ membershipId }, otherCommunity)).items).toMatchObject([
      { userName: 'Priya Rao' },
    ]);
  });
});

it('offers a retired door as a filter option', async () => {
  const otherCommunity = await createTestCommunity(api);
  const { manager, path } = otherCommunity;
  const door = await createDoor(otherCommunity, { name: 'Old gate' });
  await manager.delete(`${path}/doors/${door.id}`).expect(204);

  const { body } = await manager.get(`${path}/access-events/filter-options`);

  expect(body.doors).toEqual([{ id: door.id, name: 'Old gate', isRetired: true }]);
});

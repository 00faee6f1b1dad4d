import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createResident, createTestCommunity, createUnit } from '../../support/factories';
import {
  adjustPoints,
  countOutcomes,
  getBalance,
  listEntries,
  sendConcurrently,
} from '../../support/perks-factories';
import { listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { connectSocket, waitForEvent } from '../../support/test-sockets';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

function setBalance({ membershipId }, pointsBalance) {
  return api.runQuery('update memberships set points_balance = $2 where id = $1', [
    membershipId,
    pointsBalance,
  ]);
}

describe('an adjustment', () => {
  it('appears in the history with its note', async () => {
    const resident = await createResident(community);

    await adjustPoints(community, resident, 30, { note: 'Garden day' });

    expect(await listEntries(community, resident)).toMatchObject([
      { delta: 30, reason: 'adjust', description: 'Garden day' },
    ]);
  });

  it('notifies the resident', async () => {
    const resident = await createResident(community);

    await adjustPoints(community, resident, 1500, { note: 'Lease renewal' });

    expect(await listNotifications(community, resident)).toMatchObject([
      { title: '1,500 points added to your balance', body: 'Lease renewal' },
    ]);
  });

  it('emits points:update to the resident', async () => {
    const resident = await createResident(community);
    const socket = await connectSocket(resident);
    onTestFinished(() => void socket.close());
    const update = waitForEvent(socket, 'points:update');

    await adjustPoints(community, resident, 30);

    expect(await update).toEqual({ communityId: community.id });
  });

  it.each([
    ['note', ' ', 'Say why the points are changing'],
    ['delta', 0, 'Enter a number other than 0'],
    ['delta', 1.5, 'Enter a whole number from -100,000 to 100,000'],
  ])('refuses %s %j', async (fieldName, value, expectedMessage) => {
    const resident = await createResident(community);

    const response = await adjustPoints(community, resident, 30, { [fieldName]: value });

    expect(response.body.fieldErrors).toEqual({ [fieldName]: expectedMessage });
  });

  it.each([
    [30, -31, 'insufficient_points'],
    [1_000_000_000, 1, 'points_limit'],
  ])('of a balance of %i by %i is refused with %s', async (pointsBalance, delta, expectedCode) => {
    const resident = await createResident(community);
    await setBalance(resident, pointsBalance);

    expect((await adjustPoints(community, resident, delta)).body.code).toBe(expectedCode);
  });

  it('is applied once for a repeated requestId', async () => {
    const resident = await createResident(community);
    const requestId = randomUUID();

    const responses = await sendConcurrently(5, () =>
      adjustPoints(community, resident, 30, { requestId }),
    );

    expect(countOutcomes(responses)).toEqual({ ok: 5 });
    expect(await getBalance(resident)).toBe(30);
  });

  it('refuses a repeated requestId with another delta', async () => {
    const resident = await createResident(community);
    const requestId = randomUUID();
    await adjustPoints(community, resident, 30, { requestId });

    const response = await adjustPoints(community, resident, 40, { requestId });

    expect(response.body.code).toBe('request_id_reused');
  });

  it('gives 404 for another community’s resident', async () => {
    const foreignResident = await createResident(await createTestCommunity(api));

    expect((await adjustPoints(community, foreignResident, 30)).status).toBe(404);
  });
});

describe('a balance', () => {
  it('is not shared with the user’s other memberships', async () => {
    const resident = await createResident(community);
    const otherCommunity = await createTestCommunity(api);
    const otherMember = await createResident(otherCommunity, { email: resident.email });

    await adjustPoints(community, resident, 30).expect(201);

    expect(await getBalance(otherMember)).toBe(0);
    expect(await listEntries(otherCommunity, otherMember)).toEqual([]);
  });

  it('cannot be negative in the database', async () => {
    const resident = await createResident(community);

    await expect(setBalance(resident, -1)).rejects.toMatchObject({
      constraint: 'memberships_points_balance_not_negative',
    });
  });
});

describe('the list of balances', async () => {
  const listedCommunity = await createTestCommunity(api);
  const { manager, path } = listedCommunity;
  const alder99 = await createUnit(listedCommunity, { building: 'Alder', label: '99' });
  const alder101 = await createUnit(listedCommunity, { building: 'Alder', label: '101' });
  const birch99 = await createUnit(listedCommunity, { building: 'Birch', label: '99' });
  await createResident(listedCommunity, { displayName: 'Priya Shah', unit: birch99 });
  await createResident(listedCommunity, { displayName: 'Marco Ruiz', unit: alder101 });
  await createResident(listedCommunity, { displayName: 'Zoë Ruiz', unit: alder99 });
  const formerResident = await createResident(listedCommunity, { unit: alder99 });
  await manager.delete(`${path}/memberships/${formerResident.membershipId}`);

  async function getPage(query) {
    const { items, nextCursor } = (await manager.get(`${path}/points/balances`).query(query)).body;
    return { names: items.map((item) => item.displayName), nextCursor };
  }

  it('pages through current residents in unit order', async () => {
    const firstPage = await getPage({ limit: 2 });
    const secondPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });

    expect(firstPage.names).toEqual(['Zoë Ruiz', 'Marco Ruiz']);
    expect(secondPage).toEqual({ names: ['Priya Shah'], nextCursor: null });
  });

  it.each([
    [' RUIZ, marco ', ['Marco Ruiz']],
    ['zoe', ['Zoë Ruiz']],
    ['Zoë', ['Zoë Ruiz']],
    ['birch-99', ['Priya Shah']],
    ['Apt. #101', ['Marco Ruiz']],
    ['%', []],
    ['\\', []],
  ])('matches the search %j with %j', async (search, expectedNames) => {
    expect((await getPage({ search })).names).toEqual(expectedNames);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
  type TestCommunity,
} from '../../support/factories';
import { issuePass } from '../../support/key-factories';
import { addResident, createEmail, moveOut, updateMember } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();
let community: TestCommunity;

beforeEach(async () => {
  api.clock.setTime('2027-03-01T09:00:00-08:00');
  community = await createTestCommunity(api);
});

async function getAttention({ manager, path } = community) {
  return (await manager.get(`${path}/overview/attention`).expect(200)).body;
}

it('counts the household requests that await a decision', async () => {
  const resident = await createResident(community);
  const housemate = { displayName: 'Sam Park', email: createEmail() };

  await resident.post(`${community.path}/household-requests`, housemate).expect(201);

  expect((await getAttention()).pendingRequestCount).toBe(1);
});

it('counts the open tickets without an assignee', async () => {
  const resident = await createResident(community);
  await createTicket(community, resident);
  await createTicket(community, resident, { state: 'cancelled' });

  expect((await getAttention()).unassignedTicketCount).toBe(1);
});

it('lists a pass only when it is about to end', async () => {
  const door = await createDoor(community);
  const startsAt = '2027-03-01T17:00:00Z';
  await issuePass(community.manager, [door], { startsAt, endsAt: '2027-03-21T17:00:00Z' });
  await issuePass(community.manager, [door], { startsAt, endsAt: '2027-09-01T17:00:00Z' });

  api.clock.advanceBy({ days: 15 });

  expect((await getAttention()).endingPasses).toMatchObject([
    { holderName: 'City Mail', endsAt: '2027-03-21T17:00:00.000Z' },
  ]);
});

it('omits a weekly pass after its last period', async () => {
  await issuePass(community.manager, [await createDoor(community)], {
    startsAt: '2027-03-01T17:00:00Z',
    endsAt: '2027-03-21T17:00:00Z',
    weeklyHours: { weekdays: ['mon'], startTime: '10:00', endTime: '12:00' },
  });

  api.clock.setTime('2027-03-16T17:00:00Z');

  expect((await getAttention()).endingPasses).toEqual([]);
});

it('holds nothing of another community', async () => {
  const resident = await createResident(community);
  await createTicket(community, resident);
  await moveOut(community, resident);

  expect(await getAttention(await createTestCommunity(api))).toMatchObject({
    unassignedTicketCount: 0,
    moves: [],
  });
});

describe('today’s moves', () => {
  it.each([
    ['2027-03-01T23:59:00-08:00', 1],
    ['2027-03-02T00:00:00-08:00', 0],
  ])('for a move-out at %s number %i', async (endsAt, expectedCount) => {
    await updateMember(community, await createResident(community), { endsAt }).expect(204);

    expect((await getAttention()).moves).toHaveLength(expectedCount);
  });

  it('include a move-out that has happened', async () => {
    await moveOut(community, await createResident(community));

    expect((await getAttention()).moves).toMatchObject([
      { kind: 'move_out', displayName: 'Ana Silva', hasJoined: true },
    ]);
  });

  it('include the move-in of a person who has not joined', async () => {
    const unit = await createUnit(community, { label: '4B' });

    await addResident(community, unit, { startsAt: '2027-03-01T15:00:00-08:00' });

    expect((await getAttention()).moves).toMatchObject([
      { kind: 'move_in', hasJoined: false, unit: { label: '4B' }, at: '2027-03-01T23:00:00.000Z' },
    ]);
  });
});

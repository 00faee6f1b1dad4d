import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createDoor,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { createOnlineDoor, tapDoor } from '../../support/fake-door-controller';
import { moveOut } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createTicket } from '../../support/ticket-factories';

const api = await setUpTestApi();

async function getOverview({ manager, path }) {
  return (await manager.get(`${path}/overview`).expect(200)).body;
}

async function listDaysWithEntries(community) {
  return (await getOverview(community)).dailyEntries.filter(({ entryCount }) => entryCount > 0);
}

async function createCommunityWithEntries(timezone, instants) {
  api.clock.setTime(instants[0]);
  const community = await createTestCommunity(api, { timezone });
  const { door, controller } = await createOnlineDoor(community);
  for (const instant of instants) {
    api.clock.setTime(instant);
    await controller.sendHeartbeat();
    await tapDoor(community.manager, door);
  }
  return community;
}

describe('totals', () => {
  it('count a unit as joined once, and only while it has a resident', async () => {
    const community = await createTestCommunity(api);
    const { unit } = await createResident(community);
    await createResident(community, { unit });
    await moveOut(community, await createResident(community));

    expect(await getOverview(community)).toMatchObject({ unitCount: 2, joinedUnitCount: 1 });
  });

  it('count the tickets that still need work', async () => {
    const community = await createTestCommunity(api);
    const resident = await createResident(community);
    for (const state of ['submitted', 'assigned', 'in_progress', 'resolved', 'cancelled']) {
      await createTicket(community, resident, { state });
    }

    expect((await getOverview(community)).openTicketCount).toBe(3);
  });

  it('report that a resident was invited', async () => {
    const community = await createTestCommunity(api);
    const invite = { role: 'resident', unitId: (await createUnit(community)).id };

    await community.manager.post(`${community.path}/invites`, invite).expect(201);

    expect((await getOverview(community)).hasResidentInvite).toBe(true);
  });

  it('exclude other communities', async () => {
    const otherCommunity = await createTestCommunity(api);
    await createTicket(otherCommunity, await createResident(otherCommunity));

    expect(await getOverview(await createTestCommunity(api))).toMatchObject({
      unitCount: 0,
      joinedUnitCount: 0,
      openTicketCount: 0,
      hasResidentInvite: false,
      hasEntrance: false,
    });
  });
});

describe('entries per day', () => {
  it('cover the last 14 days', async () => {
    const community = await createCommunityWithEntries('UTC', [
      '2027-03-01T23:59:59Z',
      '2027-03-02T00:00:00Z',
      '2027-03-15T10:00:00Z',
    ]);

    expect(await listDaysWithEntries(community)).toEqual([
      { date: '2027-03-02', entryCount: 1 },
      { date: '2027-03-15', entryCount: 1 },
    ]);
  });

  it('split at local midnight, also on a day of 23 hours', async () => {
    const community = await createCommunityWithEntries('America/Los_Angeles', [
      '2027-03-13T23:59:59-08:00',
      '2027-03-14T00:00:00-08:00',
      '2027-03-14T23:59:59-07:00',
      '2027-03-15T00:00:00-07:00',
    ]);

    expect(await listDaysWithEntries(community)).toEqual([
      { date: '2027-03-13', entryCount: 1 },
      { date: '2027-03-14', entryCount: 2 },
      { date: '2027-03-15', entryCount: 1 },
    ]);
  });

  it('gain a day when local midnight passes between two requests', async () => {
    api.clock.setTime('2027-03-01T23:59:59+05:30');
    const community = await createTestCommunity(api, { timezone: 'Asia/Calcutta' });
    await getOverview(community);

    api.clock.advanceBy({ seconds: 1 });

    expect((await getOverview(community)).dailyEntries.at(-1).date).toBe('2027-03-02');
  });

  it.each(['hold_start', 'hold_end'])('omit a %s event', async (method) => {
    const community = await createTestCommunity(api);
    const { controller } = await createOnlineDoor(community);
    const event = { eventId: randomUUID(), method, relayStatus: 'pulsed', at: api.clock.getNow() };

    expect(await controller.socket.emitWithAck('door:hold', event)).toMatchObject({ ok: true });

    expect(await listDaysWithEntries(community)).toEqual([]);
  });

  it('omit unlocks that did not open the door', async () => {
    const community = await createTestCommunity(api);
    const { door } = await createOnlineDoor(community, { audience: 'managers' });

    await tapDoor(await createResident(community), door);
    await tapDoor(community.manager, await createDoor(community));

    expect(await listDaysWithEntries(community)).toEqual([]);
  });
});

import { describe, expect, it } from 'vitest';
import {
  createMember,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { sendNotice } from '../../support/notice-factories';
import { getFutureInstant } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

async function createNorthEvent() {
  const community = await createTestCommunity(api);
  const northResident = await createResident(community);
  const southResident = await createResident(community, {
    unit: await createUnit(community, { building: 'South' }),
  });
  const event = await sendNotice(community, {
    kind: 'event',
    startsAt: getFutureInstant(api, 10),
    buildings: [' north '],
    isUrgent: true,
  });
  return { community, northResident, southResident, event };
}

describe('a post to one building', async () => {
  const { community, northResident, southResident, event } = await createNorthEvent();

  it('is visible to its residents, with the stored name', async () => {
    expect((await northResident.get(event.path)).body).toMatchObject({
      isCommunityWide: false,
      buildings: ['North'],
    });
  });

  it.each(['notices', 'notices?section=upcoming_events', 'notifications'])(
    'is in %s only for its residents',
    async (listPath) => {
      const northList = await northResident.get(`${community.path}/${listPath}`);
      const southList = await southResident.get(`${community.path}/${listPath}`);

      expect([northList.body.items.length, southList.body.items.length]).toEqual([1, 0]);
    },
  );

  it('is not on Home in another building', async () => {
    expect((await southResident.get(`${community.path}/home`)).body.latestNotice).toBeNull();
  });

  it.each(['', '/check-in'])('answers 404 to another building at "%s"', async (suffix) => {
    expect((await southResident.get(event.path + suffix)).status).toBe(404);
  });

  it('refuses a check-in from another building', async () => {
    const { code } = (await community.manager.get(`${event.path}/check-in-code`)).body;

    expect((await southResident.post(`${event.path}/check-in`, { code })).status).toBe(404);
  });

  it('is not emailed to another building', () => {
    expect(api.outbox.findLastMessage(southResident.email)).toBeUndefined();
  });

  it('is visible to a concierge', async () => {
    const concierge = await createMember(community, 'concierge');

    expect((await concierge.get(event.path)).status).toBe(200);
  });
});

it('follows a renamed building', async () => {
  const { community, northResident, event } = await createNorthEvent();
  const { manager, path } = community;
  const [north] = (await manager.get(`${path}/buildings`)).body.buildings;

  await manager.patch(`${path}/buildings/${north.id}`, { name: 'Alder' }).expect(200);

  expect((await northResident.get(event.path)).body.buildings).toEqual(['Alder']);
});

it('stays hidden after its building is removed', async () => {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community, { building: 'Annex' });
  const notice = await sendNotice(community, { buildings: ['Annex'] });
  await community.manager.delete(`${community.path}/units/${unit.id}`).expect(204);

  const resident = await createResident(community);

  expect((await resident.get(notice.path)).status).toBe(404);
});

it('refuses an unknown building', async () => {
  const { manager, path } = await createTestCommunity(api);

  const response = await manager.post(`${path}/notices`, {
    kind: 'general',
    title: 'New bins',
    body: 'In the garage.',
    buildings: ['Nord'],
  });

  expect(response.body.fieldErrors).toEqual({ buildings: 'No building is named “Nord”' });
});

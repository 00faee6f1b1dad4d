import { expect, it } from 'vitest';
import {
  createManager,
  createResident,
  createTestCommunity,
  createUnit,
} from '../../support/factories';
import { getReach, openNotice, sendNotice } from '../../support/notice-factories';
import { addResident, listNotifications } from '../../support/resident-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();

/** One household of two members, one that has not joined, and a vacant unit. */
async function createPartlyJoinedCommunity() {
  const community = await createTestCommunity(api);
  const unit = await createUnit(community, { label: '1' });
  const resident = await createResident(community, { unit });
  const housemate = await createResident(community, { unit });
  await addResident(community, await createUnit(community, { label: '2' }));
  await createUnit(community, { label: '3' });
  return { community, resident, housemate, notice: await sendNotice(community) };
}

async function listUnreadUnits(community, notice) {
  const { body } = await community.manager.get(`${notice.path}/unread-units`).expect(200);
  return body.items.map(({ label, status }) => [label, status]);
}

it('counts households, not people', async () => {
  const { community, resident, housemate, notice } = await createPartlyJoinedCommunity();

  await openNotice(community, resident, notice);
  await openNotice(community, housemate, notice);

  expect(await getReach(community, notice)).toEqual({
    householdCount: 2,
    sentCount: 1,
    readCount: 1,
    queuedCount: 0,
  });
});

it('leaves pushSent false while a household has not been sent it', async () => {
  const { resident, notice } = await createPartlyJoinedCommunity();

  expect((await resident.get(notice.path)).body.pushSent).toBe(false);
});

it('counts a tapped notification as read', async () => {
  const { community, resident, notice } = await createPartlyJoinedCommunity();
  const [notification] = await listNotifications(community, resident);

  await resident.post(`${community.path}/notifications/${notification.id}/read`).expect(204);

  expect((await getReach(community, notice)).readCount).toBe(1);
});

it('does not count "Mark all read" as read', async () => {
  const { community, resident, notice } = await createPartlyJoinedCommunity();

  await resident.post(`${community.path}/notifications/read`).expect(204);

  expect((await getReach(community, notice)).readCount).toBe(0);
});

it('does not count a resident without an account as notified', async () => {
  const community = await createTestCommunity(api);
  const resident = await addResident(community, await createUnit(community));
  await community.manager.post(`${resident.path}/membership`, {}).expect(201);

  const notice = await sendNotice(community);

  expect(await getReach(community, notice)).toMatchObject({ householdCount: 1, sentCount: 0 });
});

it('counts the household of an author who lives in the community as sent', async () => {
  const community = await createTestCommunity(api);
  const manager = await createManager(community, { unit: await createUnit(community) });

  const notice = await sendNotice({ ...community, manager });

  expect(await getReach(community, notice)).toMatchObject({ householdCount: 1, sentCount: 1 });
});

it('lists the units for door slips with their status', async () => {
  const { community, notice } = await createPartlyJoinedCommunity();

  expect(await listUnreadUnits(community, notice)).toEqual([
    ['1', 'sent'],
    ['2', 'not_sent'],
    ['3', 'vacant'],
  ]);
});

it('lists no unit that has read it, or is in another building', async () => {
  const community = await createTestCommunity(api);
  const resident = await createResident(community);
  await createUnit(community, { building: 'South' });
  const notice = await sendNotice(community, { buildings: ['North'] });

  await openNotice(community, resident, notice);

  expect(await listUnreadUnits(community, notice)).toEqual([]);
});

it.each(['reach', 'unread-units'])('answers 404 to another community at %s', async (suffix) => {
  const notice = await sendNotice(await createTestCommunity(api));
  const { manager, path } = await createTestCommunity(api);

  expect((await manager.get(`${path}/notices/${notice.id}/${suffix}`)).status).toBe(404);
});

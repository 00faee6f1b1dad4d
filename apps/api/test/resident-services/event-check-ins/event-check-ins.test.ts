import { expect, it } from 'vitest';
import { createResident, createTestCommunity } from '../../support/factories';
import {
  countOutcomes,
  createEvent,
  listEntries,
  sendConcurrently,
} from '../../support/perks-factories';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const community = await createTestCommunity(api);

async function createFixture(eventFields?) {
  return {
    resident: await createResident(community),
    event: await createEvent(community, eventFields),
  };
}

function sendCheckIn(resident, event, code = event.code) {
  return resident.post(`${event.path}/check-in`, { code });
}

it('credits once for concurrent scans by one resident', async () => {
  const { resident, event } = await createFixture();

  const responses = await sendConcurrently(10, () => sendCheckIn(resident, event));

  expect(countOutcomes(responses)).toEqual({ ok: 1, already_checked_in: 9 });
  expect(await listEntries(community, resident)).toMatchObject([
    { delta: 25, reason: 'event', refId: event.id },
  ]);
});

it('counts each resident’s check-in for the manager', async () => {
  const { resident, event } = await createFixture();

  await sendCheckIn(resident, event);
  await sendCheckIn(await createResident(community, { unit: resident.unit }), event);

  expect((await community.manager.get(`${event.path}/check-in-code`)).body.checkInCount).toBe(2);
});

it.each([
  [-61, 'check_in_not_open'],
  [-60, 'ok'],
  [359, 'ok'],
  [360, 'check_in_closed'],
])('answers a scan %i minutes after the start with %s', async (minutes, expectedOutcome) => {
  const startsAt = new Date(Date.now() + 2 * 60 * 60 * 1000).toISOString();
  const { resident, event } = await createFixture({ startsAt });
  api.clock.setTime(startsAt);
  api.clock.advanceBy({ minutes });

  expect(countOutcomes([await sendCheckIn(resident, event)])).toEqual({ [expectedOutcome]: 1 });
});

it('refuses the code of another event', async () => {
  const { resident, event } = await createFixture();
  const otherEvent = await createEvent(community);

  expect((await sendCheckIn(resident, event, otherEvent.code)).body.code).toBe(
    'invalid_check_in_code',
  );
});

it('gives 404 for another community’s event, even with its code', async () => {
  const resident = await createResident(community);
  const { id, code } = await createEvent(await createTestCommunity(api));

  const response = await resident.post(`${community.path}/notices/${id}/check-in`, { code });

  expect(response.status).toBe(404);
});

it('shows a resident their check-in and the window, without the code', async () => {
  const { resident, event } = await createFixture();
  await sendCheckIn(resident, event);

  expect((await resident.get(`${event.path}/check-in`)).body).toEqual({
    state: 'open',
    opensAt: expect.any(String),
    closesAt: expect.any(String),
    checkedInAt: expect.any(String),
  });
});

it('has no code for a notice that is not an event', async () => {
  const notice = await createEvent(community, { kind: 'maintenance' });

  expect((await community.manager.get(`${notice.path}/check-in-code`)).status).toBe(404);
});

it('keeps the points entry after the event is deleted', async () => {
  const { resident, event } = await createFixture();
  await sendCheckIn(resident, event);

  await community.manager.delete(event.path).expect(204);

  expect(await listEntries(community, resident)).toMatchObject([{ description: 'Book swap' }]);
});

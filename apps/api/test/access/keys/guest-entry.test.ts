import { beforeEach, describe, expect, it } from 'vitest';
import { KeyOveruseService } from '#access/keys/key-overuse.service';
import { createResident } from '../../support/factories';
import { requestKey, unlockWithKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { enterPin } from '../../support/test-kiosks';
import { waitForEvent } from '../../support/test-sockets';
import { createGuestFixture } from './guest-fixture';
import { getLocalTime, WEEKLY_KEY, WINDOW } from './key-schedules';

const api = await setUpTestApi();

const DELIVERY_KEY = { ...WINDOW, delivery: true };

beforeEach(() => api.clock.setTime(getLocalTime('12:00:00')));

describe('a delivery key', () => {
  it('opens a second door until 15 minutes after the first', async () => {
    const { key, gate, lobby, setTime } = await createGuestFixture(api, DELIVERY_KEY);
    await unlockWithKey(key, gate.door).expect(200);

    await setTime(getLocalTime('12:14:59.999'));

    expect((await unlockWithKey(key, lobby.door)).status).toBe(200);
  });

  it('is used 15 minutes after its first opening, whatever followed', async () => {
    const { key, gate, lobby, setTime } = await createGuestFixture(api, DELIVERY_KEY);
    await unlockWithKey(key, gate.door).expect(200);
    await setTime(getLocalTime('12:10:00'));
    await unlockWithKey(key, lobby.door).expect(200);

    await setTime(getLocalTime('12:15:00'));

    expect((await unlockWithKey(key, lobby.door)).body.code).toBe('used');
  });

  it('does not outlast its window', async () => {
    const endsAt = getLocalTime('12:05:00');
    const { key, gate, setTime } = await createGuestFixture(api, { ...DELIVERY_KEY, endsAt });
    await unlockWithKey(key, gate.door).expect(200);

    await setTime(endsAt);

    expect((await unlockWithKey(key, gate.door)).status).toBe(403);
  });

  it('keeps its 15 minutes when the relay did not pulse', async () => {
    const { key, gate, lobby, setTime } = await createGuestFixture(api, DELIVERY_KEY);
    gate.controller.reportedStatus = 'not_pulsed';
    await unlockWithKey(key, gate.door).expect(503);

    await setTime(getLocalTime('13:00:00'));

    expect((await unlockWithKey(key, lobby.door)).status).toBe(200);
  });

  it('counts from the second opening when the first turns out not to have pulsed', async () => {
    const { key, gate, lobby, setTime } = await createGuestFixture(api, DELIVERY_KEY);
    gate.controller.reportedStatus = null;
    const pendingResponse = Promise.resolve(unlockWithKey(key, gate.door));
    const { eventId } = await waitForEvent(gate.controller.socket, 'door:unlock');
    await setTime(getLocalTime('12:10:00'));
    await unlockWithKey(key, lobby.door).expect(200);

    await gate.controller.sendReport(eventId, 'not_pulsed');
    await pendingResponse;

    expect((await key.holder.get('/key')).body.usedAt).toBe('2030-06-04T19:25:00.000Z');
  });

  it('can be revoked during its 15 minutes', async () => {
    const { resident, key, gate, lobby } = await createGuestFixture(api, DELIVERY_KEY);
    await unlockWithKey(key, gate.door).expect(200);

    await resident.post(`${key.path}/revoke`).expect(200);

    expect((await unlockWithKey(key, lobby.door)).body.code).toBe('revoked');
  });
});

describe('after an entry, the key page’s data', () => {
  const ENTRY = { entry: { doorName: 'Gate' }, directions: { building: 'North' } };
  const SINGLE_USE_KEY = { ...WINDOW, singleUse: true };

  it('has the entry and the directions after a single use by PIN', async () => {
    const { key, kiosk, setTime } = await createGuestFixture(api, SINGLE_USE_KEY);
    await enterPin(kiosk, key.pin).expect(204);

    await setTime(getLocalTime('12:29:59'));

    expect((await key.holder.get('/key')).body).toMatchObject({ state: 'used', ...ENTRY });
  });

  it('has only the state 30 minutes later', async () => {
    const { key, gate, setTime } = await createGuestFixture(api, SINGLE_USE_KEY);
    await unlockWithKey(key, gate.door).expect(200);

    await setTime(getLocalTime('12:30:00'));

    expect((await key.holder.get('/key')).body).toEqual({ state: 'used' });
  });

  it('keeps them through the key’s expiry', async () => {
    const endsAt = getLocalTime('12:05:00');
    const { key, gate, setTime } = await createGuestFixture(api, { ...WINDOW, endsAt });
    await unlockWithKey(key, gate.door).expect(200);

    await setTime(endsAt);

    expect((await key.holder.get('/key')).body).toMatchObject({ state: 'expired', ...ENTRY });
  });

  it('keeps them past the end of a weekly period', async () => {
    const { key, gate, setTime } = await createGuestFixture(api, WEEKLY_KEY);
    await setTime(getLocalTime('13:59:00'));
    await unlockWithKey(key, gate.door).expect(200);

    await setTime(getLocalTime('14:10:00'));

    expect((await key.holder.get('/key')).body).toMatchObject({ state: 'scheduled', ...ENTRY });
  });

  it('loses them with a revocation', async () => {
    const { resident, key, gate } = await createGuestFixture(api, WINDOW);
    await unlockWithKey(key, gate.door).expect(200);

    await resident.post(`${key.path}/revoke`).expect(200);

    expect((await key.holder.get('/key')).body).toEqual({ state: 'revoked' });
  });

  it('has no entry when the relay did not pulse', async () => {
    const { key, gate } = await createGuestFixture(api, WINDOW);
    gate.controller.reportedStatus = 'not_pulsed';

    await unlockWithKey(key, gate.door).expect(503);

    expect((await key.holder.get('/key')).body.entry).toBeNull();
  });
});

it.each([
  ['Choose either single use or delivery', { singleUse: true, delivery: true }],
  ['Choose at least one day', { weeklyHours: { ...WEEKLY_KEY.weeklyHours, weekdays: [] } }],
  [
    'The key ends before these days and hours come around',
    { weeklyHours: { ...WEEKLY_KEY.weeklyHours, weekdays: ['mon'] } },
  ],
  ['Enter a time such as 14:30', { weeklyHours: { ...WEEKLY_KEY.weeklyHours, endTime: '25:00' } }],
])('refuses a new key with "%s"', async (expectedReason, input) => {
  const { resident, gate } = await createGuestFixture(api, WINDOW);

  const response = await requestKey(resident, [gate.door], { ...WINDOW, ...input });

  expect(response.body).toMatchObject({ code: 'invalid_input', reason: expectedReason });
});

it.each([
  [19, []],
  [20, [{ title: 'A shared key keeps opening Gate' }]],
])(
  'after %i openings, one a minute, alerts managers with %j',
  async (openingCount, expectedAlerts) => {
    const { community, key, gate, setTime, listItems } = await createGuestFixture(api, WINDOW);
    for (let index = 0; index < openingCount; index++) {
      await setTime(getLocalTime(`12:${10 + index}:00`));
      // The rate limiter reads the system clock.
      await api.runQuery('delete from rate_limits');
      await unlockWithKey(key, gate.door).expect(200);
    }

    await api.app.get(KeyOveruseService).reportOveruses();
    await api.app.get(KeyOveruseService).reportOveruses();

    expect(await listItems(community.manager, 'notifications')).toMatchObject(expectedAlerts);
  },
);

describe('the arrival notification', () => {
  it('is sent once for two doors opened concurrently', async () => {
    const { resident, key, gate, lobby, listItems } = await createGuestFixture(api, WINDOW);

    await Promise.all([gate, lobby].map(({ door }) => unlockWithKey(key, door).expect(200)));

    expect(await listItems(resident, 'notifications')).toMatchObject([
      {
        type: 'guest_arrival',
        title: 'Jordan Lee has arrived',
        subject: { kind: 'key', id: key.id },
      },
    ]);
  });

  it('is not sent to a housemate', async () => {
    const { community, resident, key, gate, listItems } = await createGuestFixture(api, WINDOW);
    const housemate = await createResident(community, { unit: resident.unit });

    await unlockWithKey(key, gate.door).expect(200);

    expect(await listItems(housemate, 'notifications')).toEqual([]);
  });

  it('is erased by a concurrent deletion of the issuer’s account', async () => {
    const { resident, key, gate } = await createGuestFixture(api, WINDOW);

    await sendBeforeCommit(
      api,
      () => unlockWithKey(key, gate.door),
      () => resident.delete('/users/me').expect(204),
    );

    expect(await api.runQuery('select from notifications where subject_id = $1', [key.id])).toEqual(
      [],
    );
  });

  it('waits for a relay that pulses', async () => {
    const { resident, key, gate, lobby, listItems } = await createGuestFixture(api, WINDOW);
    gate.controller.reportedStatus = 'not_pulsed';
    await unlockWithKey(key, gate.door).expect(503);

    await unlockWithKey(key, lobby.door).expect(200);

    expect(await listItems(resident, 'notifications')).toMatchObject([
      { body: 'They opened Lobby with your key.' },
    ]);
  });

  it.each([
    [1, 'in the same weekly period', WEEKLY_KEY, getLocalTime('13:59:00')],
    [2, 'in the next weekly period', WEEKLY_KEY, getLocalTime('12:00:00', '06')],
    [1, 'within 2 hours', WINDOW, getLocalTime('13:59:00')],
    [2, 'after 2 hours', WINDOW, getLocalTime('14:00:00')],
  ])('has a count of %i after a second opening %s', async (expectedCount, _name, input, time) => {
    const { resident, key, gate, setTime, listItems } = await createGuestFixture(api, input);
    await unlockWithKey(key, gate.door).expect(200);
    await setTime(time);

    await unlockWithKey(key, gate.door).expect(200);

    expect(await listItems(resident, 'notifications')).toHaveLength(expectedCount);
  });
});

import { beforeEach, describe, expect, it } from 'vitest';
import { createResident } from '../../support/factories';
import { requestKey, unlockWithKey } from '../../support/key-factories';
import { sendBeforeCommit } from '../../support/races';
import { setUpTestApi } from '../../support/set-up-test-api';
import { waitForEvent } from '../../support/test-sockets';
import { createGuestFixture } from './guest-fixture';

const api = await setUpTestApi();

/** June 4, 2030 is a Tuesday. */
const getLocalTime = (time, day = '04') => `2030-06-${day}T${time}-07:00`;

const WINDOW = { startsAt: getLocalTime('00:00:00'), endsAt: getLocalTime('00:00:00', '10') };
const DELIVERY_KEY = { ...WINDOW, delivery: true };
const WEEKLY_KEY = {
  ...WINDOW,
  weeklyHours: { weekdays: ['tue', 'thu'], startTime: '12:00', endTime: '14:00' },
};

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

describe('a weekly key', () => {
  it.each([
    ['04', '11:59:59.999', 'outside_hours'],
    ['04', '12:00:00', 'pulsed'],
    ['04', '14:00:00', 'outside_hours'],
    ['05', '13:00:00', 'outside_hours'],
    ['06', '13:59:59.999', 'pulsed'],
  ])('on June %s at %s is %s', async (day, time, expectedOutcome) => {
    const { key, gate, setTime } = await createGuestFixture(api, WEEKLY_KEY);
    await setTime(getLocalTime(time, day));

    const { body } = await unlockWithKey(key, gate.door);

    expect(body.code ?? body.relayStatus).toBe(expectedOutcome);
  });

  it('tells its holder the next period, and no directions, outside its hours', async () => {
    const { key, setTime } = await createGuestFixture(api, WEEKLY_KEY);

    await setTime(getLocalTime('14:00:00'));

    expect((await key.holder.get('/key')).body).toMatchObject({
      state: 'scheduled',
      period: { startsAt: '2030-06-06T19:00:00.000Z', endsAt: '2030-06-06T21:00:00.000Z' },
      directions: null,
    });
  });

  it('reads as expired after its last period', async () => {
    const { key, setTime } = await createGuestFixture(api, WEEKLY_KEY);

    await setTime(getLocalTime('14:00:00', '06'));

    expect((await key.holder.get('/key')).body).toEqual({ state: 'expired' });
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

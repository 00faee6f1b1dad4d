import { beforeEach, describe, expect, it } from 'vitest';
import { unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createGuestFixture } from './guest-fixture';
import { getLocalTime, WEEKLY_KEY } from './key-schedules';

const api = await setUpTestApi();

describe('a weekly key', () => {
  beforeEach(() => api.clock.setTime(getLocalTime('12:00:00')));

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

  it('reads as expired for its issuer after its last period', async () => {
    const { resident, key, setTime } = await createGuestFixture(api, WEEKLY_KEY);

    await setTime(getLocalTime('14:00:00', '06'));

    expect((await resident.get(key.path)).body).toMatchObject({ state: 'expired', url: null });
  });

  it('leaves the manager’s list after its last period', async () => {
    const { community, setTime, listItems } = await createGuestFixture(api, WEEKLY_KEY);

    await setTime(getLocalTime('14:00:00', '06'));

    expect(await listItems(community.manager, 'active-keys')).toEqual([]);
  });
});

describe('in a time zone whose rules have changed', () => {
  // Vancouver has kept UTC-7 all year since 2026. Older tzdata gives UTC-8 in January.
  const COMMUNITY = { timezone: 'America/Vancouver' };
  const JANUARY_KEY = {
    startsAt: '2027-01-11T00:00:00Z',
    endsAt: '2027-01-25T00:00:00Z',
    weeklyHours: { weekdays: ['tue'], startTime: '09:00', endTime: '11:00' },
  };

  beforeEach(() => api.clock.setTime('2027-01-12T12:00:00Z'));

  it.each(['16:00:00', '17:59:59'])('opens with a key for 09:00–11:00 at %s UTC', async (time) => {
    const { key, gate, setTime } = await createGuestFixture(api, JANUARY_KEY, COMMUNITY);

    await setTime(`2027-01-12T${time}Z`);

    expect((await unlockWithKey(key, gate.door)).status).toBe(200);
  });

  it.each(['15:59:59', '18:00:00'])('denies a key for 09:00–11:00 at %s UTC', async (time) => {
    const { key, gate, setTime } = await createGuestFixture(api, JANUARY_KEY, COMMUNITY);

    await setTime(`2027-01-12T${time}Z`);

    expect((await unlockWithKey(key, gate.door)).status).toBe(403);
  });
});

import { beforeEach, expect, it } from 'vitest';
import { unlockWithKey } from '../../support/key-factories';
import { setUpTestApi } from '../../support/set-up-test-api';
import { createGuestFixture } from './guest-fixture';

const api = await setUpTestApi();

// Vancouver has kept UTC-7 all year since 2026. Older tzdata gives UTC-8 in January.
const COMMUNITY = { timezone: 'America/Vancouver' };
const WEEKLY_KEY = {
  startsAt: '2027-01-11T00:00:00Z',
  endsAt: '2027-01-25T00:00:00Z',
  weeklyHours: { weekdays: ['tue'], startTime: '09:00', endTime: '11:00' },
};

beforeEach(() => api.clock.setTime('2027-01-12T12:00:00Z'));

it.each(['16:00:00', '17:59:59'])('opens with a key for 09:00–11:00 at %s UTC', async (time) => {
  const { key, gate, setTime } = await createGuestFixture(api, WEEKLY_KEY, COMMUNITY);

  await setTime(`2027-01-12T${time}Z`);

  expect((await unlockWithKey(key, gate.door)).status).toBe(200);
});

it.each(['15:59:59', '18:00:00'])('denies a key for 09:00–11:00 at %s UTC', async (time) => {
  const { key, gate, setTime } = await createGuestFixture(api, WEEKLY_KEY, COMMUNITY);

  await setTime(`2027-01-12T${time}Z`);

  expect((await unlockWithKey(key, gate.door)).status).toBe(403);
});

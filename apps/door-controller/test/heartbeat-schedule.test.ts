import { expect, it } from 'vitest';
import { HeartbeatSchedule } from '../src/api/heartbeat-schedule';

function getDelaysMs(roundTripsMs) {
  const schedule = new HeartbeatSchedule();
  return roundTripsMs.map((roundTripMs) => schedule.getNextDelayMs(roundTripMs));
}

it('doubles the delay up to 4 seconds while round trips stay slow', () => {
  expect(getDelaysMs([900, 900, 900, 900, 900])).toEqual([500, 1000, 2000, 4000, 4000]);
});

it('starts over after a fast round trip', () => {
  expect(getDelaysMs([900, 900, 20, 900])).toEqual([500, 1000, 10_000, 500]);
});

import { findRestrictionCode } from '@foyer/contracts/controller-rules';
import { WEEKDAYS } from '@foyer/contracts/weekly-hours';
import { describe, expect, it } from 'vitest';
import { resolveControllerRules } from '#access/door-controllers/controller-rules';

const DAILY_HOURS = [{ weekdays: WEEKDAYS, startTime: '09:00', endTime: '17:00' }];
const NOON_NEXT_YEAR_MS = Date.parse('2028-03-13T12:00:00-04:00');

function resolveRules(changes, now = '2027-03-13T05:00:00Z') {
  const door = { timeZone: 'America/New_York', openingHours: null, holdOpenHours: [], ...changes };
  return resolveControllerRules(door, [], new Date(now));
}

describe('resolveControllerRules', () => {
  it('keeps a weekly hold at its local time across a daylight-saving change', () => {
    const { holdIntervals } = resolveRules({ holdOpenHours: DAILY_HOURS });

    expect(holdIntervals.slice(0, 2).map(({ endMs }) => new Date(endMs).toISOString())).toEqual([
      '2027-03-13T22:00:00.000Z',
      '2027-03-14T21:00:00.000Z',
    ]);
  });

  it.each([
    [{ lockdown: { endsAt: null } }, 'locked_down'],
    [{ closure: { endsAt: null } }, 'door_closed'],
    [{ openingHours: DAILY_HOURS }, 'door_closed'],
    [{ closure: { endsAt: '2027-03-20T00:00:00Z' } }, null],
    [{}, null],
  ])('resolves %j, after a year’s outage, to %s', (changes, expectedCode) => {
    expect(findRestrictionCode(resolveRules(changes), 'resident', NOON_NEXT_YEAR_MS)).toBe(
      expectedCode,
    );
  });

  it('changes the digest of weekly rules once a day', () => {
    const [morning, evening, nextDay] = ['13T00:00', '13T23:59', '14T00:00'].map(
      (time) => resolveRules({ openingHours: DAILY_HOURS }, `2027-03-${time}:00Z`).digest,
    );

    expect(evening).toBe(morning);
    expect(nextDay).not.toBe(evening);
  });
});

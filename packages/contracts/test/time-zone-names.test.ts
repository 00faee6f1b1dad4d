import { expect, it } from 'vitest';
import { findTimeZoneName, listTimeZoneNames } from '../src/time-zone-names';

it.each([
  ['america/los_angeles', 'America/Los_Angeles'],
  ['ASIA/CALCUTTA', 'Asia/Calcutta'],
  ['us/pacific', 'US/Pacific'],
  ['utc', 'UTC'],
  ['PST', 'America/Los_Angeles'],
])('reads %s as %s', (input, expectedName) => {
  expect(findTimeZoneName(input)).toBe(expectedName);
});

it.each(['', 'Oakland', '-08:00', 'constructor'])('finds no time zone named "%s"', (input) => {
  expect(findTimeZoneName(input)).toBeUndefined();
});

it('finds every time zone that Node lists', () => {
  expect(Intl.supportedValuesOf('timeZone').filter((name) => !findTimeZoneName(name))).toEqual([]);
});

it('lists a renamed zone under its current name only', () => {
  const names = listTimeZoneNames().filter((name) => /Kolkata|Calcutta/.test(name));

  expect(names).toEqual(['Asia/Kolkata']);
});

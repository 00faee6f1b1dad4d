import { expect, it } from 'vitest';
import { formatDateTime, formatDateTimeRange, formatTimeAgo } from '../src/time-format';

const timeZone = 'America/Los_Angeles';
const now = new Date('2027-03-05T20:00:00Z');

it.each([
  ['2027-03-06T07:59:00Z', 'Today at 11:59 PM'],
  ['2027-03-06T08:00:00Z', 'Tomorrow at 12:00 AM'],
  ['2027-03-15T17:00:00Z', 'Mon, Mar 15 at 10:00 AM'],
  ['2026-12-31T20:00:00Z', 'Dec 31, 2026 at 12:00 PM'],
])('formats %s in the given time zone as %j', (instant, expectedText) => {
  expect(formatDateTime(instant, timeZone, now)).toBe(expectedText);
});

it.each([
  ['2027-03-05T22:00:00Z', 'Today, 12:00 PM – 2:00 PM'],
  ['2027-03-06T22:00:00Z', 'Today, 12:00 PM – Tomorrow, 2:00 PM'],
])('formats a range that ends at %s as %j', (endsAt, expectedText) => {
  expect(formatDateTimeRange({ startsAt: now, endsAt }, timeZone, now)).toBe(expectedText);
});

it.each([
  ['2027-03-05T19:59:30Z', 'Just now'],
  ['2027-03-05T19:55:00Z', '5 min ago'],
  ['2027-03-05T17:00:00Z', '3 hr ago'],
  ['2027-03-04T18:00:00Z', 'Yesterday'],
])('formats the age of %s as %j', (instant, expectedText) => {
  expect(formatTimeAgo(instant, timeZone, now)).toBe(expectedText);
});

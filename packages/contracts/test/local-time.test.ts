import { expect, it } from 'vitest';
import { createLocalTimeSchema, formatTimestamp } from '../src/local-time';

it.each([
  ['2027-01-15T09:30', 'America/Los_Angeles', '2027-01-15T17:30:00.000Z'],
  ['2027-07-15T09:30', 'America/Los_Angeles', '2027-07-15T16:30:00.000Z'],
  ['2027-01-15T00:00', 'Asia/Kolkata', '2027-01-14T18:30:00.000Z'],
])('reads %s in %s', (text, timeZone, expectedInstant) => {
  expect(createLocalTimeSchema(timeZone).parse(text)).toBe(expectedInstant);
});

it.each(['', '2027-02-30T09:30', '0002-01-15T09:30'])('refuses the local time "%s"', (text) => {
  expect(createLocalTimeSchema('UTC').safeParse(text).success).toBe(false);
});

it.each([
  ['2026-11-01T08:30:00Z', 'America/Los_Angeles', '2026-11-01 01:30:00 -07:00'],
  ['2026-11-01T09:30:00Z', 'America/Los_Angeles', '2026-11-01 01:30:00 -08:00'],
  ['2026-11-01T18:30:05Z', 'Asia/Kolkata', '2026-11-02 00:00:05 +05:30'],
  ['2026-11-01T18:30:05Z', 'UTC', '2026-11-01 18:30:05 +00:00'],
])('formats %s in %s with its offset', (instant, timeZone, expectedText) => {
  expect(formatTimestamp(instant, timeZone)).toBe(expectedText);
});

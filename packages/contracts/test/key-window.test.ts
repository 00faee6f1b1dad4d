import { describe, expect, it } from 'vitest';
import { findKeyWindowError } from '../src/key-window';

const NOW = new Date('2027-01-01T00:00:00Z');

function findError(startsAt, endsAt) {
  const window = { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
  return findKeyWindowError(window, 'America/Los_Angeles', NOW);
}

describe.each([
  ['no offset change', '2027-01-10T10:00:00-08:00', '2027-02-09T10:00:00-08:00'],
  ['the start of daylight saving', '2027-03-01T10:00:00-08:00', '2027-03-31T10:00:00-07:00'],
  ['the end of daylight saving', '2027-10-20T10:00:00-07:00', '2027-11-19T10:00:00-08:00'],
])('a window across %s', (_name, startsAt, latestEnd) => {
  it('may end at the same local time 30 days later', () => {
    expect(findError(startsAt, latestEnd)).toBeUndefined();
  });

  it('may not end a millisecond after that', () => {
    expect(findError(startsAt, Date.parse(latestEnd) + 1)).toBe('A key can last at most 30 days');
  });
});

it('refuses a window that ends when it starts', () => {
  expect(findError('2027-01-10T10:00:00Z', '2027-01-10T10:00:00Z')).toBe(
    'The end must be after the start',
  );
});

it('refuses a window that has already ended', () => {
  expect(findError('2026-12-31T10:00:00Z', NOW)).toBe('This time has already passed');
});

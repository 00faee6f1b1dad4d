import { format } from 'date-fns/format';
import moment from 'moment-timezone';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { fromWallClock, getOffsetMinutes, toWallClock } from '../src/wall-clock';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

describe('getOffsetMinutes', () => {
  it('agrees with moment-timezone on both sides of every transition from 2020 to 2100', () => {
    const [startMs, endMs] = [Date.UTC(2020, 0), Date.UTC(2101, 0)];

    const mismatchedNames = moment.tz.names().filter((name) => {
      const zone = moment.tz.zone(name);
      const transitions = zone.untils.filter((ms) => ms > startMs && ms < endMs);
      const samples = [startMs, ...transitions.flatMap((ms) => [ms - 1, ms]), endMs - 1];
      return samples.some((ms) => getOffsetMinutes(new Date(ms), name) !== -zone.utcOffset(ms));
    });

    expect(mismatchedNames).toEqual([]);
  });

  it.each([
    ['2026-01-15T12:00Z', -480],
    ['2027-01-15T12:00Z', -420],
  ])('follows the end of daylight saving changes in Vancouver at %s', (instant, expectedOffset) => {
    expect(getOffsetMinutes(instant, 'America/Vancouver')).toBe(expectedOffset);
  });

  it('keeps the first offset before 2020', () => {
    expect(getOffsetMinutes('1900-07-01T00:00Z', 'America/Vancouver')).toBe(-480);
  });

  it('keeps the last offset after 2100', () => {
    expect(getOffsetMinutes('2999-07-01T00:00Z', 'America/Los_Angeles')).toBe(-480);
  });

  it('reads a stored name that only ICU defines', () => {
    expect(getOffsetMinutes('2027-07-01T00:00Z', 'SystemV/EST5')).toBe(-300);
  });

  it('throws for an unknown time zone', () => {
    expect(() => getOffsetMinutes(new Date(), 'America/Oakland')).toThrow(
      'timeZone must be an IANA time zone name, got "America/Oakland"',
    );
  });
});

describe('toWallClock', () => {
  it('holds a time that the device’s own time zone skips', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');

    const wallClock = toWallClock('2027-03-14T09:30Z', 'America/Vancouver');

    expect(format(wallClock, 'yyyy-MM-dd HH:mm')).toBe('2027-03-14 02:30');
  });

  it('needs no Intl', () => {
    vi.stubGlobal('Intl', undefined);

    expect(format(toWallClock('2027-07-15T20:00Z', 'Asia/Calcutta'), 'h:mm a')).toBe('1:30 AM');
  });
});

describe('fromWallClock', () => {
  it.each([
    ['an ordinary time', '2027-01-12T09:00', 'America/Vancouver', '2027-01-12T16:00Z'],
    ['a repeated time', '2027-11-07T01:30', 'America/Los_Angeles', '2027-11-07T01:30-07:00'],
    ['the end of a repeat', '2027-11-07T02:00', 'America/Los_Angeles', '2027-11-07T02:00-08:00'],
    ['a skipped time', '2027-03-14T02:30', 'America/Los_Angeles', '2027-03-14T03:00-07:00'],
    ['a skipped midnight', '2026-09-06T00:00', 'America/Santiago', '2026-09-06T01:00-03:00'],
    ['a time before 2020', '1900-01-01T00:00', 'America/Vancouver', '1900-01-01T00:00-08:00'],
    ['a time after 2100', '2999-01-01T00:00', 'America/Vancouver', '2999-01-01T00:00-07:00'],
  ])('converts %s', (_description, localTime, timeZone, expectedInstant) => {
    expect(fromWallClock(new Date(`${localTime}Z`), timeZone)).toEqual(new Date(expectedInstant));
  });
});

import { expect, it } from 'vitest';
import { createDateRangeSchema, getPresetFields } from '../src/date-range';

const TIME_ZONE = 'America/Los_Angeles';
const schema = createDateRangeSchema(TIME_ZONE);

it('reads dates without times as whole local days, also a day of 23 hours', () => {
  expect(schema.parse({ from: '2027-03-14', to: '2027-03-14' })).toEqual({
    from: '2027-03-14T08:00:00.000Z',
    to: '2027-03-15T07:00:00.000Z',
  });
});

it('includes the last minute', () => {
  expect(schema.parse({ to: '2027-03-01', toTime: '09:30' }).to).toBe('2027-03-01T17:31:00.000Z');
});

it.each([
  [{ from: '2027-03-02', to: '2027-03-01' }, 'The end must be after the start'],
  [{ fromTime: '09:00' }, 'Enter a date'],
  [{ from: '0002-03-01' }, 'Enter a date in the years 2000 to 2099'],
  [{ to: '2027-02-30' }, 'Enter a date in the years 2000 to 2099'],
  [{ to: '2027-03-01', toTime: '25:00' }, 'Enter a valid time'],
])('refuses %j with "%s"', (fields, expectedMessage) => {
  expect(schema.safeParse(fields).error.issues[0].message).toBe(expectedMessage);
});

it('counts last night from the community’s date', () => {
  expect(getPresetFields('last_night', TIME_ZONE, new Date('2027-03-02T01:00:00Z'))).toEqual({
    from: '2027-02-28',
    fromTime: '18:00',
    to: '2027-03-01',
    toTime: '07:00',
  });
});

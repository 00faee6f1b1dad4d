import { describe, expect, it } from 'vitest';
import {
  getPresetWindow,
  listDefaultKeyDoors,
  listEntryDoors,
  suggestRenewalEnd,
} from '../src/key-presets';
import { KEY_WINDOW_LIMIT } from '../src/key-window';
import { listPresetDoorIds } from '../src/pass-presets';

describe('the preset window', () => {
  it.each([
    ['two_hours', '2027-03-10T18:20:45-08:00', '2027-03-10T18:20-08:00', '2027-03-10T20:20-08:00'],
    [{ days: 30 }, '2027-03-10T18:20:45-08:00', '2027-03-10T18:20-08:00', '2027-04-09T18:20-07:00'],
    ['today', '2027-03-10T18:20-08:00', '2027-03-10T18:20-08:00', '2027-03-10T23:59:59.999-08:00'],
    [
      'weekend',
      '2027-03-10T18:20-08:00',
      '2027-03-13T00:00-08:00',
      '2027-03-14T23:59:59.999-07:00',
    ],
    [
      'weekend',
      '2027-03-14T18:20-07:00',
      '2027-03-14T18:20-07:00',
      '2027-03-14T23:59:59.999-07:00',
    ],
  ])('%j at %s runs from %s to %s', (preset, now, startsAt, endsAt) => {
    expect(getPresetWindow(preset, 'America/Los_Angeles', new Date(now))).toEqual({
      startsAt: new Date(startsAt),
      endsAt: new Date(endsAt),
    });
  });
});

it.each([
  ['2030-06-04T11:00Z', '2030-06-04T13:00Z', new Date('2030-06-04T15:00Z')],
  ['2030-05-08T12:00Z', '2030-06-07T12:00Z', new Date('2030-07-04T12:00Z')],
  ['2030-06-10T12:00Z', '2030-07-10T12:00Z', null],
])('a key from %s to %s is offered a renewal until %s', (startsAt, endsAt, expectedEnd) => {
  const now = new Date('2030-06-04T12:05Z');

  expect(suggestRenewalEnd({ startsAt, endsAt }, 'UTC', now, KEY_WINDOW_LIMIT)).toEqual(
    expectedEnd,
  );
});

describe('the default doors', () => {
  const doors = [
    { id: 'garage', kind: 'garage', audience: 'all_residents' },
    { id: 'gate', kind: 'gate', audience: 'all_residents' },
    { id: 'main', kind: 'entrance', audience: 'all_residents' },
    { id: 'side', kind: 'entrance', audience: 'all_residents' },
    { id: 'lobby', kind: 'entrance', audience: 'building' },
    { id: 'bikes', kind: 'bike_room', audience: 'building' },
    { id: 'parcels', kind: 'package_room', audience: 'all_residents' },
    { id: 'storage', kind: 'package_room', audience: 'managers' },
  ];

  it('of a key are the way to the unit', () => {
    expect(listEntryDoors(doors).map(({ id }) => id)).toEqual(['gate', 'main', 'lobby']);
  });

  it('of a key leave out the entrance of another building', () => {
    const lobbies = ['North', 'South'].map((building) => ({
      kind: 'entrance',
      audience: 'building',
      building,
    }));

    expect(listDefaultKeyDoors(lobbies, 'South')).toMatchObject([{ building: 'South' }]);
  });

  it('of a carrier’s pass add the residents’ package room', () => {
    expect(listPresetDoorIds('carrier', doors)).toEqual(['gate', 'main', 'lobby', 'parcels']);
  });
});

import { describe, expect, it } from 'vitest';
import { decideAccess } from '../src/access-decision';
import { getDoorStatus, resolveDoorRules } from '../src/door-rules';
import { hasEntranceGap } from '../src/door-warnings';
import { WEEKDAYS } from '../src/weekly-hours';

/** A Tuesday. */
const now = new Date('2030-06-04T04:00:00Z');
const door = {
  id: 'main',
  communityId: 'a',
  kind: 'entrance',
  audience: 'all_residents',
  building: null,
  isShareable: true,
  timeZone: 'UTC',
  openingHours: null,
  holdOpenHours: [],
};
const indefinitely = { endsAt: null, note: null };

function createDailyHours(startTime, endTime) {
  return { weekdays: [...WEEKDAYS], startTime, endTime };
}

function createInterval(start, end) {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

describe('resolveDoorRules', () => {
  const day = createInterval('2030-06-04T00:00Z', '2030-06-05T00:00Z');

  it('closes a door between its opening periods', () => {
    const openingHours = [createDailyHours('06:00', '12:00'), createDailyHours('18:00', '02:00')];

    expect(resolveDoorRules({ ...door, openingHours }, day).closedIntervals).toEqual([
      createInterval('2030-06-04T02:00Z', '2030-06-04T06:00Z'),
      createInterval('2030-06-04T12:00Z', '2030-06-04T18:00Z'),
    ]);
  });

  it('ends a scheduled hold at its local time across a daylight-saving change', () => {
    const holdOpenHours = [{ weekdays: ['sat'], startTime: '22:00', endTime: '06:00' }];
    const weekend = createInterval('2030-03-09T00:00Z', '2030-03-11T00:00Z');

    const rules = resolveDoorRules(
      { ...door, timeZone: 'America/Los_Angeles', holdOpenHours },
      weekend,
    );

    expect(rules.holdIntervals).toEqual([
      createInterval('2030-03-09T22:00-08:00', '2030-03-10T06:00-07:00'),
    ]);
  });

  it.each(['lockdown', 'closure', 'holdSuspension'])('holds no door open during a %s', (name) => {
    const rules = {
      ...door,
      holdOpenHours: [createDailyHours('09:00', '17:00')],
      [name]: { endsAt: '2030-06-04T12:00:00Z', note: null },
    };

    expect(resolveDoorRules(rules, day).holdIntervals).toEqual([
      createInterval('2030-06-04T12:00Z', '2030-06-04T17:00Z'),
    ]);
  });
});

describe('getDoorStatus', () => {
  it('says when a door opens next', () => {
    const openingHours = [{ weekdays: ['mon'], startTime: '06:00', endTime: '22:00' }];

    expect(getDoorStatus({ ...door, openingHours }, now)).toEqual({
      state: 'outside_hours',
      endsAt: '2030-06-10T06:00:00.000Z',
      note: null,
    });
  });

  it.each(['lockdown', 'closure', 'hold'])('ignores a %s from its end', (name) => {
    const rules = { ...door, [name]: { endsAt: now.toISOString(), note: null } };

    expect(getDoorStatus(rules, now).state).toBe('normal');
  });
});

describe('decideAccess', () => {
  const createMember = (role) => ({ communityId: 'a', role, groupDoorIds: [], endedAt: null });
  const key = { doorIds: ['main'], startsAt: now, endsAt: new Date('2030-06-10T00:00:00Z') };
  const subjects = {
    resident: { kind: 'member', member: createMember('resident') },
    call: { kind: 'call', member: createMember('resident'), participation: 'active' },
    technician: { kind: 'member', member: createMember('technician') },
    manager: { kind: 'member', member: createMember('manager') },
    managerGuest: { kind: 'key', key, issuer: createMember('manager'), timeZone: 'UTC' },
    pass: { kind: 'key', key, issuer: null, timeZone: 'UTC' },
  };

  it.each([
    ['without rules', {}, ['resident', 'call', 'technician', 'manager', 'managerGuest', 'pass']],
    [
      'that is not shareable',
      { isShareable: false },
      ['resident', 'call', 'technician', 'manager', 'pass'],
    ],
    [
      'outside its hours',
      { openingHours: [createDailyHours('06:00', '22:00')] },
      ['technician', 'manager', 'pass'],
    ],
    ['that is closed', { closure: indefinitely }, ['technician', 'manager', 'pass']],
    ['that is locked down', { lockdown: indefinitely }, ['manager']],
  ])('admits the right subjects at a door %s', (_title, rules, expectedNames) => {
    const admittedNames = Object.keys(subjects).filter(
      (name) => !decideAccess({ subject: subjects[name], door: { ...door, ...rules }, now }).denial,
    );

    expect(admittedNames).toEqual(expectedNames);
  });
});

describe('hasEntranceGap', () => {
  const dayDoor = { ...door, openingHours: [createDailyHours('06:00', '22:00')] };

  it.each([
    ['is always open', {}, false],
    ['covers the night', { openingHours: [createDailyHours('22:00', '06:00')] }, false],
    ['covers part of the night', { openingHours: [createDailyHours('22:00', '05:00')] }, true],
    ['is a gym', { kind: 'gym' }, true],
    ['is for one building', { audience: 'building', building: 'North' }, true],
  ])('judges a daytime entrance whose only alternative %s', (_title, changes, expectedResult) => {
    expect(hasEntranceGap(dayDoor, [door, { ...door, id: 'side', ...changes }], now)).toBe(
      expectedResult,
    );
  });
});

import { describe, expect, it } from 'vitest';
import { decideAccess } from '../src/access-decision';

/** A Tuesday. */
const now = new Date('2030-06-04T12:00:00Z');
const door = {
  id: 'lobby',
  communityId: 'a',
  audience: 'building',
  building: 'North',
  isShareable: true,
  timeZone: 'UTC',
  holdOpenHours: [],
};
const resident = {
  communityId: 'a',
  role: 'resident',
  groupDoorIds: [],
  building: 'North',
  endedAt: null,
};
const southResident = { ...resident, building: 'South' };
const formerResident = { ...resident, endedAt: now };
const activeKey = {
  doorIds: ['lobby'],
  startsAt: new Date('2030-06-01T00:00:00Z'),
  endsAt: new Date('2030-06-10T00:00:00Z'),
  delivery: false,
  weeklyHours: null,
  usedAt: null,
  revokedAt: null,
};

function getOutcome(subject) {
  return decideAccess({ subject, door, now }).denial?.code ?? 'granted';
}

describe('a member', () => {
  it.each([
    ['of the door’s building', 'granted', resident],
    ['of another building', 'door_not_allowed', southResident],
    ['who has moved out', 'door_not_allowed', formerResident],
  ])('%s gets %s', (_title, expectedOutcome, member) => {
    expect(getOutcome({ kind: 'member', member })).toBe(expectedOutcome);
  });
});

describe('a call', () => {
  it.each([
    ['active', 'granted'],
    ['not_called', 'not_found'],
    ['ended', 'call_ended'],
    ['answered_elsewhere', 'answered_elsewhere'],
  ])('with the participation %s gets %s', (participation, expectedOutcome) => {
    expect(getOutcome({ kind: 'call', member: resident, participation })).toBe(expectedOutcome);
  });

  it('opens no door that its participant may not open', () => {
    const subject = { kind: 'call', member: southResident, participation: 'active' };

    expect(getOutcome(subject)).toBe('door_not_allowed');
  });
});

describe('a key', () => {
  const subject = { kind: 'key', key: activeKey, issuer: resident, timeZone: 'UTC' };
  const weeklyHours = { weekdays: ['tue'], startTime: '12:01', endTime: '14:00' };

  it.each([
    ['that is active', 'granted', {}],
    ['before its start', 'scheduled', { startsAt: new Date('2030-06-05T00:00:00Z') }],
    ['at its end', 'expired', { endsAt: now }],
    ['after its single use', 'used', { usedAt: now }],
    ['after its revocation', 'revoked', { revokedAt: now }],
    ['before its weekly hours', 'outside_hours', { weeklyHours }],
    ['for another door', 'door_not_allowed', { doorIds: ['garage'] }],
  ])('%s gets %s', (_title, expectedOutcome, changes) => {
    expect(getOutcome({ ...subject, key: { ...activeKey, ...changes } })).toBe(expectedOutcome);
  });

  it.each([
    ['has moved out', 'revoked', formerResident],
    ['has lost the door', 'door_not_allowed', southResident],
  ])('whose issuer %s gets %s', (_title, expectedOutcome, issuer) => {
    expect(getOutcome({ ...subject, issuer })).toBe(expectedOutcome);
  });
});

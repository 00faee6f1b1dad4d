import { describe, expect, it } from 'vitest';
import { isEntitledToDoor } from '../src/door-access';

const resident = {
  communityId: 'a',
  role: 'resident',
  groupDoorIds: [],
  building: 'North',
  endedAt: null,
};
const manager = {
  communityId: 'a',
  role: 'manager',
  groupDoorIds: [],
  building: null,
  endedAt: null,
};
const sharedDoor = { communityId: 'a', audience: 'all_residents', building: null };
const northDoor = { communityId: 'a', audience: 'building', building: 'North' };
const managerDoor = { communityId: 'a', audience: 'managers', building: null };

describe('isEntitledToDoor', () => {
  it.each([
    ['a resident at a door for all residents', resident, sharedDoor],
    ['a resident at a door of their building', resident, northDoor],
    [
      'a resident whose building differs only in case',
      { ...resident, building: 'NORTH' },
      northDoor,
    ],
    ['a manager at a building door', manager, northDoor],
    ['a manager at a door for managers', manager, managerDoor],
  ])('allows %s', (_title, member, door) => {
    expect(isEntitledToDoor(member, door)).toBe(true);
  });

  it.each([
    ['a resident of another building', { ...resident, building: 'South' }, northDoor],
    ['a resident without a building at a building door', { ...resident, building: '' }, northDoor],
    ['a resident at a door for managers', resident, managerDoor],
    ['a manager of another community', { ...manager, communityId: 'b' }, sharedDoor],
    ['a manager whose membership has ended', { ...manager, endedAt: new Date(0) }, sharedDoor],
  ])('denies %s', (_title, member, door) => {
    expect(isEntitledToDoor(member, door)).toBe(false);
  });
});

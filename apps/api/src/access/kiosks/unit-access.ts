import { type DoorAccessPolicy, isEntitledToDoor } from '@foyer/contracts/door-access';

/** Whether anyone who moved into the unit would have the door, without an access group. */
export function isUnitEntitledToDoor(
  { building }: { building: string },
  door: DoorAccessPolicy,
): boolean {
  return isEntitledToDoor(
    {
      communityId: door.communityId,
      role: 'resident',
      building,
      groupDoorIds: [],
      startsAt: null,
      endsAt: null,
      endedAt: null,
    },
    door,
  );
}

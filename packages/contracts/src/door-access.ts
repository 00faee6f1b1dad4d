import { hasPermission, type PermissionHolder } from './permissions';

export const DOOR_AUDIENCES = ['all_residents', 'building', 'managers'] as const;
export type DoorAudience = (typeof DOOR_AUDIENCES)[number];

/** Everything about a membership that decides its doors. */
export interface MemberAccess extends PermissionHolder {
  communityId: string;
  /** The doors of the member's access groups. */
  groupDoorIds: string[];
  /** Building of the member's unit, or null for a member without a unit. */
  building: string | null;
  /** The move-in and the scheduled move-out. They decide when the member's doors open, not which. */
  startsAt: Date | null;
  endsAt: Date | null;
  /** When a member of staff leaves their unit. Their keys end then, and their own doors stay. */
  residencyEndsAt?: Date | null;
  endedAt: Date | null;
}

export interface DoorAccessPolicy {
  id: string;
  communityId: string;
  audience: DoorAudience;
  building: string | null;
}

export function isCurrentMember(member: MemberAccess): boolean {
  return member.endedAt === null;
}

/**
 * Whether `door` is one of the member's doors: listed for them, offered on their keys and given a
 * BLE credential. decideAccess says whether it opens now.
 */
export function isEntitledToDoor(member: MemberAccess, door: DoorAccessPolicy): boolean {
  if (!isCurrentMember(member) || member.communityId !== door.communityId) return false;
  if (hasPermission(member, 'doors.open_all')) return true;
  if (!hasPermission(member, 'doors.open')) return false;
  if (door.audience === 'all_residents' || member.groupDoorIds.includes(door.id)) return true;
  if (!isResidentDoor(door)) return false;
  if (hasPermission(member, 'doors.open_every_building')) return true;
  if (!member.building) return false;
  return member.building.toLowerCase() === door.building?.toLowerCase();
}

/** Whether the door is shared by the residents of the community, or of one of its buildings. */
export function isResidentDoor(door: Pick<DoorAccessPolicy, 'audience'>): boolean {
  return door.audience !== 'managers';
}

/** For a member with `passes.issue`. The doors of their access groups are theirs alone. */
export function canIssuePassFor(
  issuer: PermissionHolder,
  door: Pick<DoorAccessPolicy, 'audience'>,
): boolean {
  return isResidentDoor(door) || hasPermission(issuer, 'doors.open_all');
}

/** Whether the member opens their doors outside opening hours and during a closure. */
export function isExemptFromHours(member: PermissionHolder): boolean {
  return hasPermission(member, 'doors.open_after_hours');
}

export function isExemptFromLockdown(member: PermissionHolder): boolean {
  return hasPermission(member, 'doors.open_all');
}

import type { Role } from './users';

export const DOOR_AUDIENCES = ['all_residents', 'building', 'managers'] as const;
export type DoorAudience = (typeof DOOR_AUDIENCES)[number];

export interface DoorAccessSubject {
  communityId: string;
  role: Role;
  /** Building of the member's unit, or null for a member without a unit. */
  building: string | null;
}

export interface DoorAccessPolicy {
  communityId: string;
  audience: DoorAudience;
  building: string | null;
}

/** The only rule for a member's doors. Taps, shared keys and BLE credentials all use it. */
export function canOpenDoor(member: DoorAccessSubject, door: DoorAccessPolicy): boolean {
  if (member.communityId !== door.communityId) return false;
  if (member.role === 'manager' || door.audience === 'all_residents') return true;
  if (door.audience === 'managers' || !member.building) return false;
  return member.building.toLowerCase() === door.building?.toLowerCase();
}

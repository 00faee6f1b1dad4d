import { ROLES, type Role } from './users';

const PERMISSIONS = [
  'access_groups.manage',
  'access_log.read',
  'activity.read',
  'api_keys.manage',
  'audit_log.read',
  'calls.answer',
  'community.manage',
  'community.read',
  'devices.manage',
  'directions.edit_own',
  'directions.manage',
  'doors.lock_down',
  'doors.manage',
  'doors.monitor',
  'doors.open',
  'doors.open_after_hours',
  'doors.open_all',
  'doors.open_every_building',
  'entry_photos.recall',
  'household.edit_own',
  'keys.manage',
  'keys.share',
  'membership.edit_own',
  'notices.post',
  'notifications.read',
  'office_calls.answer',
  'overview.read',
  'passes.issue',
  'perks.manage',
  'perks.read',
  'perks.use',
  'photos.upload',
  'posts.read',
  'privacy.manage',
  'residents.manage',
  'residents.read',
  'rewards.hand_over',
  'rosters.import',
  'staff.manage',
  'tickets.open_board',
  'tickets.participate',
  'tickets.submit',
  'tickets.submit_as_staff',
  'tickets.work',
  'units.manage',
  'units.read',
  'videos.manage',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

const COMMON_PERMISSIONS: readonly Permission[] = [
  'activity.read',
  'community.read',
  'doors.open',
  'membership.edit_own',
  'notifications.read',
  'photos.upload',
  'tickets.participate',
];

/** No staff role includes these. Staff have them only while they live in a unit. */
export const UNIT_PERMISSIONS: readonly Permission[] = [
  'directions.edit_own',
  'household.edit_own',
  'keys.share',
  'perks.use',
];

const PERMISSIONS_BY_ROLE: Record<Role, readonly Permission[]> = {
  resident: [
    ...COMMON_PERMISSIONS,
    ...UNIT_PERMISSIONS,
    'calls.answer',
    'perks.read',
    'posts.read',
    'tickets.submit',
  ],
  manager: PERMISSIONS.filter((permission) => !UNIT_PERMISSIONS.includes(permission)),
  concierge: [
    ...COMMON_PERMISSIONS,
    'calls.answer',
    'doors.monitor',
    'doors.open_after_hours',
    'doors.open_every_building',
    'notices.post',
    'office_calls.answer',
    'passes.issue',
    'posts.read',
    'residents.read',
    'rewards.hand_over',
    'tickets.open_board',
    'tickets.submit',
    'tickets.submit_as_staff',
    'units.read',
  ],
  technician: [
    ...COMMON_PERMISSIONS,
    'doors.monitor',
    'doors.open_after_hours',
    'doors.open_every_building',
    'tickets.open_board',
    'tickets.work',
  ],
};

export interface PermissionHolder {
  role: Role;
  /** A member with a unit has a resident's permissions in addition to those of `role`. */
  unitId?: string | null;
  /** While the user lacks the authenticator that the community requires, `role` grants nothing. */
  needsAuthenticator?: boolean;
}

/** The only source of what a member may do, for the API and the apps alike. */
export function hasPermission(member: PermissionHolder, permission: Permission): boolean {
  if (member.unitId && PERMISSIONS_BY_ROLE.resident.includes(permission)) return true;
  return !member.needsAuthenticator && PERMISSIONS_BY_ROLE[member.role].includes(permission);
}

/** For a query that selects members by permission. */
export function listRolesWithPermission(permission: Permission): Role[] {
  return ROLES.filter((role) => hasPermission({ role }, permission));
}

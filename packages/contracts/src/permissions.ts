import { ROLES, type Role } from './users';

export const PERMISSIONS = [
  'access_log.read',
  'activity.read',
  'calls.answer',
  'community.manage',
  'community.read',
  'devices.manage',
  'directions.edit_own',
  'directions.manage',
  'doors.manage',
  'doors.open',
  'doors.open_all',
  'entry_photos.recall',
  'household.edit_own',
  'keys.manage',
  'keys.share',
  'membership.edit_own',
  'notices.post',
  'notifications.read',
  'overview.read',
  'perks.manage',
  'perks.read',
  'perks.use',
  'photos.upload',
  'posts.read',
  'residents.manage',
  'residents.read',
  'rewards.hand_over',
  'rosters.import',
  'staff.manage',
  'tickets.submit',
  'tickets.work',
  'units.manage',
  'units.read',
  'videos.manage',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

const PERMISSIONS_BY_ROLE: Record<Role, readonly Permission[]> = {
  resident: [
    'activity.read',
    'calls.answer',
    'community.read',
    'directions.edit_own',
    'doors.open',
    'household.edit_own',
    'keys.share',
    'membership.edit_own',
    'notifications.read',
    'perks.read',
    'perks.use',
    'photos.upload',
    'posts.read',
    'tickets.submit',
  ],
  manager: PERMISSIONS,
};

/** The only source of what a role may do, for the API and the apps alike. */
export function hasPermission(member: { role: Role }, permission: Permission): boolean {
  return PERMISSIONS_BY_ROLE[member.role].includes(permission);
}

/** For a query that selects members by permission. */
export function listRolesWithPermission(permission: Permission): Role[] {
  return ROLES.filter((role) => hasPermission({ role }, permission));
}

import {
  hasPermission,
  listRolesWithPermission,
  type Permission,
} from '@foyer/contracts/permissions';
import { ROLES, STAFF_ROLES } from '@foyer/contracts/users';
import { eq, inArray, isNotNull, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { foldSearchExpression } from '#platform/database/search-text';
import { hasAuthenticator } from '../authenticators/authenticators.tables';
import { communities } from '../communities/communities.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';

export const roleEnum = pgEnum('role', ROLES);

/**
 * An ended membership stays as the record of the move-out. Joining again creates a new row. For a
 * resident without an account, userId names a `users` row to which nobody can sign in.
 */
export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    communityId: uuid()
      .notNull()
      .references(() => communities.id),
    unitId: uuid().references(() => units.id),
    role: roleEnum().notNull(),
    /** The name that staff see. Only a manager changes it. */
    nameOnRecord: text().notNull().default(''),
    /** A number in E.164 that a manager entered for kiosk calls. */
    callPhone: text(),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(
        foldSearchExpression(sql`name_on_record || ' ' || coalesce(call_phone, '')`),
      ),
    dnd: boolean().notNull().default(false),
    bleAutoUnlock: boolean().notNull().default(false),
    listedInDirectory: boolean().notNull().default(false),
    pointsBalance: integer().notNull().default(0),
    createdAt: timestamp(INSTANT).notNull(),
    /** The move-in. null means createdAt. */
    startsAt: timestamp(INSTANT),
    /** The scheduled end of the membership. Access ends at this instant, and a job then copies it to endedAt. */
    endsAt: timestamp(INSTANT),
    /** The scheduled move-out of a member of staff. It ends their residency, and they keep the role. */
    residencyEndsAt: timestamp(INSTANT),
    endedAt: timestamp(INSTANT),
    /** Who ended the membership or scheduled its end. */
    endedByUserId: uuid().references(() => users.id),
    privacyAcceptedAt: timestamp(INSTANT),
    /** Once it is set, the community must not see the user, whose account may still be in use. */
    erasedAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex('memberships_current_unique')
      .on(table.userId, table.communityId)
      .where(isNull(table.endedAt)),
    index('memberships_community_index').on(table.communityId, table.role),
    index('memberships_occupancy_index').on(
      table.communityId,
      table.endedAt,
      table.unitId,
      table.userId,
      table.searchText,
    ),
    index('memberships_user_index').on(table.userId),
    index('memberships_unit_index').on(table.unitId),
    index('memberships_ended_index')
      .on(table.unitId, table.endedAt)
      .where(isNotNull(table.endedAt)),
    index('memberships_ending_index')
      .on(table.endsAt)
      .where(sql`${table.endsAt} is not null and ${table.endedAt} is null`),
    index('memberships_residency_ending_index')
      .on(table.residencyEndsAt)
      .where(isNotNull(table.residencyEndsAt)),
    check(
      'memberships_resident_has_unit',
      sql`${table.role} <> 'resident' or ${table.unitId} is not null`,
    ),
    check('memberships_points_balance_not_negative', sql`${table.pointsBalance} >= 0`),
  ],
);

export type MembershipRow = typeof memberships.$inferSelect;

/** Ignores startsAt and endsAt. Whatever opens, rings or lists a member uses isActiveMembership. */
export const isCurrentMembership = isNull(memberships.endedAt);

/** Matches present and future members at `now`, which is a Date or a placeholder. */
export function hasNotMovedOut(now: Date | SQL): SQL {
  return sql`(${isCurrentMembership} and coalesce(${memberships.endsAt} > ${now}, true))`;
}

/** Matches members who have moved in and have not moved out at `now`. */
export function isActiveMembership(now: Date | SQL): SQL {
  return sql`(${hasNotMovedOut(now)} and coalesce(${memberships.startsAt} <= ${now}, true))`;
}

/** Matches the active members who have not left their unit at `now`. */
export function isActiveResidency(now: Date | SQL): SQL {
  return sql`(${isActiveMembership(now)} and coalesce(${memberships.residencyEndsAt} > ${now}, true))`;
}

/** getMoveOutTime as an expression on `memberships`. */
export const moveOutTime: SQL<Date | null> =
  sql`least(${memberships.endsAt}, ${memberships.residencyEndsAt})`.mapWith(memberships.endsAt);

export function isCommunityMember(communityId: string | SQLWrapper): SQL {
  return sql`${memberships.communityId} = ${communityId} and ${isCurrentMembership}`;
}

/** Joins `units`. Without communityId, the planner may hash the units of every community. */
export const isMemberUnit = sql`${eq(units.id, memberships.unitId)}
  and ${eq(units.communityId, memberships.communityId)}`;

const requiresAuthenticator = sql`(select ${communities.requiresAuthenticator} from ${communities}
  where ${eq(communities.id, memberships.communityId)})`;

/** PermissionHolder.needsAuthenticator as a condition on `memberships`. */
export const needsAuthenticator = sql<boolean>`(${inArray(memberships.role, STAFF_ROLES)}
  and ${requiresAuthenticator} and not ${hasAuthenticator(memberships.userId)})`;

/** hasPermission as a condition on `memberships`. */
export function isGrantedPermission(permission: Permission): SQL {
  const hasRole = inArray(memberships.role, listRolesWithPermission(permission));
  const isGrantedByRole = sql`(${hasRole} and not ${needsAuthenticator})`;
  if (!hasPermission({ role: 'resident' }, permission)) return isGrantedByRole;
  return sql`(${isGrantedByRole} or ${isNotNull(memberships.unitId)})`;
}

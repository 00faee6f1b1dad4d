import {
  hasPermission,
  listRolesWithPermission,
  type Permission,
} from '@foyer/contracts/permissions';
import { ROLES } from '@foyer/contracts/users';
import { inArray, isNotNull, isNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { INSTANT } from '#platform/database/columns';
import { communities } from '../communities/communities.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';

export const roleEnum = pgEnum('role', ROLES);

/** An ended membership stays as the record of the move-out. Joining again creates a new row. */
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
    dnd: boolean().notNull().default(false),
    bleAutoUnlock: boolean().notNull().default(false),
    listedInDirectory: boolean().notNull().default(false),
    pointsBalance: integer().notNull().default(0),
    createdAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT),
    endedByUserId: uuid().references(() => users.id),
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
    ),
    index('memberships_user_index').on(table.userId),
    index('memberships_unit_index').on(table.unitId),
    index('memberships_ended_index')
      .on(table.unitId, table.endedAt)
      .where(isNotNull(table.endedAt)),
    check(
      'memberships_resident_has_unit',
      sql`${table.role} <> 'resident' or ${table.unitId} is not null`,
    ),
    check('memberships_points_balance_not_negative', sql`${table.pointsBalance} >= 0`),
  ],
);

export type MembershipRow = typeof memberships.$inferSelect;

export const isCurrentMembership = isNull(memberships.endedAt);

export function isCommunityMember(communityId: string | SQLWrapper): SQL {
  return sql`${memberships.communityId} = ${communityId} and ${isCurrentMembership}`;
}

/** hasPermission as a condition on `memberships`. */
export function isGrantedPermission(permission: Permission): SQL {
  const isGrantedByRole = inArray(memberships.role, listRolesWithPermission(permission));
  if (!hasPermission({ role: 'resident' }, permission)) return isGrantedByRole;
  return sql`(${isGrantedByRole} or ${isNotNull(memberships.unitId)})`;
}

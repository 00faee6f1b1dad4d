import type { ExpectedResident, Manager, Member, MoveOut } from '@foyer/contracts/households';
import { STAFF_ROLES } from '@foyer/contracts/users';
import { and, desc, eq, inArray, ne, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import {
  isCommunityMember,
  isCurrentMembership,
  memberships,
} from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { expectedResidents, hasNotJoined } from '../expected-residents/expected-residents.tables';
import { buildJoinStatus, type InviteScope } from '../invites/join-status';

export type MemberRow = Omit<Member, 'joinedAt'> & { unitId: string | null; joinedAt: Date };

type MoveOutRow = Omit<MoveOut, 'endedAt'> & { endedAt: Date };

const MEMBER_COLUMNS = {
  id: memberships.id,
  unitId: memberships.unitId,
  displayName: users.displayName,
  email: users.email,
  phone: users.phone,
  role: memberships.role,
  joinedAt: memberships.createdAt,
};

export function selectUnitMembers({ orm }: Executor, unitIds: string[]): Promise<MemberRow[]> {
  return orm
    .select(MEMBER_COLUMNS)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(inArray(memberships.unitId, unitIds), isCurrentMembership))
    .orderBy(memberships.createdAt);
}

export function selectExpectedResidents(
  { orm }: Executor,
  scope: InviteScope,
  unitIds: string[],
): Promise<(ExpectedResident & { unitId: string })[]> {
  const { id, unitId, displayName, email, phone } = expectedResidents;
  return orm
    .select({ id, unitId, displayName, email, phone, status: buildJoinStatus(scope) })
    .from(expectedResidents)
    .where(and(inArray(unitId, unitIds), hasNotJoined))
    .orderBy(displayName);
}

export function selectMoveOuts({ orm }: Executor, unitId: string): Promise<MoveOutRow[]> {
  const actors = alias(users, 'actors');
  return orm
    .select({
      id: memberships.id,
      displayName: users.displayName,
      endedAt: sql`${memberships.endedAt}`.mapWith(memberships.endedAt),
      endedByName: actors.displayName,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(actors, and(eq(actors.id, memberships.endedByUserId), ne(actors.id, users.id)))
    .where(and(eq(memberships.unitId, unitId), not(isCurrentMembership)))
    .orderBy(desc(memberships.endedAt));
}

export function selectManagers(
  { orm }: Executor,
  communityId: string,
): Promise<(MemberRow & Pick<Manager, 'unit'>)[]> {
  return orm
    .select({ ...MEMBER_COLUMNS, unit: { building: units.building, label: units.label } })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(and(isCommunityMember(communityId), inArray(memberships.role, STAFF_ROLES)))
    .orderBy(memberships.createdAt, memberships.id);
}

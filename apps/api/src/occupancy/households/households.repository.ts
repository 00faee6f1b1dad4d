import type { ExpectedResident, Manager, Member, MoveOut } from '@foyer/contracts/households';
import { STAFF_ROLES } from '@foyer/contracts/users';
import { and, desc, eq, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { hasAuthenticator } from '#identity/authenticators/authenticators.tables';
import { hasNotMovedOut, memberships, moveOutTime } from '#identity/memberships/memberships.tables';
import { buildNameOnRecord } from '#identity/memberships/name-on-record';
import type { Period } from '#identity/memberships/period-fields';
import { units } from '#identity/units/units.tables';
import { isActiveAccount, users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { expectedResidents, hasNotJoined } from '../expected-residents/expected-residents.tables';
import { buildJoinStatus, type InviteScope } from '../invites/join-status';

export type MemberRow = Omit<Member, 'joinedAt' | keyof Period> &
  Period & { unitId: string | null; joinedAt: Date };

export type ListedRow = Omit<ExpectedResident, keyof Period> & Period & { unitId: string };

type MoveOutRow = Omit<MoveOut, 'endedAt'> & { endedAt: Date };

export const MEMBER_COLUMNS = {
  id: memberships.id,
  unitId: memberships.unitId,
  displayName: memberships.nameOnRecord,
  email: users.email,
  phone: users.phone,
  role: memberships.role,
  joinedAt: memberships.createdAt,
  startsAt: memberships.startsAt,
  endsAt: moveOutTime,
  hasAccount: sql<boolean>`${isActiveAccount}`,
  callPhone: memberships.callPhone,
  listedInDirectory: memberships.listedInDirectory,
};

/** Includes members who have yet to move in. */
export function selectUnitMembers(
  { orm }: Executor,
  unitIds: string[],
  now: Date,
): Promise<MemberRow[]> {
  return orm
    .select(MEMBER_COLUMNS)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(inArray(memberships.unitId, unitIds), hasNotMovedOut(now)))
    .orderBy(memberships.createdAt);
}

export function selectExpectedResidents(
  { orm }: Executor,
  scope: InviteScope,
  unitIds: string[],
): Promise<ListedRow[]> {
  const { id, unitId, displayName, email, phone, startsAt, endsAt } = expectedResidents;
  return orm
    .select({
      id,
      unitId,
      displayName,
      email,
      phone,
      startsAt,
      endsAt,
      locale: expectedResidents.locale,
      status: buildJoinStatus(scope),
    })
    .from(expectedResidents)
    .where(and(inArray(unitId, unitIds), hasNotJoined))
    .orderBy(displayName);
}

/** Includes a scheduled move-out from its instant on, whether or not it has been carried out. */
export function selectMoveOuts(
  { orm }: Executor,
  unitId: string,
  now: Date,
): Promise<MoveOutRow[]> {
  const leavers = alias(memberships, 'leavers');
  const endedAt = sql`coalesce(${leavers.endedAt}, ${leavers.endsAt})`.mapWith(leavers.endedAt);
  const managerUserId = sql`nullif(${leavers.endedByUserId}, ${leavers.userId})`;
  return orm
    .select({
      id: leavers.id,
      displayName: leavers.nameOnRecord,
      endedAt,
      endedByName: buildNameOnRecord(managerUserId, leavers.communityId),
    })
    .from(leavers)
    .where(
      and(eq(leavers.unitId, unitId), or(isNotNull(leavers.endedAt), lte(leavers.endsAt, now))),
    )
    .orderBy(desc(endedAt));
}

export function selectManagers(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<(MemberRow & Pick<Manager, 'unit' | 'hasAuthenticator'>)[]> {
  return orm
    .select({
      ...MEMBER_COLUMNS,
      unit: { id: units.id, building: units.building, label: units.label },
      hasAuthenticator: hasAuthenticator(users.id),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(
      and(
        eq(memberships.communityId, communityId),
        hasNotMovedOut(now),
        inArray(memberships.role, STAFF_ROLES),
      ),
    )
    .orderBy(memberships.createdAt, memberships.id);
}

import type { PageQuery } from '@foyer/contracts/common';
import type { HouseholdRequest, OwnRequest } from '@foyer/contracts/household-requests';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  ne,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import { expectedResidents } from '../expected-residents/expected-residents.tables';
import { hasEmailInvite, type InviteScope } from '../invites/join-status';
import {
  type HouseholdRequestRow,
  householdRequests as requests,
} from './household-requests.tables';

export type DetailedRequestRow = HouseholdRequestRow &
  Pick<HouseholdRequest, 'requesterName' | 'phone' | 'unit'>;

function selectRequests(
  { orm }: Executor,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<DetailedRequestRow[]> {
  return orm
    .select({
      ...getTableColumns(requests),
      requesterName: sql<string>`coalesce(${memberships.nameOnRecord}, ${requests.displayName})`,
      phone: users.phone,
      unit: { id: units.id, building: units.building, label: units.label },
    })
    .from(requests)
    .leftJoin(memberships, eq(memberships.id, requests.membershipId))
    .leftJoin(users, eq(users.id, requests.applicantUserId))
    .innerJoin(units, eq(units.id, requests.unitId))
    .where(condition)
    .orderBy(desc(requests.createdAt), desc(requests.id))
    .limit(rowLimit);
}

export async function findRequest(
  executor: Executor,
  communityId: string,
  id: string,
): Promise<DetailedRequestRow | undefined> {
  const condition = and(eq(requests.communityId, communityId), eq(requests.id, id));
  const [row] = await selectRequests(executor, condition, 1);
  return row;
}

export function selectPendingPage(
  executor: Executor,
  communityId: string,
  { cursor, limit }: PageQuery,
): Promise<DetailedRequestRow[]> {
  const condition = and(
    eq(requests.communityId, communityId),
    eq(requests.state, 'pending'),
    buildCursorCondition(cursor, requests.createdAt, requests.id),
  );
  return selectRequests(executor, condition, limit + 1);
}

export function selectPendingRequests(
  { orm }: Executor,
  unitIds: string[],
): Promise<HouseholdRequestRow[]> {
  return orm
    .select()
    .from(requests)
    .where(and(inArray(requests.unitId, unitIds), eq(requests.state, 'pending')))
    .orderBy(requests.createdAt);
}

export function selectInviteRequests(
  { orm }: Executor,
  inviteId: string,
): Promise<HouseholdRequestRow[]> {
  return orm.select().from(requests).where(eq(requests.inviteId, inviteId));
}

/** An approved request is listed only while its person has an invite to accept. */
export function selectOwnRequests(
  { orm }: Executor,
  scope: InviteScope,
  { membershipId, decidedAfter }: { membershipId: string; decidedAfter: Date },
): Promise<OwnRequest[]> {
  const { id, kind, displayName, email, state } = requests;
  const hasInvite = sql<boolean>`(${expectedResidents.email} = ${email} and ${hasEmailInvite(scope)}) is true`;
  return orm
    .select({ id, kind, displayName, email, state, hasInvite })
    .from(requests)
    .leftJoin(expectedResidents, eq(expectedResidents.id, requests.expectedResidentId))
    .where(
      and(
        eq(requests.membershipId, membershipId),
        or(eq(state, 'pending'), gt(requests.decidedAt, decidedAfter)),
        // An approved request loses its expectedResidentId when management removes the person.
        or(ne(state, 'approved'), and(eq(kind, 'invite'), isNotNull(requests.expectedResidentId))),
      ),
    )
    .orderBy(desc(requests.createdAt));
}

export async function insertRequest(
  { orm }: Executor,
  row: typeof requests.$inferInsert,
): Promise<HouseholdRequestRow> {
  return getOnlyRow(await orm.insert(requests).values(row).returning());
}

export async function updateRequest(
  { orm }: Executor,
  id: string,
  changes: Partial<HouseholdRequestRow>,
): Promise<void> {
  await orm.update(requests).set(changes).where(eq(requests.id, id));
}

import type { PageQuery } from '@foyer/contracts/common';
import type { HouseholdRequest, OwnHousehold } from '@foyer/contracts/household-requests';
import { and, desc, eq, getTableColumns, gt, isNotNull, ne, or, type SQL } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import {
  type HouseholdRequestRow,
  householdRequests as requests,
} from './household-requests.tables';

export type DetailedRequestRow = HouseholdRequestRow &
  Pick<HouseholdRequest, 'requesterName' | 'unit'>;

function selectRequests(
  { orm }: Executor,
  condition: SQL | undefined,
  rowLimit: number,
): Promise<DetailedRequestRow[]> {
  return orm
    .select({
      ...getTableColumns(requests),
      requesterName: memberships.nameOnRecord,
      unit: { id: units.id, building: units.building, label: units.label },
    })
    .from(requests)
    .innerJoin(memberships, eq(memberships.id, requests.membershipId))
    .innerJoin(units, eq(units.id, memberships.unitId))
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

export function selectOwnRequests(
  { orm }: Executor,
  { membershipId, decidedAfter }: { membershipId: string; decidedAfter: Date },
): Promise<OwnHousehold['requests']> {
  const { id, displayName, email, state } = requests;
  return orm
    .select({ id, displayName, email, state })
    .from(requests)
    .where(
      and(
        eq(requests.membershipId, membershipId),
        or(eq(state, 'pending'), gt(requests.decidedAt, decidedAfter)),
        // An approved request loses its expectedResidentId when management removes the person.
        or(ne(state, 'approved'), isNotNull(requests.expectedResidentId)),
      ),
    )
    .orderBy(desc(requests.createdAt));
}

/** Returns the new id, or undefined if the requester has a pending request for the address. */
export async function insertRequest(
  { orm }: Executor,
  row: typeof requests.$inferInsert,
): Promise<string | undefined> {
  const [request] = await orm
    .insert(requests)
    .values(row)
    .onConflictDoNothing()
    .returning({ id: requests.id });
  return request?.id;
}

export async function saveDecision(
  { orm }: Executor,
  {
    id,
    ...decision
  }: Pick<HouseholdRequestRow, 'id' | 'state' | 'expectedResidentId' | 'decidedAt'>,
): Promise<void> {
  await orm.update(requests).set(decision).where(eq(requests.id, id));
}

import type { PageQuery } from '@foyer/contracts/common';
import type { HouseholdRequest, OwnHousehold } from '@foyer/contracts/household-requests';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { locksMembership } from '#identity/memberships/membership-locks';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import {
  type HouseholdRequestRow,
  householdRequests as requests,
} from './household-requests.tables';

type Requester = Pick<HouseholdRequest, 'requesterName' | 'unit'>;

export type DetailedRequestRow = HouseholdRequestRow & Requester;

const REQUESTER_COLUMNS = {
  requesterName: users.displayName,
  unit: { id: units.id, building: units.building, label: units.label },
};

const hasId = eq(requests.id, sql.placeholder('id'));

const requestsQuery = prepareQueryVariants(
  'household_requests',
  {
    byId: hasId,
    pendingPage: sql`${requests.state} = 'pending' and ${isBeforeCursor(requests.createdAt, requests.id)}`,
  },
  (orm, condition) =>
    orm
      .select({ ...getTableColumns(requests), ...REQUESTER_COLUMNS })
      .from(requests)
      .innerJoin(memberships, eq(memberships.id, requests.membershipId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .innerJoin(units, eq(units.id, memberships.unitId))
      .where(and(eq(requests.communityId, sql.placeholder('communityId')), condition))
      .orderBy(desc(requests.createdAt), desc(requests.id))
      .limit(sql.placeholder('rowLimit')),
);

export async function findRequest(
  executor: Executor,
  communityId: string,
  id: string,
): Promise<DetailedRequestRow | undefined> {
  const [row] = await requestsQuery(executor, 'byId').execute({ communityId, id, rowLimit: 1 });
  return row;
}

export function selectPendingPage(
  executor: Executor,
  communityId: string,
  query: PageQuery,
): Promise<DetailedRequestRow[]> {
  const parameters = { communityId, ...getCursorParameters(query) };
  return requestsQuery(executor, 'pendingPage').execute(parameters);
}

/** The FROM clause of a subquery that is correlated with the enclosing query's `units` row. */
const fromUnitMembers = sql`
  from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.unitId} = ${units.id} and ${isCurrentMembership}`;

const memberList = sql`
  select coalesce(json_agg(json_build_object(
    'id', ${memberships.id}, 'displayName', ${users.displayName}
  ) order by ${memberships.createdAt}), '[]') ${fromUnitMembers}`;

// An approved request without an expected resident is one whose person management has removed.
const ownRequestList = sql`
  select coalesce(json_agg(json_build_object(
    'id', ${requests.id}, 'displayName', ${requests.displayName},
    'email', ${requests.email}, 'state', ${requests.state}
  ) order by ${requests.createdAt} desc), '[]')
  from ${requests}
  where ${requests.membershipId} = ${sql.placeholder('membershipId')}
    and (${requests.state} = 'pending' or ${requests.decidedAt} > ${sql.placeholder('decidedAfter')})
    and (${requests.state} <> 'approved' or ${requests.expectedResidentId} is not null)`;

const ownHouseholdQuery = prepareQuery('own_household', (orm) =>
  orm
    .select({
      members: sql<OwnHousehold['members']>`(${memberList})`,
      requests: sql<OwnHousehold['requests']>`(${ownRequestList})`,
    })
    .from(units)
    .where(eq(units.id, sql.placeholder('unitId'))),
);

export async function selectOwnHousehold(
  executor: Executor,
  filter: { unitId: string; membershipId: string; decidedAfter: Date },
): Promise<OwnHousehold> {
  return getOnlyRow(await ownHouseholdQuery(executor).execute(filter));
}

const requesterQuery = prepareQuery('household_requester', (orm) =>
  orm
    .select({
      ...REQUESTER_COLUMNS,
      isEmailInUnit: sql<boolean>`exists (select ${fromUnitMembers} and ${users.email} = ${sql.placeholder('email')})`,
    })
    .from(units)
    .innerJoin(users, eq(users.id, sql.placeholder('userId')))
    .where(eq(units.id, sql.placeholder('unitId'))),
);

/** `isEmailInUnit` says whether a member of the requester's unit has the address `email`. */
export async function selectRequester(
  executor: Executor,
  filter: { userId: string; unitId: string; email: string },
): Promise<Requester & { isEmailInUnit: boolean }> {
  return getOnlyRow(await requesterQuery(executor).execute(filter));
}

const insertRequestQuery = prepareQuery('insert_household_request', (orm) =>
  orm
    .insert(requests)
    .values(createRowPlaceholders(requests))
    .onConflictDoNothing()
    .returning({ isCurrentMember: locksMembership }),
);

/** Returns undefined if the requester has a pending request for the address. */
export async function insertRequest(
  executor: Executor,
  row: HouseholdRequestRow,
): Promise<{ isCurrentMember: boolean } | undefined> {
  const [result] = await insertRequestQuery(executor).execute(row);
  return result;
}

const saveDecisionQuery = prepareQuery('decide_household_request', (orm) =>
  orm
    .update(requests)
    .set({
      state: createValuePlaceholder('state'),
      expectedResidentId: createValuePlaceholder('expectedResidentId'),
      decidedAt: createValuePlaceholder('decidedAt'),
    })
    .where(hasId),
);

export async function saveDecision(
  executor: Executor,
  decision: Pick<HouseholdRequestRow, 'id' | 'state' | 'expectedResidentId' | 'decidedAt'>,
): Promise<void> {
  await saveDecisionQuery(executor).execute(decision);
}

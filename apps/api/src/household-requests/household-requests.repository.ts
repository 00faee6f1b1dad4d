import type { PageQuery } from '@foyer/contracts/common';
import type { HouseholdRequest, OwnHousehold } from '@foyer/contracts/household-requests';
import { and, desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '../database/pagination';
import { prepareQuery } from '../database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import {
  type HouseholdRequestRow,
  householdRequests as requests,
} from './household-requests.tables';

export type DetailedRequestRow = HouseholdRequestRow &
  Pick<HouseholdRequest, 'requesterName' | 'unit'>;

type RequestQuery = (executor: Executor) => {
  execute(parameters: Record<string, unknown>): Promise<DetailedRequestRow[]>;
};

function prepareRequestQuery(name: string, condition: SQL | undefined): RequestQuery {
  return prepareQuery(name, (orm) =>
    orm
      .select({
        ...getTableColumns(requests),
        requesterName: users.displayName,
        unit: { id: units.id, building: units.building, label: units.label },
      })
      .from(requests)
      .innerJoin(memberships, eq(memberships.id, requests.membershipId))
      .innerJoin(users, eq(users.id, memberships.userId))
      .innerJoin(units, eq(units.id, memberships.unitId))
      .where(
        and(
          eq(requests.communityId, sql.placeholder('communityId')),
          isCurrentMembership,
          condition,
        ),
      )
      .orderBy(desc(requests.createdAt), desc(requests.id))
      .limit(sql.placeholder('rowLimit')),
  );
}

const requestQuery = prepareRequestQuery(
  'household_request',
  eq(requests.id, sql.placeholder('id')),
);

export async function findRequest(
  executor: Executor,
  communityId: string,
  id: string,
): Promise<DetailedRequestRow | undefined> {
  const [row] = await requestQuery(executor).execute({ communityId, id, rowLimit: 1 });
  return row;
}

const pendingPageQuery = prepareRequestQuery(
  'pending_household_request_page',
  and(eq(requests.state, 'pending'), isBeforeCursor(requests.createdAt, requests.id)),
);

export function selectPendingPage(
  executor: Executor,
  communityId: string,
  query: PageQuery,
): Promise<DetailedRequestRow[]> {
  return pendingPageQuery(executor).execute({ communityId, ...getCursorParameters(query) });
}

const memberList = sql`
  select coalesce(json_agg(json_build_object(
    'id', ${memberships.id}, 'displayName', ${users.displayName}
  ) order by ${memberships.createdAt}), '[]')
  from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.unitId} = ${units.id} and ${isCurrentMembership}`;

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

/** Returns the new id, or undefined if the requester has a pending request for the address. */
export async function insertRequest(
  { orm }: Executor,
  values: typeof requests.$inferInsert,
): Promise<string | undefined> {
  const [row] = await orm.insert(requests).values(values).onConflictDoNothing().returning();
  return row?.id;
}

export async function hasUnitMember(
  { orm }: Executor,
  unitId: string,
  email: string,
): Promise<boolean> {
  const rows = await orm
    .select({ id: memberships.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.unitId, unitId), eq(users.email, email), isCurrentMembership));
  return rows.length > 0;
}

export async function updateRequest(
  { orm }: Executor,
  id: string,
  changes: Partial<HouseholdRequestRow>,
): Promise<void> {
  await orm.update(requests).set(changes).where(eq(requests.id, id));
}

export function deleteRequestsByRequester(
  { orm }: Executor,
  membershipId: string,
): Promise<HouseholdRequestRow[]> {
  return orm.delete(requests).where(eq(requests.membershipId, membershipId)).returning();
}

export function deleteRequestsByResident(
  { orm }: Executor,
  residentId: string,
): Promise<HouseholdRequestRow[]> {
  return orm.delete(requests).where(eq(requests.expectedResidentId, residentId)).returning();
}

export function deleteRequestsByEmail(
  { orm }: Executor,
  communityIds: string[],
  email: string,
): Promise<HouseholdRequestRow[]> {
  return orm
    .delete(requests)
    .where(and(inArray(requests.communityId, communityIds), eq(requests.email, email)))
    .returning();
}

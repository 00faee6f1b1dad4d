import type {
  ExpectedResident,
  Household,
  HouseholdQuery,
  HouseholdSummary,
  Manager,
  Member,
  MoveOut,
} from '@foyer/contracts/households';
import { and, eq, sql } from 'drizzle-orm';
import {
  buildSearchCondition,
  longestPattern,
  memberUnitIds,
  parseSearch,
} from '#identity/memberships/household-search';
import {
  isCommunityMember,
  isCurrentMembership,
  memberships,
} from '#identity/memberships/memberships.tables';
import { buildUnitCursorCondition } from '#identity/units/units.repository';
import { unitSortKey, units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import {
  expectedResidents,
  hasNotJoined,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';
import { joinStatus } from '../invites/join-status';

// FROM clauses of subqueries that are correlated with the enclosing query's `units` row.
const fromUnitMemberships = sql`from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.unitId} = ${units.id}`;
const fromMembers = sql`${fromUnitMemberships} and ${isCurrentMembership}`;
const fromExpected = sql`from ${expectedResidents}
  where ${expectedResidents.unitId} = ${units.id} and ${hasNotJoined}`;

const residentSummaries = sql`
  select coalesce(json_agg(resident order by status <> 'joined', "displayName"), '[]') from (
    select ${users.displayName} as "displayName", 'joined' as status ${fromMembers}
    union all select ${expectedResidents.displayName}, ${joinStatus} ${fromExpected}) resident`;

const residentSearchText = sql`(select string_agg(search_text, ' ') from (
  select ${users.searchText} ${fromMembers}
  union all select ${expectedResidents.searchText} ${fromExpected}) resident)`;

// IS TRUE makes PostgreSQL hash the subquery once. As a join, it may be rescanned for each unit.
const hasMember = sql`(${units.id} in (
  select ${memberships.unitId} from ${memberships} where ${isCommunityMember(sql.placeholder('communityId'))})) is true`;
const hasExpectedResident = sql`(${units.id} in (
  select ${expectedResidents.unitId} from ${expectedResidents} where ${isExpectedInCommunity})) is true`;

const isInCommunity = eq(units.communityId, sql.placeholder('communityId'));

const residentUnitIds = sql`${memberUnitIds} union all
  select ${expectedResidents.unitId} from ${expectedResidents}
  where ${isExpectedInCommunity} and ${expectedResidents.searchText} like ${longestPattern}`;

const FILTER_CONDITIONS = {
  all: undefined,
  joined: hasMember,
  not_joined: hasExpectedResident,
  vacant: sql`not ${hasMember} and not ${hasExpectedResident}`,
};

export function selectHouseholdPage(
  { orm }: Executor,
  scope: { communityId: string; now: Date },
  query: HouseholdQuery,
): Promise<HouseholdSummary[]> {
  const search = parseSearch(query.search);
  return orm
    .select({
      id: units.id,
      building: units.building,
      label: units.label,
      floor: units.floor,
      residents: sql<HouseholdSummary['residents']>`(${residentSummaries})`,
    })
    .from(units)
    .where(
      and(
        isInCommunity,
        buildUnitCursorCondition(query.cursor),
        FILTER_CONDITIONS[query.filter],
        search && buildSearchCondition(residentSearchText, residentUnitIds),
      ),
    )
    .orderBy(unitSortKey)
    .limit(query.limit + 1)
    .execute({ ...scope, ...search });
}

const memberList = sql`select coalesce(json_agg(json_build_object(
    'id', ${memberships.id}, 'displayName', ${users.displayName}, 'email', ${users.email},
    'phone', ${users.phone}, 'role', ${memberships.role}, 'joinedAt', ${memberships.createdAt}
  ) order by ${memberships.createdAt}), '[]') ${fromMembers}`;

const expectedList = sql`select coalesce(json_agg(json_build_object(
    'id', ${expectedResidents.id}, 'displayName', ${expectedResidents.displayName},
    'email', ${expectedResidents.email}, 'phone', ${expectedResidents.phone}, 'status', ${joinStatus}
  ) order by ${expectedResidents.displayName}), '[]') ${fromExpected}`;

const moveOutList = sql`select coalesce(json_agg(json_build_object(
    'id', ${memberships.id}, 'displayName', ${users.displayName}, 'endedAt', ${memberships.endedAt},
    'endedByName', (select actor.display_name from ${users} actor
      where actor.id = nullif(${memberships.endedByUserId}, ${memberships.userId}))
  ) order by ${memberships.endedAt} desc), '[]')
  ${fromUnitMemberships} and not ${isCurrentMembership}`;

const householdQuery = prepareQuery('household', (orm) =>
  orm
    .select({
      unit: units,
      members: sql<Member[]>`(${memberList})`,
      expectedResidents: sql<ExpectedResident[]>`(${expectedList})`,
      moveOuts: sql<MoveOut[]>`(${moveOutList})`,
    })
    .from(units)
    .where(and(eq(units.id, sql.placeholder('unitId')), isInCommunity)),
);

export async function findHousehold(
  executor: Executor,
  filter: { communityId: string; unitId: string; now: Date },
): Promise<Household | undefined> {
  const [household] = await householdQuery(executor).execute(filter);
  return household;
}

const managersQuery = prepareQuery('community_managers', (orm) =>
  orm
    .select({
      id: memberships.id,
      displayName: users.displayName,
      email: users.email,
      phone: users.phone,
      role: memberships.role,
      joinedAt: sql<string>`to_json(${memberships.createdAt})`,
      unit: { building: units.building, label: units.label },
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(and(isCommunityMember(sql.placeholder('communityId')), eq(memberships.role, 'manager')))
    .orderBy(memberships.createdAt, memberships.id),
);

export function selectManagers(executor: Executor, communityId: string): Promise<Manager[]> {
  return managersQuery(executor).execute({ communityId });
}

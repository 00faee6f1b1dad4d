import type {
  HouseholdFilter,
  HouseholdQuery,
  HouseholdSummary,
} from '@foyer/contracts/households';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import {
  buildMemberUnitIdQuery,
  buildSearchCondition,
  memberSearchText,
  parseSearch,
  type SearchPatterns,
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
import {
  expectedResidents,
  hasNotJoined,
  isExpectedInCommunity,
} from '../expected-residents/expected-residents.tables';

/** The search text of everyone in the enclosing query's `units` row. */
const residentSearchText = sql`(select string_agg(search_text, ' ') from (
  select ${memberSearchText} as search_text
  from ${memberships} join ${users} on ${users.id} = ${memberships.userId}
  where ${memberships.unitId} = ${units.id} and ${isCurrentMembership}
  union all
  select ${expectedResidents.searchText} from ${expectedResidents}
  where ${expectedResidents.unitId} = ${units.id} and ${hasNotJoined}) resident)`;

function matchesSearch(communityId: string, patterns: SearchPatterns): SQL {
  const candidateUnitIds = sql`${buildMemberUnitIdQuery(communityId, patterns)}
    union all
    select ${expectedResidents.unitId} from ${expectedResidents}
    where ${isExpectedInCommunity(communityId)}
      and ${expectedResidents.searchText} like ${patterns.longestPattern}`;
  return buildSearchCondition(patterns, residentSearchText, candidateUnitIds);
}

function matchesFilter(communityId: string, filter: HouseholdFilter): SQL | undefined {
  // IS TRUE makes PostgreSQL hash the subquery once. As a join, it may be rescanned for each unit.
  const hasMember = sql`(${units.id} in (
    select ${memberships.unitId} from ${memberships}
    where ${isCommunityMember(communityId)})) is true`;
  const hasExpectedResident = sql`(${units.id} in (
    select ${expectedResidents.unitId} from ${expectedResidents}
    where ${isExpectedInCommunity(communityId)})) is true`;
  const conditionByFilter: Record<HouseholdFilter, SQL | undefined> = {
    all: undefined,
    joined: hasMember,
    not_joined: hasExpectedResident,
    vacant: sql`not ${hasMember} and not ${hasExpectedResident}`,
  };
  return conditionByFilter[filter];
}

function matchesQuery(communityId: string, { search, filter }: HouseholdQuery): SQL | undefined {
  const patterns = parseSearch(search);
  return and(
    eq(units.communityId, communityId),
    matchesFilter(communityId, filter),
    patterns && matchesSearch(communityId, patterns),
  );
}

export function countHouseholdUnits(
  { orm }: Executor,
  communityId: string,
  query: HouseholdQuery,
): Promise<number> {
  return orm.$count(units, matchesQuery(communityId, query));
}

export function selectHouseholdUnitPage(
  { orm }: Executor,
  communityId: string,
  query: HouseholdQuery,
): Promise<Omit<HouseholdSummary, 'residents'>[]> {
  return orm
    .select({ id: units.id, building: units.building, label: units.label, floor: units.floor })
    .from(units)
    .where(and(matchesQuery(communityId, query), buildUnitCursorCondition(query.cursor)))
    .orderBy(unitSortKey)
    .limit(query.limit + 1);
}

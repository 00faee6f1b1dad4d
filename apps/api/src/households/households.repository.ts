import type {
  ExpectedResident,
  Household,
  HouseholdQuery,
  HouseholdSummary,
  Manager,
  Member,
  MoveOut,
} from '@foyer/contracts/households';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { prepareQuery } from '../database/prepare-query';
import { expectedResidents, hasNotJoined } from '../expected-residents/expected-residents.tables';
import { joinStatus } from '../invites/join-status';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { getUnitCursorParameters, isAfterUnitCursor } from '../units/units.repository';
import { unitSortKey, units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { listSearchPatterns, matchesSearch } from './household-search';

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

const matchesFilter = sql`case ${sql.placeholder('filter')}::text
  when 'joined' then exists (select ${fromMembers})
  when 'not_joined' then exists (select ${fromExpected})
  when 'vacant' then not exists (select ${fromMembers} union all select ${fromExpected})
  else true end`;

const isInCommunity = eq(units.communityId, sql.placeholder('communityId'));

type HouseholdPageQuery = (executor: Executor) => {
  execute(parameters: Record<string, unknown>): Promise<HouseholdSummary[]>;
};

function preparePageQuery(name: string, condition?: SQL): HouseholdPageQuery {
  return prepareQuery(name, (orm) =>
    orm
      .select({
        id: units.id,
        building: units.building,
        label: units.label,
        floor: units.floor,
        residents: sql<HouseholdSummary['residents']>`(${residentSummaries})`,
      })
      .from(units)
      .where(and(isInCommunity, isAfterUnitCursor, matchesFilter, condition))
      .orderBy(unitSortKey)
      .limit(sql.placeholder('rowLimit')),
  );
}

const listPageQuery = preparePageQuery('household_page');
const searchPageQuery = preparePageQuery('household_search_page', matchesSearch);

export function selectHouseholdPage(
  executor: Executor,
  scope: { communityId: string; now: Date },
  query: HouseholdQuery,
): Promise<HouseholdSummary[]> {
  const searchPatterns = listSearchPatterns(query.search);
  const pageQuery = searchPatterns.length > 0 ? searchPageQuery : listPageQuery;
  return pageQuery(executor).execute({
    ...scope,
    ...getUnitCursorParameters(query),
    searchPatterns,
    filter: query.filter,
  });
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
    .where(
      and(
        eq(memberships.communityId, sql.placeholder('communityId')),
        eq(memberships.role, 'manager'),
        isCurrentMembership,
      ),
    )
    .orderBy(memberships.createdAt, memberships.id),
);

export function selectManagers(executor: Executor, communityId: string): Promise<Manager[]> {
  return managersQuery(executor).execute({ communityId });
}

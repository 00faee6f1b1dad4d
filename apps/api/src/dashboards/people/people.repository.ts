import type { PeopleQuery, PersonSummary } from '@foyer/contracts/people';
import { and, count, desc, eq, isNotNull, isNull, ne, not, type SQL, sql } from 'drizzle-orm';
import {
  isAfterMemberCursor,
  matchesMemberSearch,
  memberSortKey,
} from '#identity/memberships/member-list';
import {
  hasNotMovedOut,
  isMemberUnit,
  type MembershipRow,
  memberships,
} from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { MEMBER_COLUMNS, type MemberRow } from '#occupancy/households/households.repository';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';

/** Which memberships the caller may see. */
export interface Visibility {
  communityId: string;
  /** false leaves out staff who have no unit. */
  includesStaff: boolean;
  now: Date;
}

export type PersonRow = MemberRow &
  Pick<PersonSummary, 'unit'> &
  Pick<MembershipRow, 'userId' | 'endedAt' | 'erasedAt' | 'privacyAcceptedAt'>;

function isVisible({ communityId, includesStaff }: Visibility): SQL | undefined {
  return and(
    eq(memberships.communityId, communityId),
    includesStaff ? undefined : isNotNull(memberships.unitId),
  );
}

/** A former member's account may have new contact details, which the community must not learn. */
function isCurrentAccount({ now }: Visibility): SQL | undefined {
  return and(eq(users.id, memberships.userId), hasNotMovedOut(now));
}

function matchesQuery({ now }: Visibility, { search, scope }: PeopleQuery): SQL | undefined {
  const isCurrent = hasNotMovedOut(now);
  const conditionByScope = { all: undefined, current: isCurrent, former: not(isCurrent) };
  return and(conditionByScope[scope], matchesMemberSearch(search));
}

function selectPeople(
  { orm }: Executor,
  visibility: Visibility,
  condition: SQL | undefined,
  limit: number,
): Promise<PersonRow[]> {
  const endedAt = sql`case when not ${hasNotMovedOut(visibility.now)}
    then coalesce(${memberships.endedAt}, ${memberships.endsAt}) end`;
  return orm
    .select({
      ...MEMBER_COLUMNS,
      userId: memberships.userId,
      erasedAt: memberships.erasedAt,
      privacyAcceptedAt: memberships.privacyAcceptedAt,
      endedAt: endedAt.mapWith(memberships.endedAt),
      unit: { id: units.id, building: units.building, label: units.label },
    })
    .from(memberships)
    .leftJoin(users, isCurrentAccount(visibility))
    .leftJoin(units, isMemberUnit)
    .where(and(isVisible(visibility), condition))
    .orderBy(memberSortKey)
    .limit(limit);
}

export function selectPeoplePage(
  executor: Executor,
  visibility: Visibility,
  query: PeopleQuery,
): Promise<PersonRow[]> {
  const condition = and(matchesQuery(visibility, query), isAfterMemberCursor(query.cursor));
  return selectPeople(executor, visibility, condition, query.limit + 1);
}

export async function countPeople(
  { orm }: Executor,
  visibility: Visibility,
  query: PeopleQuery,
): Promise<number> {
  const rows = await orm
    .select({ personCount: count() })
    .from(memberships)
    .leftJoin(users, isCurrentAccount(visibility))
    .leftJoin(units, isMemberUnit)
    .where(and(isVisible(visibility), matchesQuery(visibility, query)));
  return getOnlyRow(rows).personCount;
}

export async function findPerson(
  executor: Executor,
  visibility: Visibility,
  membershipId: string,
): Promise<PersonRow | undefined> {
  const [person] = await selectPeople(executor, visibility, eq(memberships.id, membershipId), 1);
  return person;
}

export function selectOtherMemberships(
  { orm }: Executor,
  visibility: Visibility,
  { id, userId }: PersonRow,
): Promise<{ id: string; joinedAt: Date }[]> {
  return orm
    .select({ id: memberships.id, joinedAt: memberships.createdAt })
    .from(memberships)
    .where(
      and(
        isVisible(visibility),
        eq(memberships.userId, userId),
        ne(memberships.id, id),
        isNull(memberships.erasedAt),
      ),
    )
    .orderBy(desc(memberships.createdAt));
}

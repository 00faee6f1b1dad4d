import type { Pass, PassQuery } from '@foyer/contracts/passes';
import { type PassSort } from '@foyer/contracts/passes';
import { hasPermission } from '@foyer/contracts/permissions';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { matchesAllPatterns, parseSearch } from '#identity/memberships/household-search';
import { buildLatestMembershipId, buildNameOnRecord } from '#identity/memberships/name-on-record';
import type { Executor } from '#platform/database/database';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { foldSearchExpression } from '#platform/database/search-text';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { ZonedKey } from '../keys/key-use.repository';
import { isKeyEndingSoon, isKeyValid, isPass, type KeyRow, sharedKeys } from '../keys/keys.tables';

export type PassRow = ZonedKey &
  Pick<Pass, 'purpose' | 'issuerMembershipId' | 'issuerName' | 'endsSoon'>;

interface PassFilter extends PassQuery {
  passId?: string;
}

export const PASS_ORDERS: Record<PassSort, ListOrder<KeyRow>> = {
  latest_end: createListOrder(sharedKeys, 'validUntil', 'desc'),
  earliest_end: createListOrder(sharedKeys, 'validUntil', 'asc'),
  newest: createListOrder(sharedKeys, 'createdAt', 'desc'),
  holder: createListOrder(sharedKeys, 'holderName', 'asc'),
};

const hasOnlyResidentDoors = sql`cardinality(${sharedKeys.restrictedDoorIds}) = 0`;
const holderSearchText = foldSearchExpression(sql`${sharedKeys.holderName}`);

/** A pass's link and PIN open its doors, so `reader` gets only passes that they could have issued. */
function buildPassCondition(
  reader: MemberPrincipal,
  { passId, scope, search = '' }: PassFilter,
  now: Date,
): SQL | undefined {
  const patterns = parseSearch(search);
  return and(
    isPass,
    eq(sharedKeys.communityId, reader.communityId),
    hasPermission(reader, 'doors.open_all') ? undefined : hasOnlyResidentDoors,
    scope === 'valid' ? isKeyValid(now) : undefined,
    passId ? eq(sharedKeys.id, passId) : undefined,
    patterns && matchesAllPatterns(holderSearchText, patterns.wordPatterns),
  );
}

export function countPasses(
  { orm }: Executor,
  reader: MemberPrincipal,
  filter: PassFilter,
  now: Date,
): Promise<number> {
  return orm.$count(sharedKeys, buildPassCondition(reader, filter, now));
}

export function selectPassPage(
  { orm }: Executor,
  reader: MemberPrincipal,
  filter: PassFilter,
  now: Date,
): Promise<PassRow[]> {
  const order = PASS_ORDERS[filter.sort];
  return orm
    .select({
      key: sharedKeys,
      timeZone: communities.timezone,
      purpose: sql<Pass['purpose']>`${sharedKeys.purpose}`,
      issuerMembershipId: buildLatestMembershipId(sharedKeys.issuerId, sharedKeys.communityId),
      issuerName: buildNameOnRecord(sharedKeys.issuerId, sharedKeys.communityId),
      endsSoon: sql<boolean>`${isKeyEndingSoon(now)} is true`,
    })
    .from(sharedKeys)
    .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
    .where(and(buildPassCondition(reader, filter, now), order.buildCursorCondition(filter.cursor)))
    .orderBy(...order.orderBy)
    .limit(filter.limit + 1);
}

export async function findPassIdByRequestId(
  { orm }: Executor,
  communityId: string,
  requestId: string,
): Promise<string | undefined> {
  const [row] = await orm
    .select({ id: sharedKeys.id })
    .from(sharedKeys)
    .where(
      and(isPass, eq(sharedKeys.communityId, communityId), eq(sharedKeys.requestId, requestId)),
    );
  return row?.id;
}

import type { Pass, PassQuery } from '@foyer/contracts/passes';
import { hasPermission } from '@foyer/contracts/permissions';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import { foldSearchExpression } from '#platform/database/search-text';
import type { MemberPrincipal } from '#platform/principals/principals';
import type { ZonedKey } from '../keys/key-use.repository';
import { isKeyEndingSoon, isPass, sharedKeys } from '../keys/keys.tables';

export type PassRow = ZonedKey & Pick<Pass, 'purpose' | 'issuerName' | 'endsSoon'>;

interface PassFilter extends PassQuery {
  passId?: string;
}

const issuerName = sql<string>`(
  select ${memberships.nameOnRecord} from ${memberships}
  where ${eq(memberships.userId, sharedKeys.issuerId)}
    and ${eq(memberships.communityId, sharedKeys.communityId)}
  order by ${memberships.createdAt} desc limit 1)`;

const hasOnlyResidentDoors = sql`cardinality(${sharedKeys.restrictedDoorIds}) = 0`;

function buildSearchCondition(search: string): SQL {
  const holderName = foldSearchExpression(sql`${sharedKeys.holderName}`);
  return sql`strpos(${holderName}, ${foldSearchExpression(sql`${search}`)}) > 0`;
}

/** A pass's link and PIN open its doors, so `reader` gets only passes that they could have issued. */
function buildPassCondition(
  reader: MemberPrincipal,
  { passId, search }: PassFilter,
): SQL | undefined {
  return and(
    isPass,
    eq(sharedKeys.communityId, reader.communityId),
    hasPermission(reader, 'doors.open_all') ? undefined : hasOnlyResidentDoors,
    passId ? eq(sharedKeys.id, passId) : undefined,
    search ? buildSearchCondition(search) : undefined,
  );
}

export function countPasses(
  { orm }: Executor,
  reader: MemberPrincipal,
  filter: PassFilter,
): Promise<number> {
  return orm.$count(sharedKeys, buildPassCondition(reader, filter));
}

export function selectPassPage(
  { orm }: Executor,
  reader: MemberPrincipal,
  filter: PassFilter,
  now: Date,
): Promise<PassRow[]> {
  return orm
    .select({
      key: sharedKeys,
      timeZone: communities.timezone,
      purpose: sql<Pass['purpose']>`${sharedKeys.purpose}`,
      issuerName,
      endsSoon: sql<boolean>`${isKeyEndingSoon(now)} is true`,
    })
    .from(sharedKeys)
    .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
    .where(
      and(
        buildPassCondition(reader, filter),
        buildCursorCondition(filter.cursor, sharedKeys.validUntil, sharedKeys.id),
      ),
    )
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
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

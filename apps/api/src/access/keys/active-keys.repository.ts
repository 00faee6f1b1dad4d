import type { ActiveKey, ActiveKeyQuery } from '@foyer/contracts/keys';
import { and, count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { matchesAllPatterns, parseSearch } from '#identity/memberships/household-search';
import { memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import { foldSearchExpression } from '#platform/database/search-text';
import { isKeyValid, type KeyWithoutSecrets, sharedKeys } from './keys.tables';

type ActiveKeyRow = KeyWithoutSecrets &
  Pick<ActiveKey, 'issuerMembershipId' | 'issuerName' | 'unitLabel' | 'unitBuilding'> & {
    timeZone: string;
  };

interface ActiveKeyFilter extends ActiveKeyQuery {
  communityId: string;
  now: Date;
}

const keySearchText = sql`concat_ws(' ', ${foldSearchExpression(sql`${sharedKeys.holderName}`)},
  ${memberships.searchText}, ${units.searchText})`;

function matchesFilter({ communityId, now, search }: ActiveKeyFilter): SQL | undefined {
  const patterns = parseSearch(search);
  return and(
    eq(sharedKeys.communityId, communityId),
    isKeyValid(now),
    patterns && matchesAllPatterns(keySearchText, patterns.wordPatterns),
  );
}

export async function countActiveKeys({ orm }: Executor, filter: ActiveKeyFilter): Promise<number> {
  const rows = await orm
    .select({ keyCount: count() })
    .from(sharedKeys)
    .innerJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
    .innerJoin(units, eq(units.id, sharedKeys.unitId))
    .where(matchesFilter(filter));
  return getOnlyRow(rows).keyCount;
}

export function selectActiveKeyPage(
  { orm }: Executor,
  filter: ActiveKeyFilter,
): Promise<ActiveKeyRow[]> {
  const { tokenHash, encryptedToken, pinHash, encryptedPin, ...columns } =
    getTableColumns(sharedKeys);
  return orm
    .select({
      ...columns,
      timeZone: communities.timezone,
      issuerMembershipId: memberships.id,
      issuerName: memberships.nameOnRecord,

      unitLabel: units.label,
      unitBuilding: units.building,
    })
    .from(sharedKeys)
    .innerJoin(communities, eq(communities.id, sharedKeys.communityId))
    .innerJoin(memberships, eq(memberships.id, sharedKeys.membershipId))
    .innerJoin(units, eq(units.id, sharedKeys.unitId))
    .where(
      and(
        matchesFilter(filter),
        buildCursorCondition(filter.cursor, sharedKeys.validUntil, sharedKeys.id),
      ),
    )
    .orderBy(desc(sharedKeys.validUntil), desc(sharedKeys.id))
    .limit(filter.limit + 1);
}

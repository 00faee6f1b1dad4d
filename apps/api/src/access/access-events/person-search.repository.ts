import { and, type Column, eq, like, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { parseSearch } from '#identity/memberships/household-search';
import { memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { foldSearchExpression } from '#platform/database/search-text';
import { sharedKeys } from '../keys/keys.tables';
import { accessEvents } from './access-events.tables';

/** Folding is slow, and changes nothing in a name of plain letters. */
const holderSearchText = sql`case when ${sharedKeys.holderName} ~ '^[A-Za-z ]*$'
  then lower(${sharedKeys.holderName})
  else ${foldSearchExpression(sql`${sharedKeys.holderName}`)} end`;

/** Unlike inArray, this is one parameter however many rows match. */
function referencesAnyRow(column: Column, rows: { id: string }[]): SQL {
  if (rows.length === 0) return sql`false`;
  return sql`${column} = any(${sql.param(rows.map(({ id }) => id))})`;
}

/**
 * Returns a condition on `accessEvents` that lists the matching members and keys by id. From the ids,
 * unlike from a subquery, the planner sees that a rare name needs no scan of the whole log.
 */
export async function resolvePersonSearch(
  { orm }: Executor,
  communityId: string,
  search = '',
): Promise<SQL | undefined> {
  const patterns = parseSearch(search);
  if (!patterns) return undefined;
  const hasEveryWord = (text: SQLWrapper): SQL | undefined =>
    and(...patterns.wordPatterns.map((pattern) => like(text.getSQL(), pattern)));

  const members = await orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.communityId, communityId), hasEveryWord(memberships.searchText)));
  const keys = await orm
    .select({ id: sharedKeys.id })
    .from(sharedKeys)
    .where(and(eq(sharedKeys.communityId, communityId), hasEveryWord(holderSearchText)));
  return or(
    referencesAnyRow(accessEvents.membershipId, members),
    referencesAnyRow(accessEvents.keyId, keys),
  );
}

import { and, like, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { parseSearch } from '#identity/memberships/household-search';
import { foldSearchExpression } from '#platform/database/search-text';

/** Matches if `text` has every word of `search`, whatever their case and accents. */
export function buildTextSearchCondition(text: SQLWrapper, search = ''): SQL | undefined {
  const wordPatterns = parseSearch(search)?.wordPatterns ?? [];
  return and(...wordPatterns.map((pattern) => like(foldSearchExpression(sql`${text}`), pattern)));
}

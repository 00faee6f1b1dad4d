import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { matchesAllPatterns, parseSearch } from '#identity/memberships/household-search';
import { foldSearchExpression } from '#platform/database/search-text';

/** Matches if `foldedText`, a result of foldSearchExpression, has every word of `search`. */
export function buildFoldedSearchCondition(foldedText: SQLWrapper, search = ''): SQL | undefined {
  const patterns = parseSearch(search);
  return patterns && matchesAllPatterns(foldedText, patterns.wordPatterns);
}

/** Matches if `text` has every word of `search`, whatever their case and accents. */
export function buildTextSearchCondition(text: SQLWrapper, search?: string): SQL | undefined {
  return buildFoldedSearchCondition(foldSearchExpression(sql`${text}`), search);
}

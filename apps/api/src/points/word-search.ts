import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { foldSearchExpression, foldSearchText } from '../database/search-text';

/** True if each word of the search occurs in one of `fields`, ignoring case and accents. */
export function matchesSearchWords(fields: SQLWrapper[]): SQL {
  const searchedText = foldSearchExpression(sql`concat_ws(' ', ${sql.join(fields, sql`, `)})`);
  return sql`${searchedText} ilike all(${sql.placeholder('searchPatterns')}::text[])`;
}

/** The value for the placeholder of matchesSearchWords. Spaces, commas and dashes separate words. */
export function getSearchParameters(search: string): { searchPatterns: string[] } {
  const words = foldSearchText(search)
    .split(/[\s,\p{Pd}]+/u)
    .filter(Boolean);
  return { searchPatterns: words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`) };
}

import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/** True if each word of the search occurs in one of `fields`, ignoring case. */
export function matchesSearchWords(fields: SQLWrapper[]): SQL {
  const searchedText = sql`concat_ws(' ', ${sql.join(fields, sql`, `)})`;
  return sql`${searchedText} ilike all(${sql.placeholder('searchPatterns')}::text[])`;
}

/** The value for the placeholder of matchesSearchWords. Spaces, commas and dashes separate words. */
export function getSearchParameters(search: string): { searchPatterns: string[] } {
  const words = search.split(/[\s,\p{Pd}]+/u).filter(Boolean);
  return { searchPatterns: words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`) };
}

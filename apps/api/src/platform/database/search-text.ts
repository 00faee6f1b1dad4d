import { type SQL, sql } from 'drizzle-orm';

const IGNORED_CHARACTERS = /[\u0300-\u036f\u0027\u2019]/g;

/** Removes accents and apostrophes. Lowercase the result in SQL, whose rules depend on the locale. */
export function foldSearchText(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_CHARACTERS, '');
}

/** foldSearchText in SQL, lowercased. It has no parameters, so a generated column can use it. */
export function foldSearchExpression(text: SQL): SQL {
  const pattern = sql.raw(`'${IGNORED_CHARACTERS.source}'`);
  return sql`lower(regexp_replace(normalize(${text}, NFKD), ${pattern}, '', 'g'))`;
}

/** For a table with these three columns. Folding is too slow to repeat per row in each search. */
export const contactSearchExpression = foldSearchExpression(
  sql`display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')`,
);

import { FOLDING_RULES } from '@foyer/contracts/text-folding';
import { type SQL, sql } from 'drizzle-orm';

/**
 * foldAccents in SQL, lowercased. It has no parameters, so a generated column can use it. Lowercase
 * a search term in SQL too, because the result of lower() depends on the database's locale.
 */
export function foldSearchExpression(text: SQL): SQL {
  const foldedText = FOLDING_RULES.reduce(
    (expression, [pattern, replacement]) =>
      sql`regexp_replace(${expression}, ${sql.raw(`'${pattern.source}', '${replacement}'`)}, 'g')`,
    sql`normalize(${text}, NFKD)`,
  );
  return sql`lower(${foldedText})`;
}

/** For a table with these three columns. Folding is too slow to repeat per row in each search. */
export const contactSearchExpression = foldSearchExpression(
  sql`display_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')`,
);

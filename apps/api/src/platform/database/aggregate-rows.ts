import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/**
 * The rows of `query` as one JSON value, which Node decodes faster than hundreds of result rows.
 * Each field must be a JSON type, and its SQL name must equal its key.
 */
export function aggregateRows<Row>(query: SQLWrapper & PromiseLike<Row[]>): SQL<Row[]> {
  return sql`(select coalesce(json_agg(item), '[]') from ${query} as item)`;
}

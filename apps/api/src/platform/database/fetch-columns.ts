import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { getOnlyRow } from './get-only-row';

/**
 * Returns the result of `query` as one JSON array per field, in the query's order. For thousands of
 * rows, the driver parses that in less than half the time.
 */
export async function fetchColumns<FieldName extends string>(
  { orm }: Executor,
  query: SQL,
  columnByFieldName: Record<FieldName, unknown>,
): Promise<Record<FieldName, unknown[]>> {
  const aggregates = Object.keys(columnByFieldName).map(
    (name) => sql`coalesce(json_agg(${sql.identifier(name)}), '[]') as ${sql.identifier(name)}`,
  );
  const { rows } = await orm.execute<Record<string, unknown[]>>(
    sql`select ${sql.join(aggregates, sql`, `)} from (${query}) as query_rows`,
  );
  return getOnlyRow(rows);
}

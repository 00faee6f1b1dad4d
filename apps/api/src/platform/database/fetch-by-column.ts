import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { getOnlyRow } from './get-only-row';

/**
 * Returns the rows of `query`, in its order, with their values as JSON types. PostgreSQL sends each
 * column as one JSON array, which for thousands of rows takes the driver half the time to parse.
 */
export async function fetchRowsByColumn<Row>(
  { orm }: Executor,
  query: SQL,
  fieldNames: string[],
): Promise<Row[]> {
  const aggregates = fieldNames.map(
    (name) => sql`coalesce(json_agg(${sql.identifier(name)}), '[]') as ${sql.identifier(name)}`,
  );
  const result = await orm.execute<Record<string, unknown[]>>(
    sql`select ${sql.join(aggregates, sql`, `)} from (${query}) as query_rows`,
  );
  const emptyRow = Object.fromEntries(fieldNames.map((name) => [name, null]));
  const rows: Record<string, unknown>[] = [];
  for (const [name, values] of Object.entries(getOnlyRow(result.rows))) {
    values.forEach((value, rowIndex) => {
      rows[rowIndex] ??= { ...emptyRow };
      rows[rowIndex][name] = value;
    });
  }
  return rows as Row[];
}

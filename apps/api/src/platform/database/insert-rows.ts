import { type Column, getTableColumns, is, SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from './database';
import { runInBatches } from './run-in-batches';

function selectFieldOrDefault(name: string, column: Column): SQL {
  if (column.default === undefined) return sql`${sql.identifier(name)}`;
  const defaultValue = is(column.default, SQL) ? column.default : sql.param(column.default, column);
  return sql`coalesce(${sql.identifier(name)}, ${defaultValue})`;
}

/** PostgreSQL refuses them in JSON. The driver replaces them in an ordinary parameter too. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value;
}

/**
 * For `orm.insert(table).select(…)`. The rows are one JSON parameter, because Drizzle blocks the event
 * loop while it builds a long VALUES list. An omitted or null field gets its column's default.
 */
export function selectFromJson<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const fields = columns.map(([name, column]) => selectFieldOrDefault(name, column));
  const definitions = columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  return sql`select ${sql.join(fields, sql`, `)}
    from json_to_recordset(${JSON.stringify(rows, replaceLoneSurrogates)})
    as json_row(${sql.raw(definitions.join())})`;
}

/** Inserts any number of rows. */
export async function insertRows<Table extends PgTable>(
  { orm }: Transaction,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  await runInBatches(rows, (batch) => orm.insert(table).select(selectFromJson(table, batch)));
}

import {
  type AnyColumn,
  type Column,
  getTableColumns,
  type SQL,
  sql,
  type Table,
} from 'drizzle-orm';

/**
 * A placeholder whose value goes to the driver unchanged. Use it in `.set()`, which accepts no bare
 * placeholder, and in `.values()`, where Drizzle's timestamp encoder throws on null.
 */
export function createValuePlaceholder(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** One placeholder per column, for a prepared INSERT that is executed with a whole row. */
export function createRowPlaceholders<SourceTable extends Table>(
  table: SourceTable,
): Record<keyof SourceTable['$inferSelect'], SQL> {
  const entries = Object.keys(getTableColumns(table)).map((name) => [
    name,
    createValuePlaceholder(name),
  ]);
  return Object.fromEntries(entries);
}

/** inArray for a prepared statement, whose placeholder `name` takes an array of any length. */
export function isAnyOf(column: Column, name: string): SQL {
  return sql`${column} = any(${sql.placeholder(name)})`;
}

/** Compares `column` with the placeholder `name`. A null or undefined value matches every row. */
export function matchesOptionalValue(column: AnyColumn<{ notNull: true }>, name: string): SQL {
  return sql`(${column} = ${sql.placeholder(name)}) is not false`;
}

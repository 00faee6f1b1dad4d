import { type Column, getTableColumns, is, SQL, sql, type Table } from 'drizzle-orm';

function getValueOrDefault(name: string, column: Column): SQL {
  if (column.default === undefined) return sql`${sql.identifier(name)}`;
  const defaultValue = is(column.default, SQL) ? column.default : sql.param(column.default, column);
  return sql`coalesce(${sql.identifier(name)}, ${defaultValue})`;
}

/**
 * The SELECT of a prepared INSERT that takes any number of rows. The placeholder `rows` is a JSON
 * array of `table.$inferInsert`, in which an omitted or null field gets its column's default.
 */
export function selectJsonRows(table: Table): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generated);
  const values = columns.map(([name, column]) => getValueOrDefault(name, column));
  const definitions = columns.map(([name, column]) => `"${name}" ${column.getSQLType()}`);
  return sql`select ${sql.join(values, sql`, `)}
    from json_to_recordset(${sql.placeholder('rows')}) as json_row(${sql.raw(definitions.join())})`;
}

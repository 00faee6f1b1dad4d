import { type SQL, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Executor } from './database';

/** Returns the placeholder of one field of `Values`. The value goes to the driver unchanged. */
export type PlaceholderFactory<Values> = (name: keyof Values & string) => SQL;

interface PreparedStatement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * Builds a query once per executor and runs it as a named prepared statement, which skips Drizzle's
 * SQL generation and PostgreSQL's planning. Only the entry path uses it. `name` must be unique.
 */
export function prepareQuery<Values extends Record<string, unknown>, Result>(
  name: string,
  buildQuery: (
    orm: NodePgDatabase,
    getPlaceholder: PlaceholderFactory<Values>,
  ) => { prepare(name: string): PreparedStatement<Result> },
): (executor: Executor, values: Values) => Promise<Result> {
  const statementByOrm = new WeakMap<NodePgDatabase, PreparedStatement<Result>>();
  const getPlaceholder = (fieldName: string): SQL => sql`${sql.placeholder(fieldName)}`;
  return ({ orm }, values) => {
    const statement = statementByOrm.get(orm) ?? buildQuery(orm, getPlaceholder).prepare(name);
    statementByOrm.set(orm, statement);
    return statement.execute(values);
  };
}

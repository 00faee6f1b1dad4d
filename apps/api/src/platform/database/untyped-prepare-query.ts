import type { SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Executor } from './database';
import { createValuePlaceholder } from './untyped-placeholders';

/**
 * Builds a query once per executor and runs it as a named prepared statement, which skips Drizzle's
 * SQL generation and PostgreSQL's planning. `name` must be unique in the API.
 */
export function prepareQuery<PreparedQuery>(
  name: string,
  buildQuery: (orm: NodePgDatabase) => { prepare(name: string): PreparedQuery },
): (executor: Executor) => PreparedQuery {
  const queryByOrm = new WeakMap<NodePgDatabase, PreparedQuery>();
  return ({ orm }) => {
    const query = queryByOrm.get(orm) ?? buildQuery(orm).prepare(name);
    queryByOrm.set(orm, query);
    return query;
  };
}

/**
 * prepareQuery for an UPDATE whose columns vary: one statement per set of defined keys in `changes`.
 * `buildQuery` receives a placeholder per key, whose value goes to the driver unchanged.
 */
export function preparePartialUpdate<PreparedQuery>(
  name: string,
  buildQuery: (
    orm: NodePgDatabase,
    placeholders: Record<string, SQL>,
  ) => { prepare(name: string): PreparedQuery },
): (executor: Executor, changes: Record<string, unknown>) => PreparedQuery {
  const queryByColumnList = new Map<string, (executor: Executor) => PreparedQuery>();

  function prepareVariant(columnNames: string[]): (executor: Executor) => PreparedQuery {
    const entries = columnNames.map((column) => [column, createValuePlaceholder(column)]);
    return prepareQuery(`${name}_${queryByColumnList.size}`, (orm) =>
      buildQuery(orm, Object.fromEntries(entries)),
    );
  }

  return (executor, changes) => {
    const columnNames = Object.keys(changes)
      .filter((column) => changes[column] !== undefined)
      .sort();
    const columnList = columnNames.join();
    const query = queryByColumnList.get(columnList) ?? prepareVariant(columnNames);
    queryByColumnList.set(columnList, query);
    return query(executor);
  };
}

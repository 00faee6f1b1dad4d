import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Executor } from './database';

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

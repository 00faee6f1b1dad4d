import { and, type SQL } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Executor } from './database';
import { prepareQuery } from './untyped-prepare-query';

/**
 * prepareQuery for a query whose filter varies: one statement, and so one plan, per list of keys of
 * `conditionByName`. `buildQuery` receives the conjunction of the listed conditions.
 */
export function prepareQueryVariants<ConditionName extends string, PreparedQuery>(
  name: string,
  conditionByName: Record<ConditionName, SQL>,
  buildQuery: (
    orm: NodePgDatabase,
    condition: SQL | undefined,
  ) => { prepare(name: string): PreparedQuery },
): (executor: Executor, ...conditionNames: ConditionName[]) => PreparedQuery {
  const queryByNameList = new Map<string, (executor: Executor) => PreparedQuery>();

  function prepareVariant(conditionNames: ConditionName[]): (executor: Executor) => PreparedQuery {
    const condition = and(...conditionNames.map((conditionName) => conditionByName[conditionName]));
    return prepareQuery(`${name}_${queryByNameList.size}`, (orm) => buildQuery(orm, condition));
  }

  return (executor, ...conditionNames) => {
    const nameList = conditionNames.join();
    const query = queryByNameList.get(nameList) ?? prepareVariant(conditionNames);
    queryByNameList.set(nameList, query);
    return query(executor);
  };
}

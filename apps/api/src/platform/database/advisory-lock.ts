import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Transaction } from './database';
import { prepareQuery } from './prepare-query';

/** The arguments of PostgreSQL's advisory lock functions. `scopeId` must be of type uuid. */
export function getLockKey(lockName: string | SQLWrapper, scopeId: SQLWrapper): SQL {
  return sql`hashtext(${lockName}), hashtext(${scopeId}::text)`;
}

const lockQuery = prepareQuery('advisory_lock', (orm) => {
  const key = getLockKey(sql.placeholder('lockName'), sql`${sql.placeholder('scopeId')}::uuid`);
  return orm.select({ isLocked: sql`true` }).from(sql`pg_advisory_xact_lock(${key})`);
});

/** Waits for the exclusive lock, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  lockName: string,
  scopeId: string,
): Promise<void> {
  await lockQuery(transaction).execute({ lockName, scopeId });
}

import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Transaction } from './database';

/** The arguments of PostgreSQL's advisory lock functions. `scopeId` must be of type uuid. */
function getLockKey(lockName: string, scopeId: SQLWrapper): SQL {
  return sql`hashtext(${lockName}), hashtext(${scopeId}::text)`;
}

/** Waits for the exclusive lock, and holds it until the transaction ends. */
export async function acquireAdvisoryLock(
  { orm }: Transaction,
  lockName: string,
  scopeId: string,
): Promise<void> {
  await orm.execute(
    sql`select pg_advisory_xact_lock(${getLockKey(lockName, sql`${scopeId}::uuid`)})`,
  );
}

/** Like acquireAdvisoryLock, but it excludes only holders of the exclusive lock. */
export async function acquireSharedAdvisoryLock(
  { orm }: Transaction,
  lockName: string,
  scopeId: string,
): Promise<void> {
  await orm.execute(
    sql`select pg_advisory_xact_lock_shared(${getLockKey(lockName, sql`${scopeId}::uuid`)})`,
  );
}

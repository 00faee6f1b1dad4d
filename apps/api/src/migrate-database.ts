import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';
import { createPool } from '#platform/database/create-pool';
import { createWorkerLogger } from '#platform/jobs/worker-logger';

// src/ and dist/ are both siblings of migrations/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const pool = createPool({ databaseUrl, maxConnections: 2, logger, hasStatementTimeouts: false });
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('foyer_migrations'))");
    await migrate(drizzle(lockClient), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
  } finally {
    // Closing the connection releases the lock.
    lockClient.release();
    await pool.end();
  }
}

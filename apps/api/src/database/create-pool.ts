import { Pool } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

interface PoolOptions {
  databaseUrl: string;
  maxConnections: number;
  logger: Logger;
}

export function createPool({ databaseUrl, maxConnections, logger }: PoolOptions): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without both listeners, a dropped connection is an unhandled error that ends the process.
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

import { Socket } from 'node:net';
import { Client, Pool, type PoolClient } from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/** PostgreSQL may not notice an abandoned connection, which would keep awaiting or holding locks. */
const SERVER_TIMEOUTS = { lock_timeout: 9000, idle_in_transaction_session_timeout: 60_000 };

/** JIT compiles a costly plan anew for each execution, which takes longer than any query here runs. */
const SERVER_OPTIONS = '-c jit=off';

interface PoolOptions {
  databaseUrl: string;
  maxConnections: number;
  logger: Logger;
  /** false for migrations, whose statements may take any time. */
  hasStatementTimeouts?: boolean;
}

/**
 * Destroys the connection when a statement gets no response. pg's query_timeout leaves it open, so
 * it would return to the pool in the middle of its transaction.
 */
function setResponseTimeout(client: PoolClient): void {
  const socket = client instanceof Client && client.connection.stream;
  if (!(socket instanceof Socket)) throw new TypeError('client must be connected by a net.Socket');
  let answeredByteCount = socket.bytesWritten;
  client.on('drain', () => {
    answeredByteCount = socket.bytesWritten;
  });
  socket.setTimeout(RESPONSE_TIMEOUT_MS).on('timeout', () => {
    if (socket.bytesWritten === answeredByteCount) return;
    const error = new Error(`PostgreSQL sent no response within ${RESPONSE_TIMEOUT_MS} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

export function createPool({
  databaseUrl,
  maxConnections,
  logger,
  hasStatementTimeouts = true,
}: PoolOptions): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SERVER_OPTIONS,
    ...(hasStatementTimeouts && SERVER_TIMEOUTS),
  });
  // Without both listeners, a dropped connection is an unhandled error that ends the process.
  const logError = (error: Error): void => logger.warn({ error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  if (hasStatementTimeouts) pool.on('connect', setResponseTimeout);
  return pool;
}

import type { Pool } from 'pg';

const LOCK_NAME = 'foyer_video_transcode';

/**
 * Runs `callback` unless a transcode is running in any API process, and returns whether it ran.
 * PostgreSQL releases an advisory lock when its connection ends, so a killed process holds none.
 * The callback's signal is aborted if the lock is lost in that way.
 */
export async function runWithTranscodeLock(
  pool: Pool,
  callback: (signal: AbortSignal) => Promise<void>,
): Promise<boolean> {
  const client = await pool.connect();
  const connectionLoss = new AbortController();
  client.once('error', (error) => connectionLoss.abort(error));
  try {
    const { rows } = await client.query<{ isAcquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as "isAcquired"',
      [LOCK_NAME],
    );
    if (!rows[0]?.isAcquired) return false;
    await callback(connectionLoss.signal);
    await client.query('select pg_advisory_unlock(hashtext($1))', [LOCK_NAME]);
    return true;
  } finally {
    // Closing the connection releases the lock after an error too.
    client.release(true);
  }
}

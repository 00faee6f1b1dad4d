import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { type RunnerOptions, run, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 1000;
const UNLOCK_INTERVAL_MS = 30_000;

// A runner is alive while its listening connection has the runner's id as application_name.
const REGISTER_RUNNER_STATEMENT = "select set_config('application_name', $1, false)";
const UNLOCK_ORPHANED_JOBS_STATEMENT = `
  select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
  from graphile_worker.jobs
  where locked_by is not null
    and not exists (select from pg_stat_activity where application_name = locked_by)
  having count(*) > 0`;

interface JobWorkerOptions {
  runnerOptions: RunnerOptions;
  createPool: () => Pool;
  logger: Logger;
}

/**
 * Supervises a graphile-worker runner. On its own, a runner stops for good when it cannot save a
 * job's result, and the jobs of a killed process stay locked for four hours.
 */
export class JobWorker {
  private readonly abortController = new AbortController();
  private readonly termination: Promise<void>;

  constructor(private readonly options: JobWorkerOptions) {
    this.termination = this.runUntilStopped();
  }

  /** Waits for the jobs in progress. */
  async stopWorker(): Promise<void> {
    this.abortController.abort();
    await this.termination;
  }

  private async runUntilStopped(): Promise<void> {
    const { signal } = this.abortController;
    while (!signal.aborted) {
      const pool = this.options.createPool();
      await this.runJobs(pool).catch(this.logError);
      await pool.end();
      if (signal.aborted) return;
      this.options.logger.warn(`Job runner stopped; it restarts in ${RESTART_DELAY_MS} ms`);
      await setTimeout(RESTART_DELAY_MS);
    }
  }

  /** Resolves when the runner has stopped, by request or by itself. */
  private async runJobs(pool: Pool): Promise<void> {
    const { signal } = this.abortController;
    const unlockOrphanedJobs = (): void => {
      pool.query(UNLOCK_ORPHANED_JOBS_STATEMENT).catch(this.logError);
    };
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:listen:success', ({ client, workerPool }) => {
      // The runner's own LISTEN statement comes first.
      client.once('drain', () => {
        client
          .query(REGISTER_RUNNER_STATEMENT, [workerPool.id])
          .then(unlockOrphanedJobs, this.logError);
      });
    });

    const runner = await run({ ...this.options.runnerOptions, pgPool: pool, events });
    const stopRunner = (): void => {
      runner.stop().catch(this.logError);
    };
    if (signal.aborted) stopRunner();
    signal.addEventListener('abort', stopRunner);
    const unlockTimer = setInterval(unlockOrphanedJobs, UNLOCK_INTERVAL_MS);
    try {
      await runner.promise;
    } finally {
      clearInterval(unlockTimer);
      signal.removeEventListener('abort', stopRunner);
    }
  }

  private readonly logError = (error: unknown): void => {
    this.options.logger.warn({ error }, 'Job runner operation failed');
  };
}

import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database';

type NewJob = {
  name: string;
  payloadJson: string;
  delayMs: number;
  /** null selects the worker's default. */
  maxAttempts: number | null;
};

export async function insertJob({ orm }: Executor, job: NewJob): Promise<void> {
  // The worker compares run_at with the database's clock, so the delay is relative to that clock.
  await orm.execute(sql`select from graphile_worker.add_job(
    ${job.name},
    ${job.payloadJson}::json,
    run_at => now() + ${job.delayMs} * interval '1 millisecond',
    max_attempts => ${job.maxAttempts}
  )`);
}

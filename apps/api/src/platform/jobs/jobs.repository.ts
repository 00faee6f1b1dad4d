import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { prepareQuery } from '../database/untyped-prepare-query';

type NewJob = {
  name: string;
  payloadJson: string;
  delayMs: number;
  /** null selects the worker's default. */
  maxAttempts: number | null;
};

/** Enqueues a job each time that the enclosing statement evaluates it. */
export function buildAddJobCall(job: { [Key in keyof NewJob]: NewJob[Key] | Placeholder }): SQL {
  // The worker compares run_at with the database's clock, so the delay is relative to that clock.
  return sql`graphile_worker.add_job(
    ${job.name},
    ${job.payloadJson}::json,
    run_at => now() + ${job.delayMs} * interval '1 millisecond',
    max_attempts => ${job.maxAttempts}
  )`;
}

const addJobQuery = prepareQuery('add_job', (orm) => {
  const addJobCall = buildAddJobCall({
    name: sql.placeholder('name'),
    payloadJson: sql.placeholder('payloadJson'),
    delayMs: sql.placeholder('delayMs'),
    maxAttempts: sql.placeholder('maxAttempts'),
  });
  return orm.select({ id: sql`id` }).from(addJobCall);
});

export async function insertJob(executor: Executor, job: NewJob): Promise<void> {
  await addJobQuery(executor).execute(job);
}

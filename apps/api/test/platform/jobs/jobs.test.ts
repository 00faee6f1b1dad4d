import { beforeEach, expect, it } from 'vitest';
import * as z from 'zod';
import { JobsService } from '#platform/jobs/jobs.service';
import { setUpTestApi } from '../../support/set-up-test-api';

const api = await setUpTestApi();
const jobs = api.app.get(JobsService);
const job = { name: 'record_payload', payloadSchema: z.object({ value: z.number() }) };
let payloads = [];
jobs.registerHandler(job, async (payload) => void payloads.push(payload));

beforeEach(() => {
  payloads = [];
});

it('runs a job whose transaction committed', async () => {
  await api.database.runTransaction((transaction) =>
    jobs.enqueueJob(transaction, job, { value: 1 }),
  );

  await api.runDueJobs();

  expect(payloads).toEqual([{ value: 1 }]);
});

it('drops a job whose transaction rolled back', async () => {
  const failedTransaction = api.database.runTransaction(async (transaction) => {
    await jobs.enqueueJob(transaction, job, { value: 2 });
    throw new Error('rollback');
  });
  await expect(failedTransaction).rejects.toThrow('rollback');

  await api.runDueJobs();

  expect(payloads).toEqual([]);
});

it('does not run a delayed job early', async () => {
  await jobs.enqueueJob(api.database, job, { value: 3 }, { delayMs: 600_000 });

  await api.runDueJobs();

  expect(payloads).toEqual([]);
});

import { type BeforeApplicationShutdown, Inject, Injectable } from '@nestjs/common';
import {
  type CronItem,
  type JobHelpers,
  parseCronItems,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import * as z from 'zod';
import { CONFIG, type Config } from '../config/config';
import { createPool } from '../database/create-pool';
import { Database, type Executor } from '../database/database';
import { unwrapQueryError } from '../errors/database-errors';
import { LOGGER } from '../logging/logger';
import { JobWorker } from './job-worker';
import { insertJob } from './jobs.repository';
import { createWorkerLogger } from './worker-logger';

const WORKER_CONCURRENCY = 4;

export interface JobDefinition<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts?: number;
}

/** Background jobs stored in PostgreSQL. A job runs at least once, so handlers are idempotent. */
@Injectable()
export class JobsService implements BeforeApplicationShutdown {
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private worker: JobWorker | undefined;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
  ) {}

  /** Call from onModuleInit. */
  registerHandler<Payload>(
    job: JobDefinition<Payload>,
    handler: (payload: Payload, helpers: JobHelpers) => Promise<void>,
  ): void {
    this.taskList[job.name] = async (payload, helpers) => {
      try {
        await handler(job.payloadSchema.parse(payload), helpers);
      } catch (error) {
        // The worker logs and stores the message, which must not list query parameters.
        throw unwrapQueryError(error);
      }
    };
  }

  /** Call from onModuleInit. `cronPattern` is in UTC, and one process runs each occurrence. */
  registerSchedule(name: string, cronPattern: string, handler: () => Promise<void>): void {
    this.registerHandler({ name, payloadSchema: z.unknown() }, handler);
    this.cronItems.push({ task: name, match: cronPattern, options: { maxAttempts: 3 } });
  }

  /** Pass the transaction of the write that the job follows, so that both commit or neither does. */
  async enqueueJob<Payload>(
    executor: Executor,
    job: JobDefinition<Payload>,
    payload: Payload,
    { delayMs = 0 }: { delayMs?: number } = {},
  ): Promise<void> {
    await insertJob(executor, {
      name: job.name,
      payloadJson: JSON.stringify(payload),
      delayMs,
      maxAttempts: job.maxAttempts ?? null,
    });
  }

  async startWorker(): Promise<void> {
    this.worker = new JobWorker({
      runnerOptions: {
        ...this.getRunnerOptions(),
        concurrency: WORKER_CONCURRENCY,
        parsedCronItems: parseCronItems(this.cronItems),
      },
      createPool: () => this.createWorkerPool(),
      logger: this.logger,
    });
  }

  /** Runs every due job and returns, for a process that has not started the worker. */
  async runDueJobs(): Promise<void> {
    await runOnce({ ...this.getRunnerOptions(), pgPool: this.database.pool });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.worker?.stopWorker();
  }

  private createWorkerPool(): Pool {
    return createPool({
      databaseUrl: this.config.DATABASE_URL,
      maxConnections: WORKER_CONCURRENCY,
      logger: this.logger,
    });
  }

  private getRunnerOptions(): RunnerOptions {
    return {
      taskList: this.taskList,
      logger: createWorkerLogger(this.logger),
      noHandleSignals: true,
      // Only with batching does the worker wait for a job's result to be saved before it stops.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
  }
}

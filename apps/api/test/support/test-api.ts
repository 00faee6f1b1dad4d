import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Adapters } from '#platform/adapters/adapters';
import { createProductionAdapters } from '#platform/adapters/create-production-adapters';
import { parseConfig } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { createLogger } from '#platform/logging/logger';
import { createApp } from '../../src/create-app';
import { FakeClock, FakeOutbox } from './fake-adapters';
import { TestClient } from './test-client';

export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'https://foyer.test',
  APP_SECRET: 'test-secret-of-at-least-32-characters',
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'Foyer <no-reply@foyer.test>',
  MAIL_LIMIT_PER_MINUTE: '10000',
  MAIL_LIMIT_PER_DAY: '1000000',
  PORT: '0',
};

export interface TestApiOptions {
  environment?: NodeJS.ProcessEnv;
  adapters?: Partial<Adapters>;
}

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/** Starts the real API on a migrated database. Jobs run only when a test calls runDueJobs. */
export async function startTestApi(databaseUrl: string, options: TestApiOptions = {}) {
  const storageDirectory = await mkdtemp(join(tmpdir(), 'foyer-storage-'));
  const config = parseConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    ...options.environment,
  });
  const clock = new FakeClock();
  const outbox = new FakeOutbox();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const adapters = {
    ...createProductionAdapters(config),
    clock,
    logger,
    mailer: outbox,
    smsGateway: outbox,
    ...options.adapters,
  };

  const app = await createApp({ config, adapters });
  await app.listen(config.PORT, config.HOST);
  const url = await app.getUrl();
  const database = app.get(Database);
  return {
    app,
    url,
    config,
    clock,
    outbox,
    logLines,
    database,
    anonymous: new TestClient(url),
    runQuery: async (text: string, values?: unknown[]) =>
      (await database.pool.query(text, values)).rows,
    runDueJobs: () => app.get(JobsService).runDueJobs(),
    stop: async () => {
      // A connection that becomes idle during close() would stay open for its keep-alive timeout.
      const timer = setInterval(() => app.getHttpServer().closeIdleConnections(), 50);
      await app.close().finally(() => clearInterval(timer));
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { MetricsService } from '#dashboards/metrics/metrics.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';
import { ClockSyncService } from '#platform/clock/clock-sync.service';
import { JobsService } from '#platform/jobs/jobs.service';
import { type AppOptions, createApp } from './create-app';
import { migrateDatabase } from './migrate-database';

// Every device reconnects after a restart, which overflows Node's default backlog of 511.
const LISTEN_BACKLOG = 4096;

export interface RunningApi {
  app: NestFastifyApplication;
  url: string;
}

/** Migrates the database, then serves requests and runs jobs until `app.close()`. */
export async function startApi({ config, adapters }: AppOptions): Promise<RunningApi> {
  await migrateDatabase(config.DATABASE_URL, adapters.logger);
  const app = await createApp({ config, adapters });
  await app.init();
  await app.get(ClockSyncService).startSync();
  await app.get(RestoreRecoveryService).reapplyLosses();
  await app.get(MetricsService).startServer();
  await app.listen(config.PORT, config.HOST, LISTEN_BACKLOG);
  const url = await app.getUrl();
  await app.get(JobsService).startWorker();
  adapters.logger.info({ url }, 'API is listening');
  return { app, url };
}

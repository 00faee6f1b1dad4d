import { once } from 'node:events';
import { type AddressInfo, isIPv6 } from 'node:net';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { MetricsService } from '#dashboards/metrics/metrics.service';
import { RestoreRecoveryService } from '#platform/access-losses/restore-recovery.service';
import { ClockSyncService } from '#platform/clock/clock-sync.service';
import { JobsService } from '#platform/jobs/jobs.service';
import { type AppOptions, createApp } from './create-app';
import { migrateDatabase } from './migrate-database';

// Every device reconnects after a restart, which overflows Node's default backlog of 511.
const LISTEN_BACKLOG = 4096;

export interface RunningApi {
  app: NestExpressApplication;
  url: string;
}

/** Returns the server's URL. Nest's own `listen` has no parameter for the backlog. */
async function listenOnPort(
  app: NestExpressApplication,
  port: number,
  host: string,
): Promise<string> {
  const server = app.getHttpServer().listen({ port, host, backlog: LISTEN_BACKLOG });
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`;
}

/** Migrates the database, then serves requests and runs jobs until `app.close()`. */
export async function startApi({ config, adapters }: AppOptions): Promise<RunningApi> {
  await migrateDatabase(config.DATABASE_URL, adapters.logger);
  const app = await createApp({ config, adapters });
  await app.init();
  await app.get(ClockSyncService).startSync();
  await app.get(RestoreRecoveryService).reapplyLosses();
  await app.get(MetricsService).startServer();
  const url = await listenOnPort(app, config.PORT, config.HOST);
  await app.get(JobsService).startWorker();
  adapters.logger.info({ url }, 'API is listening');
  return { app, url };
}

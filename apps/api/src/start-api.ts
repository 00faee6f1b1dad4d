import type { NestExpressApplication } from '@nestjs/platform-express';
import { type AppOptions, createApp } from './create-app';
import { JobsService } from './jobs/jobs.service';
import { migrateDatabase } from './migrate-database';

export interface RunningApi {
  app: NestExpressApplication;
  url: string;
}

/** Migrates the database, then serves requests and runs jobs until `app.close()`. */
export async function startApi({ config, adapters }: AppOptions): Promise<RunningApi> {
  await migrateDatabase(config.DATABASE_URL, adapters.logger);
  const app = await createApp({ config, adapters });
  await app.listen(config.PORT, config.HOST);
  await app.get(JobsService).startWorker();
  const url = await app.getUrl();
  adapters.logger.info({ url }, 'API is listening');
  return { app, url };
}

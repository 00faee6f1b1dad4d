import { afterAll, afterEach } from 'vitest';
import { cloneMigratedDatabase } from './databases';
import { startTestApi, type TestApi, type TestApiOptions } from './test-api';

/** Gives a test file its own API and database. Await it at the top of the file. */
export async function setUpTestApi(options?: TestApiOptions): Promise<TestApi> {
  const database = await cloneMigratedDatabase();
  const api = await startTestApi(database.url, options);
  afterEach(() => {
    api.clock.followSystemTime();
    api.outbox.isFailing = false;
  });
  afterAll(async () => {
    await api.stop();
    await database.drop();
  });
  return api;
}

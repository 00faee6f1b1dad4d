import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from '@foyer/api/test/databases';
import { runWithClient } from '../../src/database/postgres-server';

/** Settings with an empty database, an empty data directory and ephemeral ports. */
export async function createTestSettings() {
  const database = await createTestDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'foyer-dev-server-'));
  return {
    databaseUrl: database.url,
    dataDirectory,
    publicUrl: 'http://localhost:3000',
    ports: { proxy: 0, web: 0, dashboard: 0, api: 0, smtp: 0, metro: 8081, preview: 8082 },
    runQuery: (text: string) =>
      runWithClient(database.url, async (client) => (await client.query(text)).rows),
    deleteData: async () => {
      await database.drop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

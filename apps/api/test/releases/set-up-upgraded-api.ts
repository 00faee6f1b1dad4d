import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { Client } from 'pg';
import { afterAll } from 'vitest';
import { createLogger } from '#platform/logging/logger';
import { migrateDatabase } from '../../src/migrate-database';
import { readAllTables } from '../support/database-search';
import { createTestDatabase } from '../support/databases';
import { startTestApi } from '../support/test-api';

const FIXTURES_DIRECTORY = join(import.meta.dirname, 'fixtures');

export const RELEASE_VERSIONS = readdirSync(FIXTURES_DIRECTORY);

async function restoreAndMigrate(databaseUrl, dump) {
  const client = new Client(databaseUrl);
  const database = { runQuery: async (text) => (await client.query(text)).rows };
  await client.connect();
  try {
    await client.query(dump);
    const storedTables = await readAllTables(database);
    await migrateDatabase(databaseUrl, createLogger('error'));
    return { storedTables, migratedTables: await readAllTables(database) };
  } finally {
    await client.end();
  }
}

/**
 * Gives a suite an API on the data of release `version`, at the time of its recording. `extraSql`
 * adds rows before the migration.
 */
export async function setUpUpgradedApi(version, extraSql = '') {
  const directory = join(FIXTURES_DIRECTORY, version);
  const dump = await readFile(join(directory, 'database.sql'), 'utf8');
  const clientState = JSON.parse(await readFile(join(directory, 'client-state.json'), 'utf8'));
  const database = await createTestDatabase();
  afterAll(() => database.drop());
  const tables = await restoreAndMigrate(database.url, `${dump}\n${extraSql}`);

  const api = await startTestApi(database.url, {
    environment: { APP_SECRET: clientState.appSecret },
  });
  afterAll(() => api.stop());
  await execa('tar', ['-xzf', join(directory, 'files.tar.gz'), '-C', api.config.STORAGE_DIRECTORY]);
  api.clock.setTime(clientState.recordedAt);
  return { api, clientState, ...tables };
}

// Writes the fixture of this workspace's version. From apps/api: npm run record-release
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { createLogger } from '#platform/logging/logger';
import { migrateDatabase } from '../../src/migrate-database';
import { readAllTables } from '../support/database-search';
import { createTestDatabase } from '../support/databases';
import { startTestApi } from '../support/test-api';
import { createReleaseData } from './release-data';

const outputDirectory = join(import.meta.dirname, 'fixtures', process.env.npm_package_version);

async function assertNoEmptyTable(api) {
  const emptyTableNames = Object.entries(await readAllTables(api))
    .filter(([name, rows]) => name.startsWith('public.') && rows.length === 0)
    .map(([name]) => name);
  if (emptyTableNames.length > 0) {
    throw new Error(`release-data.ts writes no row to ${emptyTableNames.join(', ')}`);
  }
}

/** Omits comments, empty lines and psql's own commands, which a driver cannot run. */
async function dumpDatabase(databaseUrl) {
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  const { stdout } = await execa('pg_dump', [...options, databaseUrl]);
  return `${stdout}\n`.replace(/^(--.*|\\.*)?\n/gm, '');
}

// This fails if the directory exists, because a released fixture never changes.
await mkdir(outputDirectory);
const database = await createTestDatabase();
await migrateDatabase(database.url, createLogger('error'));
const api = await startTestApi(database.url, {
  environment: { TELEPHONE_GATEWAY_TOKEN: 'gateway-token-of-at-least-32-characters' },
});
try {
  const clientState = await createReleaseData(api);
  await assertNoEmptyTable(api);
  await writeFile(join(outputDirectory, 'database.sql'), await dumpDatabase(database.url));
  await writeFile(
    join(outputDirectory, 'client-state.json'),
    `${JSON.stringify(clientState, null, 2)}\n`,
  );
  const archivePath = join(outputDirectory, 'files.tar.gz');
  await execa('tar', ['-czf', archivePath, '-C', api.config.STORAGE_DIRECTORY, '.']);
} finally {
  await api.stop();
  await database.drop();
}

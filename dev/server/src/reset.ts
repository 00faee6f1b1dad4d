import { getDatabaseName } from './database/postgres-server';
import { resetDatabase } from './database/prepare-database';
import { DATA_DIRECTORY, DATABASE_URL, PORTS, PUBLIC_URL } from './settings';
import { exitWithError } from './setup-error';

async function main(): Promise<void> {
  await resetDatabase({
    databaseUrl: DATABASE_URL,
    dataDirectory: DATA_DIRECTORY,
    publicUrl: PUBLIC_URL,
    ports: PORTS,
  });
  console.log(`Database "${getDatabaseName(DATABASE_URL)}" holds a fresh seed.`);
}

main().catch(exitWithError);

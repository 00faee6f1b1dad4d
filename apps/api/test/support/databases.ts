import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/foyer_dev';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates a database of its own on the server that DATABASE_URL names. */
export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `foyer_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(`create database ${name} template ${templateName} encoding 'UTF8'`);
  // No test crashes PostgreSQL, so a commit need not wait for the disk.
  await runMaintenanceStatement(`alter database ${name} set synchronous_commit = off`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`drop database ${name} with (force)`),
  };
}

/** Clones the migrated template that global-setup.ts creates. */
export function cloneMigratedDatabase(): Promise<TestDatabase> {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  if (!templateName)
    throw new Error('TEST_TEMPLATE_DATABASE is not set; global-setup.ts did not run');
  return createTestDatabase(templateName);
}

import type { Client } from 'pg';
import { SetupError } from '../setup-error';
import { assertDatabaseUrl, createDatabaseIfMissing, runWithClient } from './postgres-server';

type SeedState = 'unseeded' | 'interrupted' | 'complete';

interface SeedRow {
  community_id: string;
  is_complete: boolean;
}

function createForeignDataError({ database, host, port }: Client, content: string): SetupError {
  return new SetupError(
    `Database "${database}" at ${host}:${port} holds ${content}, so it was left unchanged.\n` +
      'Set DATABASE_URL to a new database name; it is created for you.',
  );
}

async function listTableNames(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'drizzle')`);
  return rows.map((row) => row.name);
}

async function findSeedRow(client: Client): Promise<SeedRow | undefined> {
  return (await client.query<SeedRow>('select * from dev_server.seeds')).rows[0];
}

/** Runs before the migrations, so it assumes no table. */
async function readSeedState(client: Client): Promise<SeedState> {
  const tableNames = await listTableNames(client);
  if (tableNames.length === 0) return 'unseeded';
  if (!tableNames.includes('public.communities')) {
    throw createForeignDataError(client, 'the tables of another application');
  }

  const seed = tableNames.includes('dev_server.seeds') ? await findSeedRow(client) : undefined;
  const { rows } = await client.query<{ name: string }>(
    'select name from communities where id is distinct from $1 limit 1',
    [seed?.community_id],
  );
  const [foreignCommunity] = rows;
  if (foreignCommunity) {
    throw createForeignDataError(
      client,
      `another community, ${JSON.stringify(foreignCommunity.name)}`,
    );
  }
  if (!seed) return 'unseeded';
  return seed.is_complete ? 'complete' : 'interrupted';
}

/**
 * Creates the database if it is missing. Throws a SetupError when PostgreSQL refuses, or when the
 * database holds data that the seed did not create.
 */
export async function checkDatabase(databaseUrl: string): Promise<SeedState> {
  assertDatabaseUrl(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  return runWithClient(databaseUrl, readSeedState);
}

import { migrateDatabase } from '@foyer/api/migrate-database';
import { createLogger } from '@foyer/api/platform/logging/logger';
import { beforeEach, describe, expect, it } from 'vitest';
import { dropDatabase } from '../src/database/postgres-server';
import { prepareDatabase, resetDatabase } from '../src/database/prepare-database';
import { createTestSettings } from './support/test-settings';

// backend.test.ts runs the features' seeds.
const NO_FEATURE_SEEDS = [];

let settings: Awaited<ReturnType<typeof createTestSettings>>;

beforeEach(async () => {
  settings = await createTestSettings();
  return settings.deleteData;
});

async function listCommunityNames() {
  const rows = await settings.runQuery('select name from communities order by name');
  return rows.map((row) => row.name);
}

function insertCommunity(name: string) {
  return settings.runQuery(
    `insert into communities (name, address, lat, lng, timezone) values ('${name}', '', 0, 0, 'UTC')`,
  );
}

describe('prepareDatabase', () => {
  it('creates and seeds a missing database', async () => {
    await dropDatabase(settings.databaseUrl);

    await prepareDatabase(settings, NO_FEATURE_SEEDS);

    expect(await listCommunityNames()).toEqual(['Juniper Commons']);
  });

  it('seeds only once, and keeps later changes', async () => {
    await prepareDatabase(settings, NO_FEATURE_SEEDS);
    await settings.runQuery("update communities set name = 'Renamed'");

    await prepareDatabase(settings, NO_FEATURE_SEEDS);

    expect(await listCommunityNames()).toEqual(['Renamed']);
  });

  it('discards an interrupted seed and seeds again', async () => {
    async function failAfterWriting() {
      await settings.runQuery("update communities set name = 'Half seeded'");
      throw new Error('Interrupted');
    }
    await expect(prepareDatabase(settings, [failAfterWriting])).rejects.toThrow('Interrupted');

    await prepareDatabase(settings, NO_FEATURE_SEEDS);

    expect(await listCommunityNames()).toEqual(['Juniper Commons']);
  });

  it('refuses another community, even one with the seeded name', async () => {
    await migrateDatabase(settings.databaseUrl, createLogger('silent'));
    await insertCommunity('Juniper Commons');

    const preparation = prepareDatabase(settings, NO_FEATURE_SEEDS);

    await expect(preparation).rejects.toThrow('holds another community, "Juniper Commons"');
    expect(await settings.runQuery('select from users')).toEqual([]);
  });

  it('refuses the database of another application', async () => {
    await settings.runQuery('create table invoices (id integer)');

    const preparation = prepareDatabase(settings, NO_FEATURE_SEEDS);

    await expect(preparation).rejects.toThrow('holds the tables of another application');
  });
});

describe('resetDatabase', () => {
  it('replaces changed data with a fresh seed', async () => {
    await prepareDatabase(settings, NO_FEATURE_SEEDS);
    await settings.runQuery("update communities set name = 'Renamed'");

    await resetDatabase(settings, NO_FEATURE_SEEDS);

    expect(await listCommunityNames()).toEqual(['Juniper Commons']);
  });

  it('deletes nothing once another community shares the database', async () => {
    await prepareDatabase(settings, NO_FEATURE_SEEDS);
    await insertCommunity('Maple Court');

    const databaseReset = resetDatabase(settings, NO_FEATURE_SEEDS);

    await expect(databaseReset).rejects.toThrow('holds another community, "Maple Court"');
    expect(await listCommunityNames()).toEqual(['Juniper Commons', 'Maple Court']);
  });
});

import { rm } from 'node:fs/promises';
import { migrateDatabase } from '@foyer/api/migrate-database';
import { createLogger } from '@foyer/api/platform/logging/logger';
import { type ApiSettings, createDevConfig, getDatabaseDirectory } from '../api-config';
import { FEATURE_SEEDS } from '../seed/feature-seeds';
import { runSeed } from '../seed/run-seed';
import type { FeatureSeed } from '../seed/seed-context';
import { createDatabaseIfMissing, dropDatabase } from './postgres-server';
import { checkDatabase } from './seed-state';

async function deleteSeededData(settings: ApiSettings): Promise<void> {
  await dropDatabase(settings.databaseUrl);
  await rm(getDatabaseDirectory(settings), { recursive: true, force: true });
  await createDatabaseIfMissing(settings.databaseUrl);
}

/** Creates and migrates the database, and seeds it unless an earlier seed ran to its end. */
export async function prepareDatabase(
  settings: ApiSettings,
  featureSeeds: FeatureSeed[] = FEATURE_SEEDS,
): Promise<void> {
  const seedState = await checkDatabase(settings.databaseUrl);
  if (seedState === 'interrupted') await deleteSeededData(settings);
  await migrateDatabase(settings.databaseUrl, createLogger('warn'));
  if (seedState !== 'complete') await runSeed(createDevConfig(settings), featureSeeds);
}

export async function resetDatabase(
  settings: ApiSettings,
  featureSeeds: FeatureSeed[] = FEATURE_SEEDS,
): Promise<void> {
  const seedState = await checkDatabase(settings.databaseUrl);
  if (seedState === 'complete') await deleteSeededData(settings);
  await prepareDatabase(settings, featureSeeds);
}

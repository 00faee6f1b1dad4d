import { createApp } from '@foyer/api/create-app';
import { createProductionAdapters } from '@foyer/api/platform/adapters/create-production-adapters';
import type { Config } from '@foyer/api/platform/config/config';
import { Database } from '@foyer/api/platform/database/database';
import { FakeClock, FakeOutbox } from '@foyer/api/test/fake-adapters';
import { seeds } from '../database/dev-schema';
import { seedCommunity } from './communities';
import { seedDoors } from './doors';
import { seedMembers } from './memberships';
import type { ApiApp, FeatureSeed, Shortcut } from './seed-context';
import { seedUnits } from './units';

async function seedFeatures(
  app: ApiApp,
  clock: FakeClock,
  featureSeeds: FeatureSeed[],
): Promise<void> {
  const community = await seedCommunity(app);
  const units = await seedUnits(app, community.id);
  const doors = await seedDoors(app, community.id);
  const members = await seedMembers(app, community.id, units);
  const shortcuts: Shortcut[] = [];
  function addShortcut(shortcut: Shortcut): void {
    shortcuts.push(shortcut);
  }
  for (const seedFeature of featureSeeds) {
    clock.followSystemTime();
    await seedFeature({ app, clock, community, units, doors, members, addShortcut });
  }
  // Services commit one by one, so only this last write marks the database as seeded.
  await app.get(Database).orm.update(seeds).set({ isComplete: true, shortcuts });
}

/** Fills a migrated, empty database through the API's services. It sends no mail. */
export async function runSeed(config: Config, featureSeeds: FeatureSeed[]): Promise<void> {
  const clock = new FakeClock();
  const outbox = new FakeOutbox();
  const app = await createApp({
    config,
    adapters: { ...createProductionAdapters(config), clock, mailer: outbox, smsGateway: outbox },
  });
  try {
    await app.init();
    await seedFeatures(app, clock, featureSeeds);
  } finally {
    await app.close();
  }
}

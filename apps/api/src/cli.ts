import { parseCreateCommunityArguments } from '#identity/provisioning/create-community-arguments';
import { ProvisioningService } from '#identity/provisioning/provisioning.service';
import { createProductionAdapters } from '#platform/adapters/create-production-adapters';
import { parseConfig } from '#platform/config/config';
import { exitWithError } from '#platform/logging/exit-with-error';
import { createApp } from './create-app';
import { migrateDatabase } from './migrate-database';

async function main(): Promise<void> {
  const { details, managerEmail } = parseCreateCommunityArguments(process.argv.slice(2));
  const config = parseConfig({ ...process.env, LOG_LEVEL: 'error' });
  const adapters = createProductionAdapters(config);
  await migrateDatabase(config.DATABASE_URL, adapters.logger);
  const app = await createApp({ config, adapters });
  await app.init();
  const community = await app.get(ProvisioningService).provisionCommunity(details, managerEmail);
  await app.close();
  console.log(`Created ${community.name} (${community.id}).`);
  console.log(`${managerEmail} can now sign in as its manager.`);
}

main().catch(exitWithError);

import { createProductionAdapters } from '#platform/adapters/create-production-adapters';
import { parseConfig } from '#platform/config/config';
import { exitWithError } from '#platform/logging/exit-with-error';
import { parseCommand } from './cli-commands';
import { createApp } from './create-app';
import { migrateDatabase } from './migrate-database';

async function main(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  const config = parseConfig({ ...process.env, LOG_LEVEL: 'error' });
  const adapters = createProductionAdapters(config);
  await migrateDatabase(config.DATABASE_URL, adapters.logger);
  const app = await createApp({ config, adapters });
  await app.init();
  const output = await runCommand(app);
  await app.close();
  console.log(output);
}

main().catch(exitWithError);

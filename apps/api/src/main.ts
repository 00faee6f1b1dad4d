import { createProductionAdapters } from '#platform/adapters/create-production-adapters';
import { parseConfig } from '#platform/config/config';
import { exitWithError } from '#platform/logging/exit-with-error';
import { startApi } from './start-api';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const { app } = await startApi({ config, adapters: createProductionAdapters(config) });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
}

main().catch(exitWithError);

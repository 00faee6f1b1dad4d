import { createProductionAdapters } from './adapters/create-production-adapters';
import { parseConfig } from './config/config';
import { exitWithError } from './logging/exit-with-error';
import { startApi } from './start-api';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const { app } = await startApi({ config, adapters: createProductionAdapters(config) });
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
}

main().catch(exitWithError);

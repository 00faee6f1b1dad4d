import type { Logger } from 'pino';
import { createProductionAdapters } from '#platform/adapters/create-production-adapters';
import { parseConfig } from '#platform/config/config';
import { exitWithError } from '#platform/logging/exit-with-error';
import { checkFfmpeg } from '#resident-services/videos/ffmpeg/check-ffmpeg';
import { startApi } from './start-api';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Longer than an unlock in progress can take. */
const SHUTDOWN_TIMEOUT_MS = 5000;

/** A graceful shutdown waits for PostgreSQL, which may be down. Interrupted jobs run again. */
function startShutdownTimeout(logger: Logger): void {
  setTimeout(() => {
    logger.warn(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms; the process exits`);
    process.exit();
  }, SHUTDOWN_TIMEOUT_MS);
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const adapters = createProductionAdapters(config);
  const { app } = await startApi({ config, adapters });
  app.enableShutdownHooks(SHUTDOWN_SIGNALS, { useProcessExit: true });
  for (const signal of SHUTDOWN_SIGNALS) {
    process.once(signal, () => startShutdownTimeout(adapters.logger));
  }
  await checkFfmpeg(adapters.logger);
}

main().catch(exitWithError);

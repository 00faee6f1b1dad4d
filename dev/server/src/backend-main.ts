import { setTimeout } from 'node:timers/promises';
import { getLanHost } from './lan-address';
import { DATA_DIRECTORY, DATABASE_URL, PORTS, PUBLIC_URL } from './settings';
import { exitWithError } from './setup-error';
import { waitForShutdownSignal } from './shutdown-signal';
import { startBackend } from './start-backend';

// `node --watch` waits for this process without a timeout, both to restart and to exit.
const SHUTDOWN_TIMEOUT_MS = 3000;

async function main(): Promise<void> {
  const backend = await startBackend({
    databaseUrl: DATABASE_URL,
    dataDirectory: DATA_DIRECTORY,
    publicUrl: PUBLIC_URL,
    ports: PORTS,
    lanHost: getLanHost(),
  });
  console.log('Ready');
  await waitForShutdownSignal();
  await Promise.race([backend.stop(), setTimeout(SHUTDOWN_TIMEOUT_MS)]);
  process.exit(0);
}

main().catch(exitWithError);

// Entry point of the child process that startBackend spawns.
import { exitWithError } from '@foyer/api/platform/logging/exit-with-error';
import { getLoopbackUrl, listenOnLoopback } from '../loopback';
import { BackendState } from './backend-state';
import { createControlServer } from './control-server';

const state = await BackendState.create(JSON.parse(process.argv[2] ?? '{}'));

const stopRequest = new Promise((resolve) => {
  // stdin ends when the parent exits, even if it was killed.
  process.stdin.on('end', resolve).resume();
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

async function serveUntilStopped(): Promise<void> {
  try {
    await state.startApi();
    const controlUrl = getLoopbackUrl(await listenOnLoopback(createControlServer(state)));
    console.log(`Backend ready: ${JSON.stringify({ apiUrl: state.apiUrl, controlUrl })}`);
    await stopRequest;
  } finally {
    await state.close();
  }
}

await serveUntilStopped().catch(exitWithError);
process.exit();

import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { SetupError } from '../setup-error';

const POLL_INTERVAL_MS = 250;

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsFree(portByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portByName)) {
    if (await isListening(port)) {
      throw new SetupError(
        `Port ${port} (${name}) is in use, perhaps by another \`npm run dev\`.\n` +
          `Stop that program and try again; \`lsof -i :${port}\` names it.`,
      );
    }
  }
}

export async function waitUntilListening(port: number): Promise<void> {
  while (!(await isListening(port))) await setTimeout(POLL_INTERVAL_MS);
}

import { checkDatabase } from './database/seed-state';
import { getLanHost } from './lan-address';
import { assertPortsFree, waitUntilListening } from './launcher/ports';
import { listPrograms } from './launcher/programs';
import { runProgram } from './launcher/run-program';
import { formatSummary } from './launcher/summary';
import { DATABASE_URL, PORTS } from './settings';
import { exitWithError } from './setup-error';
import { waitForShutdownSignal } from './shutdown-signal';

async function printSummaryWhenReady(lanHost: string): Promise<void> {
  const { dashboard, web, metro, preview } = PORTS;
  await Promise.all([dashboard, web, metro, preview].map(waitUntilListening));
  console.log(formatSummary(lanHost));
}

async function main(): Promise<void> {
  await checkDatabase(DATABASE_URL);
  await assertPortsFree(PORTS);

  const lanHost = getLanHost();
  const shutdownSignal = waitForShutdownSignal();
  const cancellation = new AbortController();
  const exits = listPrograms(lanHost).map((program) => runProgram(program, cancellation.signal));
  void printSummaryWhenReady(lanHost);

  const unexpectedExit = await Promise.race([shutdownSignal, ...exits]);
  cancellation.abort();
  await Promise.all(exits);
  if (unexpectedExit) console.error(`${unexpectedExit}, so the other programs were stopped.`);
  process.exit(unexpectedExit ? 1 : 0);
}

main().catch(exitWithError);

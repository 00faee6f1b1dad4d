import { parseRelayConfig } from './config';
import { type Finding, inspectRelay } from './relay/inspect-relay';

function printFinding({ isPassed, description }: Finding): void {
  process.stdout.write(`${isPassed ? 'ok  ' : 'FAIL'}  ${description}\n`);
  if (!isPassed) process.exitCode = 1;
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

try {
  for await (const finding of inspectRelay(parseRelayConfig(process.env))) printFinding(finding);
} catch (error) {
  printFinding({ isPassed: false, description: describeError(error) });
}

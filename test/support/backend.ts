import type { MailMessage } from '@foyer/api/platform/adapters/mailer';
import type { SmsMessage } from '@foyer/api/platform/adapters/sms-gateway';
import type { TestUser } from '@foyer/api/test/factories';
import { TestClient } from '@foyer/api/test/test-client';
import type { CommunityDetails } from '@foyer/contracts/communities';
import {
  attachClient,
  type BackendCommunity,
  createBackendCommunity,
  type UserOptions,
} from './backend-community';
import { NodeProcess } from './node-process';

// Relative to test/, the runners' working directory: Jest has no import.meta and ESM no __dirname.
const LAUNCHER_PATH = 'support/backend-process/launch.js';

/**
 * Controls a child process with the real API, its job worker, its own database and real door
 * controllers. Jest and Playwright use it, because their compilers cannot load NestJS source.
 */
export class Backend {
  constructor(
    readonly apiUrl: string,
    readonly controlUrl: string,
  ) {}

  /** Calls a function that a file in backend-process/commands/ exports. Values travel as JSON. */
  async runCommand<Result = void>(name: string, ...args: unknown[]): Promise<Result> {
    const { body } = await new TestClient(this.controlUrl).post('/commands', { name, args });
    if (body.error) throw new Error(`Backend command ${name} failed: ${body.error}`);
    return body.result;
  }

  createCommunity(details: Partial<CommunityDetails> = {}): Promise<BackendCommunity> {
    return createBackendCommunity(this, details);
  }

  /** Creates a user with no membership, or, given an existing email, a second device's session. */
  async createUser(options: UserOptions = {}): Promise<TestUser> {
    return attachClient(this, await this.runCommand<TestUser>('createUser', options));
  }

  /** `recipient` is a lowercase email address or an E.164 phone number. */
  listMessages(recipient: string): Promise<(MailMessage | SmsMessage)[]> {
    return this.runCommand('listMessages', recipient);
  }

  getSignInCode(recipient: string): Promise<string> {
    return this.runCommand('getSignInCode', recipient);
  }

  runQuery<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    return this.runCommand('runQuery', text, values);
  }

  /** Moves the API's clock, which keeps running from `time`. It affects every community. */
  setTime(time: Date | string | number): Promise<void> {
    return this.runCommand('setTime', new Date(time).getTime());
  }

  /** Controllers keep running. startApi restores the API with the same URL, database and files. */
  stopApi(): Promise<void> {
    return this.runCommand('stopApi');
  }

  startApi(): Promise<void> {
    return this.runCommand('startApi');
  }

  /** Removes every controller and reverts setTime and stopApi. Database rows remain. */
  resetState(): Promise<void> {
    return this.runCommand('resetState');
  }
}

/** `environment` overrides the API's configuration. PUBLIC_URL defaults to the API's own URL. */
export async function startBackend(
  environment: NodeJS.ProcessEnv = {},
): Promise<Backend & { stop(): Promise<unknown> }> {
  const backendProcess = new NodeProcess([LAUNCHER_PATH, JSON.stringify(environment)], {
    env: process.env,
  });
  backendProcess.child.stderr.on('data', (text) => process.stderr.write(text));
  const addresses = JSON.parse(await backendProcess.waitForOutput(/(?<=Backend ready: ).+\n/));
  const backend = new Backend(addresses.apiUrl, addresses.controlUrl);
  return Object.assign(backend, { stop: () => backendProcess.stop() });
}

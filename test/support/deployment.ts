import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTestDatabase } from '@foyer/api/test/databases';
import { FakeOutbox } from '@foyer/api/test/fake-adapters';
import { TestClient } from '@foyer/api/test/test-client';
import { startSmtpInbox } from '@foyer/dev-server/smtp-inbox';
import { CleanupStack } from './cleanup-stack';
import { findFreePort, getLoopbackUrl } from './loopback';
import { NodeProcess } from './node-process';
import { assertBuildOutput, getRepositoryPath } from './repository-path';

export type ApiProcess = NodeProcess & { url: string };

/** An empty database, an SMTP inbox and a directory, on which the production builds run. */
export class Deployment {
  private constructor(
    readonly databaseUrl: string,
    readonly directory: string,
    /** PUBLIC_URL. Nothing listens there until startWebsite is called. */
    readonly publicUrl: string,
    private readonly smtpUrl: string,
    /** The mail that arrived over SMTP. */
    readonly outbox: FakeOutbox,
    /** Run by stop(). */
    readonly cleanup: CleanupStack,
  ) {}

  static async create(): Promise<Deployment> {
    const cleanup = new CleanupStack();
    const database = await createTestDatabase();
    cleanup.addCallback(database.drop);
    const directory = await mkdtemp(join(tmpdir(), 'foyer-deployment-'));
    cleanup.addCallback(() => rm(directory, { recursive: true, force: true }));
    const outbox = new FakeOutbox();
    const inbox = await startSmtpInbox({ port: 0, onMessage: (mail) => outbox.sendMail(mail) });
    cleanup.addCallback(inbox.stop);
    const publicUrl = getLoopbackUrl(await findFreePort());
    return new Deployment(database.url, directory, publicUrl, inbox.url, outbox, cleanup);
  }

  /** `entryPath` is relative to the repository. The process inherits only PATH. */
  spawnBuild(entryPath: string, args: string[], environment: NodeJS.ProcessEnv): NodeProcess {
    assertBuildOutput(entryPath);
    const child = new NodeProcess([getRepositoryPath(entryPath), ...args], {
      env: { PATH: process.env.PATH, ...environment },
    });
    this.cleanup.addCallback(() => child.stop('SIGKILL'));
    return child;
  }

  /** `environment` overrides the defaults, and an undefined value removes its variable. */
  spawnApi(environment: NodeJS.ProcessEnv = {}): NodeProcess {
    const variables = { ...this.getApiEnvironment(), ...environment };
    return this.spawnBuild('apps/api/dist/main.js', [], variables);
  }

  /** Resolves once the API listens. Each call adds a process on the same database. */
  async startApi(environment: NodeJS.ProcessEnv = {}): Promise<ApiProcess> {
    const api = this.spawnApi(environment);
    const { url } = JSON.parse(await api.waitForOutput(/^.*"API is listening".*\n/m));
    return Object.assign(api, { url });
  }

  /** Runs the CLI's create-community command, and returns the community's id. */
  async createCommunity(managerEmail: string): Promise<string> {
    const args = [
      ['create-community'],
      ['--name', 'Maple Court'],
      ['--address', '100 Maple Street, Oakland, CA'],
      ['--lat', '37.81'],
      ['--lng', '-122.26'],
      ['--timezone', 'America/Los_Angeles'],
      ['--manager-email', managerEmail],
    ].flat();
    const cli = this.spawnBuild('apps/api/dist/cli.js', args, this.getApiEnvironment());
    const exitCode = await cli.exitCode;
    if (exitCode !== 0) throw new Error(`The CLI exited with status ${exitCode}:\n${cli.output}`);
    return cli.waitForOutput(/[0-9a-f-]{36}/);
  }

  async signIn(apiUrl: string, email: string): Promise<TestClient> {
    const anonymousClient = new TestClient(apiUrl);
    await anonymousClient.post('/auth/codes', { identifier: email }).expect(200);
    const credentials = { identifier: email, code: this.outbox.findSignInCode(email) };
    const response = await anonymousClient.post('/auth/sessions', credentials).expect(201);
    return new TestClient(apiUrl, response.body.token);
  }

  stop(): Promise<void> {
    return this.cleanup.runCallbacks();
  }

  private getApiEnvironment(): NodeJS.ProcessEnv {
    return {
      DATABASE_URL: this.databaseUrl,
      PUBLIC_URL: this.publicUrl,
      APP_SECRET: 'test-secret-of-at-least-32-characters',
      SMTP_URL: this.smtpUrl,
      MAIL_LIMIT_PER_MINUTE: '10000',
      MAIL_LIMIT_PER_DAY: '1000000',
      MAIL_FROM: 'Foyer <no-reply@foyer.test>',
      STORAGE_DIRECTORY: join(this.directory, 'storage'),
      PORT: '0',
    };
  }
}

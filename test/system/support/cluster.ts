import { join } from 'node:path';
import { createPool } from '@foyer/api/platform/database/create-pool';
import { createLogger } from '@foyer/api/platform/logging/logger';
import { TestClient } from '@foyer/api/test/test-client';
import { startSmtpInbox } from '@foyer/dev-server/smtp-inbox';
import { afterAll, afterEach, expect } from 'vitest';
import { Deployment } from '../../support/deployment';
import { FaultProxy } from '../../support/fault-proxy';
import { GATEWAY_TOKEN_ENVIRONMENT } from '../../support/gateway-process';
import { LogAudit } from './log-audit';

export type Cluster = Awaited<ReturnType<typeof setUpCluster>>;
export type ApiNode = Cluster['nodeA'];

/**
 * Starts two production API processes on one database, for all tests of a file. The file fails
 * if a log ends up with a secret that was added to `logAudit`.
 */
export async function setUpCluster(
  environments: Partial<Record<'nodeA' | 'nodeB', NodeJS.ProcessEnv>> = {},
) {
  const deployment = await Deployment.create();
  const logAudit = new LogAudit();
  afterAll(async () => {
    await deployment.stop();
    expect(logAudit.findLoggedSecrets(), 'secrets in the logs').toEqual([]);
  });
  const addCleanupCallback = (callback) => deployment.cleanup.addCallback(callback);

  const inbox = await startSmtpInbox({
    port: 0,
    onMessage: (mail) => {
      logAudit.addMailSecrets(mail.text);
      return deployment.outbox.sendMail(mail);
    },
  });
  addCleanupCallback(inbox.stop);
  const smtpProxy = await FaultProxy.start(inbox.url, addCleanupCallback);
  const storageDirectory = join(deployment.directory, 'storage');

  async function startNode(environment?: NodeJS.ProcessEnv) {
    const databaseProxy = await FaultProxy.start(deployment.databaseUrl, addCleanupCallback);
    const startProcess = async (port: string) =>
      logAudit.addProcess(
        await deployment.startApi({
          ...GATEWAY_TOKEN_ENVIRONMENT,
          PORT: port,
          DATABASE_URL: databaseProxy.url,
          DATABASE_POOL_SIZE: '4',
          DATABASE_ENTRY_POOL_SIZE: '4',
          SMTP_URL: smtpProxy.url,
          STORAGE_DIRECTORY: storageDirectory,
          LOG_LEVEL: 'debug',
          ...environment,
        }),
      );
    let api = await startProcess('0');
    return {
      url: api.url,
      databaseProxy,
      /** A client of this process, with the token of `principal`. */
      createClient: (principal?: { token?: string }) => new TestClient(api.url, principal?.token),
      waitForOutput: (pattern: RegExp) => api.waitForOutput(pattern),
      sendSignal: (signal: NodeJS.Signals) => api.child.kill(signal),
      killProcess: () => api.stop('SIGKILL'),
      async restartProcess() {
        api = await startProcess(new URL(api.url).port);
      },
    };
  }

  const [nodeA, nodeB] = await Promise.all([
    startNode(environments.nodeA),
    startNode(environments.nodeB),
  ]);
  const pool = createPool({
    databaseUrl: deployment.databaseUrl,
    maxConnections: 1,
    logger: createLogger('silent'),
  });
  addCleanupCallback(() => pool.end());

  afterEach(() => {
    for (const proxy of [smtpProxy, nodeA.databaseProxy, nodeB.databaseProxy]) {
      proxy.restoreConnections();
    }
  });

  return {
    deployment,
    nodeA,
    nodeB,
    smtpProxy,
    storageDirectory,
    logAudit,
    /** Bypasses the database proxies. */
    runQuery: async (text: string, values?: unknown[]) => (await pool.query(text, values)).rows,
  };
}

import type { Server } from 'node:http';
import { join } from 'node:path';
import { Database } from '@foyer/api/platform/database/database';
import { getOnlyRow } from '@foyer/api/platform/database/get-only-row';
import { startApi } from '@foyer/api/start-api';
import { type ApiSettings, createDevConfig, getDatabaseDirectory } from './api-config';
import { createDashboardServer } from './dashboard/dashboard-server';
import { seeds } from './database/dev-schema';
import { prepareDatabase } from './database/prepare-database';
import { createDevAdapters } from './dev-adapters';
import { DoorSimulator } from './doors/door-simulator';
import { listenOnPort } from './listen';
import { MessageLog } from './message-log';
import { createProxyServer } from './proxy';
import type { ApiApp } from './seed/seed-context';
import { getServiceLinks } from './service-links';
import { LOOPBACK_ADDRESS } from './settings';
import { startSmtpInbox } from './smtp-inbox';
import { StandInTelephone } from './telephone/stand-in-telephone';

interface BackendOptions extends ApiSettings {
  /** This machine's address for phones. Without it, the proxy listens only on loopback. */
  lanHost?: string;
}

interface Backend {
  app: ApiApp;
  messageLog: MessageLog;
  proxyUrl: string;
  dashboardUrl: string;
  stop(): Promise<void>;
}

function closeServer(server: Server): void {
  server.close();
  server.closeAllConnections();
}

/** Starts the seeded API with its mail inbox, simulated doors, proxy and dashboard. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { ports, publicUrl, lanHost } = options;
  await prepareDatabase(options);

  const messageLog = new MessageLog();
  const inbox = await startSmtpInbox({
    port: ports.smtp,
    onMessage: (message) => messageLog.recordMessage({ channel: 'Email', ...message }),
  });
  const config = { ...createDevConfig(options), SMTP_URL: inbox.url };
  const api = await startApi({ config, adapters: createDevAdapters(config, messageLog) });

  const doorSimulator = new DoorSimulator(api, join(getDatabaseDirectory(options), 'controllers'));
  await doorSimulator.start();
  const telephone = await StandInTelephone.start(api.url);

  const proxy = createProxyServer({
    apiUrl: api.url,
    webUrl: `http://${LOOPBACK_ADDRESS}:${ports.web}`,
    allowedOrigins: ['localhost', LOOPBACK_ADDRESS].map(
      (host) => `http://${host}:${ports.preview}`,
    ),
  });
  const proxyPort = await listenOnPort(proxy, ports.proxy, lanHost ? '0.0.0.0' : LOOPBACK_ADDRESS);

  const { shortcuts } = getOnlyRow(await api.app.get(Database).orm.select().from(seeds));
  const dashboard = createDashboardServer(doorSimulator, telephone, async () => ({
    publicUrl,
    links: getServiceLinks(publicUrl, lanHost ?? 'localhost', ports),
    shortcuts,
    messages: messageLog.messages,
    doors: await doorSimulator.listDoorStatuses(),
    telephoneCalls: telephone.listCalls(),
  }));
  const dashboardPort = await listenOnPort(dashboard, ports.dashboard, LOOPBACK_ADDRESS);

  return {
    app: api.app,
    messageLog,
    proxyUrl: `http://localhost:${proxyPort}`,
    dashboardUrl: `http://localhost:${dashboardPort}`,
    async stop(): Promise<void> {
      closeServer(dashboard);
      closeServer(proxy);
      await telephone.stop();
      await doorSimulator.stop();
      await api.app.close();
      await inbox.stop();
    },
  };
}

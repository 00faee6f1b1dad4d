import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createSocketConnection } from '@foyer/api-client/socket';
import { HEARTBEAT_INTERVAL_MS } from '@foyer/contracts/device-presence';
import {
  dialCommandSchema,
  type GatewayToServerEvents,
  type ServerToGatewayEvents,
  TELEPHONE_GATEWAY_NAMESPACE,
  type TrunkStatus,
  testCallCommandSchema,
} from '@foyer/contracts/telephone-gateways';
import type { Logger } from 'pino';
import { Prompts } from './audio/prompts';
import { Dialer } from './call/dialer';
import type { GatewayConfig } from './config';
import type { KioskLink, KioskLinkOptions } from './kiosk/kiosk-link';
import { SetupError } from './setup-error';
import type { Trunk } from './trunk/trunk';

/** The same relative path leads there from src/ and from dist/. */
const BUILT_IN_PROMPT_DIRECTORY = fileURLToPath(new URL('../prompts', import.meta.url));

export interface GatewayAdapters {
  /** The gateway closes it when it stops. */
  trunk: Trunk;
  createKioskLink: (options: KioskLinkOptions) => KioskLink;
  logger: Logger;
}

export interface GatewayHandle {
  /** Resolves after stop(). Rejects with a SetupError if the API rejects the token. */
  waitUntilStopped(): Promise<void>;
  /** Hangs up every call, and closes the trunk and the socket. */
  stop(): Promise<void>;
}

/** Resolves once the prompts are loaded. It connects and reconnects in the background. */
export async function startGateway({
  config,
  adapters,
}: {
  config: GatewayConfig;
  adapters: GatewayAdapters;
}): Promise<GatewayHandle> {
  const { trunk, logger } = adapters;
  const prompts = await Prompts.load(BUILT_IN_PROMPT_DIRECTORY, config.promptDirectory);
  const dialer = new Dialer({ ...adapters, config, prompts });
  const stopController = new AbortController();
  const connection = createSocketConnection<ServerToGatewayEvents, GatewayToServerEvents>({
    origin: config.apiUrl,
    namespace: TELEPHONE_GATEWAY_NAMESPACE,
    token: config.token,
    onUnauthenticated: () =>
      stopController.abort(
        new SetupError(`The API at ${config.apiUrl} rejected TELEPHONE_GATEWAY_TOKEN`),
      ),
  });
  const { socket } = connection;
  let reportedStatus: TrunkStatus | undefined;

  function sendHeartbeat(): void {
    // Socket.IO would queue the event, and deliver a stale status after reconnecting.
    if (!socket.connected) return;
    const trunkStatus = trunk.status;
    socket.emit('telephone:heartbeat', { trunkStatus }, ({ ok }) => {
      if (!ok || trunkStatus === reportedStatus) return;
      reportedStatus = trunkStatus;
      logger.info(`Gateway online, trunk ${trunkStatus}`);
    });
  }

  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  trunk.on('statusChange', sendHeartbeat);
  socket.on('connect', sendHeartbeat);
  socket.on('connect_error', ({ message }) => logger.warn({ message }, 'API unreachable'));
  socket.on('disconnect', () => {
    reportedStatus = undefined;
  });
  socket.on('telephone:dial', (payload) => {
    const { data: command } = dialCommandSchema.safeParse(payload);
    if (command) dialer.placeCall(command);
    else logger.error('Malformed telephone:dial dropped');
  });
  socket.on('telephone:test-call', (payload) => {
    const { data: command } = testCallCommandSchema.safeParse(payload);
    if (command) dialer.placeTestCall(command);
    else logger.error('Malformed telephone:test-call dropped');
  });
  connection.connect();

  async function runUntilStopped(): Promise<void> {
    const { signal } = stopController;
    await once(signal, 'abort');
    clearInterval(heartbeatTimer);
    connection.disconnect();
    await trunk.close();
    await dialer.waitUntilIdle();
    if (signal.reason instanceof SetupError) throw signal.reason;
  }

  const termination = runUntilStopped();
  const settledTermination = Promise.allSettled([termination]);
  return {
    waitUntilStopped: (): Promise<void> => termination,
    stop: async (): Promise<void> => {
      stopController.abort();
      await settledTermination;
    },
  };
}

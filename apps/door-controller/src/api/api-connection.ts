import { setTimeout } from 'node:timers/promises';
import { HEARTBEAT_INTERVAL_MS } from '@foyer/contracts/device-presence';
import {
  type RelayReport,
  type UnlockCommand,
  unlockCommandSchema,
} from '@foyer/contracts/door-controllers';
import type { Logger } from 'pino';
import type { BleHandle } from '../ble/start-ble';
import type { Journal } from '../state/journal';
import type { CommandExecutor } from '../unlock/command-executor';
import { ServerClock } from '../unlock/server-clock';
import {
  type ApiSocket,
  classifyHandshakeError,
  createApiSocket,
  unwrapAcknowledgement,
} from './api-socket';
import { BleSync } from './ble-sync';

/** A heartbeat's round trip shortens every command's lifetime, so a slow one is repeated early. */
const SLOW_ROUND_TRIP_MS = 500;
const RESAMPLE_DELAY_MS = 500;

const FLUSH_TIMEOUT_MS = 2000;

export interface ApiConnectionOptions {
  apiUrl: string;
  token: string;
  journal: Journal;
  executor: CommandExecutor;
  /** undefined on a controller without BLE. */
  ble: BleHandle | undefined;
  logger: Logger;
}

/** The protocol on one socket, from its handshake to its disconnect. */
export class ApiConnection {
  private readonly socket: ApiSocket;
  private readonly bleSync: BleSync | undefined;
  private readonly abortController = new AbortController();
  /** Not shared between connections, which can reach API processes whose clocks differ. */
  private serverClock: ServerClock | null = null;
  /** Commands that overtook the first heartbeat's reply. They end with this connection. */
  private readonly earlyCommands: UnlockCommand[] = [];

  constructor(private readonly options: ApiConnectionOptions) {
    this.socket = createApiSocket(options.apiUrl, options.token);
    this.bleSync = options.ble && new BleSync(this.socket, options.ble, options.logger);
    this.socket.on('door:unlock', (payload) => this.receiveCommand(payload));
    this.socket.on('connect_error', (error) => {
      this.abortController.abort(classifyHandshakeError(error));
    });
    this.socket.on('disconnect', (reason) => {
      this.abortController.abort(new Error(`Socket disconnected: ${reason}`));
    });
  }

  /** Connects, samples the server time, sends the journal, and tells the API that it was sent. */
  async open(): Promise<void> {
    await this.connectSocket();
    this.options.executor.on('report', this.sendReport);
    await this.sendHeartbeat();
    await this.bleSync?.syncConfiguration();
    await this.sendPendingReports();
    await this.sendHeartbeat();
  }

  /** Rejects when the socket disconnects or a heartbeat fails. */
  async runHeartbeatLoop(): Promise<never> {
    const { signal } = this.abortController;
    // BLE requests are not awaited: a backlog of attempts must not delay a heartbeat.
    void this.bleSync?.reportAttempts();
    while (true) {
      const isSlow = (this.serverClock?.roundTripMs ?? 0) > SLOW_ROUND_TRIP_MS;
      await setTimeout(isSlow ? RESAMPLE_DELAY_MS : HEARTBEAT_INTERVAL_MS, undefined, { signal });
      void this.bleSync?.syncAll();
      await Promise.all([this.sendHeartbeat(), this.sendPendingReports()]);
    }
  }

  /** Call before close(): a Socket.IO server discards an event that arrives with the disconnect. */
  async flushReports(): Promise<void> {
    const timeout = setTimeout(FLUSH_TIMEOUT_MS, undefined, { ref: false });
    await Promise.race([this.sendPendingReports(), timeout]);
  }

  async close(): Promise<void> {
    this.options.executor.off('report', this.sendReport);
    this.abortController.abort();
    this.socket.disconnect();
    await this.bleSync?.close();
  }

  private connectSocket(): Promise<void> {
    const { signal } = this.abortController;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      this.socket.once('connect', resolve).connect();
    });
  }

  private receiveCommand(payload: unknown): void {
    const { data: command, error } = unlockCommandSchema.safeParse(payload);
    if (error) {
      this.options.logger.error({ issues: error.issues }, 'Malformed command dropped');
    } else if (this.serverClock === null) {
      this.earlyCommands.push(command);
    } else {
      this.submitCommand(command, this.serverClock);
    }
  }

  private submitCommand(command: UnlockCommand, serverClock: ServerClock): void {
    const deadlineMs = serverClock.getMonotonicDeadlineMs(command.expiresAt);
    this.options.executor.submitCommand(command, deadlineMs);
  }

  private async sendHeartbeat(): Promise<void> {
    const { ble, journal } = this.options;
    const areCommandsReported = !journal
      .getUnacknowledgedEntries()
      .some(({ type }) => type === 'command');
    const reportedThrough = areCommandsReported ? (this.serverClock?.sampledTime ?? null) : null;

    const requestedAtMs = performance.now();
    const { serverTime } = unwrapAcknowledgement(
      await this.socket.emitWithAck('controller:heartbeat', { reportedThrough }),
    );
    this.serverClock = new ServerClock(serverTime, requestedAtMs);
    ble?.state.setServerClock(this.serverClock);

    for (const command of this.earlyCommands.splice(0)) {
      this.submitCommand(command, this.serverClock);
    }
    journal.pruneEntries(serverTime);
  }

  private async sendPendingReports(): Promise<void> {
    await Promise.all(this.options.executor.getPendingReports().map(this.sendReport));
  }

  private readonly sendReport = async (report: RelayReport): Promise<void> => {
    try {
      unwrapAcknowledgement(await this.socket.emitWithAck('relay:report', report));
      await this.options.journal.recordAcknowledgement(report.eventId);
    } catch (error) {
      this.options.logger.warn({ err: error, ...report }, 'Report failed; it will be repeated');
    }
  };
}

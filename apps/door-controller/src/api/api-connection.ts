import { setTimeout } from 'node:timers/promises';
import {
  type ControllerHeartbeat,
  type RelayReport,
  type UnlockCommand,
  unlockCommandSchema,
} from '@foyer/contracts/door-controllers';
import { InterruptibleDelay } from '../timing/interruptible-delay';
import type { CommandExecutor } from '../unlock/command-executor';
import { ServerClock } from '../unlock/server-clock';
import { CONTROLLER_VERSION } from '../version';
import {
  type ApiSocket,
  classifyHandshakeError,
  createApiSocket,
  unwrapAcknowledgement,
} from './api-socket';
import { BleSync } from './ble-sync';
import { EntryReporter, type EntryReporterOptions } from './entry-reporter';
import { HeartbeatSchedule } from './heartbeat-schedule';

const FLUSH_TIMEOUT_MS = 2000;

export interface ApiConnectionOptions extends EntryReporterOptions {
  apiUrl: string;
  token: string;
  executor: CommandExecutor;
}

/** The protocol on one socket, from its handshake to its disconnect. */
export class ApiConnection {
  private readonly socket: ApiSocket;
  private readonly bleSync: BleSync | undefined;
  private readonly entryReporter: EntryReporter;
  private readonly abortController = new AbortController();
  private readonly heartbeatDelay = new InterruptibleDelay();
  /** Commands never use the sample of an earlier connection: the API's clock may have stepped. */
  private serverClock: ServerClock | null = null;
  /** Commands that wait for the next heartbeat's reply. They end with this connection. */
  private readonly deferredCommands: UnlockCommand[] = [];

  constructor(private readonly options: ApiConnectionOptions) {
    this.socket = createApiSocket(options.apiUrl, options.token);
    this.bleSync = options.ble && new BleSync(this.socket, options.ble.state, options.logger);
    this.entryReporter = new EntryReporter(this.socket, options);
    this.socket.on('door:unlock', (payload) => this.receiveCommand(payload));
    this.socket.on('rules:changed', this.heartbeatDelay.interruptWait);
    this.socket.on('connect_error', (error) => {
      this.abortController.abort(classifyHandshakeError(error));
    });
    this.socket.on('disconnect', (reason) => {
      this.abortController.abort(new Error(`Socket disconnected: ${reason}`));
    });
    this.abortController.signal.addEventListener('abort', this.heartbeatDelay.interruptWait);
  }

  /** Connects, samples the server time, sends the journal, and tells the API that it was sent. */
  async open(): Promise<void> {
    await this.connectSocket();
    this.options.executor.on('report', this.sendReport);
    this.options.door.events.on('statusChange', this.heartbeatDelay.interruptWait);
    await this.sendHeartbeat();
    await this.bleSync?.syncConfiguration();
    await this.sendPendingReports();
    await this.sendHeartbeat();
  }

  /** Rejects when the socket disconnects or a heartbeat fails. */
  async runHeartbeatLoop(): Promise<never> {
    this.options.door.events.on('pendingEntry', this.entryReporter.reportEntries);
    const schedule = new HeartbeatSchedule();
    while (true) {
      // Entries and the BLE sync are not awaited: a backlog must not delay a heartbeat.
      void this.entryReporter.reportEntries();
      await this.heartbeatDelay.waitFor(
        schedule.getNextDelayMs(this.serverClock?.roundTripMs ?? 0),
      );
      this.abortController.signal.throwIfAborted();
      void this.bleSync?.syncConfiguration();
      await Promise.all([this.sendHeartbeat(), this.sendPendingReports()]);
    }
  }

  /** Call before close(): a Socket.IO server discards an event that arrives with the disconnect. */
  async flushReports(): Promise<void> {
    const timeout = setTimeout(FLUSH_TIMEOUT_MS, undefined, { ref: false });
    const reports = Promise.all([this.sendPendingReports(), this.entryReporter.reportEntries()]);
    await Promise.race([reports, timeout]);
  }

  async close(): Promise<void> {
    const { executor, door } = this.options;
    executor.off('report', this.sendReport);
    door.events.off('statusChange', this.heartbeatDelay.interruptWait);
    door.events.off('pendingEntry', this.entryReporter.reportEntries);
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
    const { executor, logger } = this.options;
    const { data: command, error } = unlockCommandSchema.safeParse(payload);
    if (error) {
      logger.error({ issues: error.issues }, 'Malformed command dropped');
    } else if (this.serverClock === null) {
      this.deferredCommands.push(command);
    } else if (this.serverClock.isBehindSender(command)) {
      logger.warn(command, 'sentAt is ahead of the sampled server time; sampling again');
      this.deferredCommands.push(command);
      this.heartbeatDelay.interruptWait();
    } else {
      executor.submitCommand(command, this.serverClock);
    }
  }

  private createHeartbeat(): ControllerHeartbeat {
    const { door, journal } = this.options;
    const areCommandsReported = !journal
      .getUnacknowledgedEntries()
      .some(({ type }) => type === 'command');
    const reportedThrough = areCommandsReported ? (this.serverClock?.sampledTime ?? null) : null;
    return {
      reportedThrough,
      isJournalDamaged: journal.isDamaged,
      version: CONTROLLER_VERSION,
      ...door.getStatus(),
    };
  }

  private async sendHeartbeat(): Promise<void> {
    const { door, executor, journal, logger } = this.options;
    const isFirstHeartbeat = this.serverClock === null;
    const requestedAtMs = performance.now();
    const { serverTime, rules } = unwrapAcknowledgement(
      await this.socket
        .emitWithAck('controller:heartbeat', this.createHeartbeat())
        .finally(() => door.faultMonitor.recordRoundTrip(performance.now() - requestedAtMs)),
    );
    this.serverClock = new ServerClock(serverTime, requestedAtMs);
    door.serverClock = this.serverClock;

    for (const command of this.deferredCommands.splice(0)) {
      executor.submitCommand(command, this.serverClock);
    }
    journal.pruneEntries(serverTime);

    if (rules) door.rulesState.applyRules(rules);
    // The next heartbeat tells the API that they have been saved. open() sends one in any case.
    if (rules && !isFirstHeartbeat) this.heartbeatDelay.interruptWait();
    await door.rulesState
      .saveRules()
      .catch((error: unknown) => logger.error({ err: error }, 'Rules are in memory only'));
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

import type { Acknowledgement } from '@foyer/contracts/sockets';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { BleHandle } from '../ble/start-ble';
import type { Door } from '../door/door';
import type { Journal } from '../state/journal';
import { type ApiSocket, unwrapAcknowledgement } from './api-socket';

export interface EntryReporterOptions {
  journal: Journal;
  door: Door;
  /** undefined on a controller without BLE. */
  ble: BleHandle | undefined;
  logger: Logger;
}

/**
 * Sends, on one connection, the journal entries that began at the door: BLE attempts, hold events
 * and door movements. A failure is logged and left to the next heartbeat.
 */
export class EntryReporter {
  // Runs are queued, so that a backlog is never sent twice at once.
  private readonly enqueueRun = pLimit(1);

  constructor(
    private readonly socket: ApiSocket,
    private readonly options: EntryReporterOptions,
  ) {}

  readonly reportEntries = (): Promise<void> => this.enqueueRun(() => this.sendPendingEntries());

  private async sendPendingEntries(): Promise<void> {
    const { socket } = this;
    const { journal, door, ble } = this.options;
    for (const attempt of ble?.executor.getPendingAttempts() ?? []) {
      await this.sendEntry(attempt.eventId, () => socket.emitWithAck('ble:attempt', attempt));
    }
    for (const event of door.holdExecutor.getPendingEvents()) {
      await this.sendEntry(event.eventId, () => socket.emitWithAck('door:hold', event));
    }
    // The API can store a movement only once it has the attempt that released the door.
    const entries = journal.getUnacknowledgedEntries();
    const unsentAttemptIds = new Set(
      entries.filter(({ type }) => type === 'ble').map(({ eventId }) => eventId),
    );
    for (const entry of entries) {
      if (entry.type !== 'movement' || unsentAttemptIds.has(entry.releaseEventId)) continue;
      const report = { releaseEventId: entry.releaseEventId, movement: entry.movement };
      await this.sendEntry(entry.eventId, () => socket.emitWithAck('door:movement', report));
    }
  }

  private async sendEntry(
    eventId: string,
    emitEntry: () => Promise<Acknowledgement>,
  ): Promise<void> {
    if (!this.socket.connected) return;
    try {
      unwrapAcknowledgement(await emitEntry());
      await this.options.journal.recordAcknowledgement(eventId);
    } catch (error) {
      this.options.logger.warn({ err: error, eventId }, 'Report failed; it will be repeated');
    }
  }
}

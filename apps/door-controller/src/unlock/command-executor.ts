import { EventEmitter } from 'node:events';
import type { RelayReport, UnlockCommand } from '@foyer/contracts/door-controllers';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import type { Logger } from 'pino';
import type { Door } from '../door/door';
import type { Journal } from '../state/journal';
import { isBeforeDeadline, type ServerClock } from './server-clock';

export interface ExecutorOptions {
  journal: Journal;
  door: Door;
  logger: Logger;
}

/** Pulses the relay at most once per command, and emits "report" with the outcome. */
export class CommandExecutor extends EventEmitter<{ report: [RelayReport] }> {
  private readonly executionsByEventId = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(private readonly options: ExecutorOptions) {
    super();
  }

  /**
   * A dropped command gets no report, because it may repeat one that pulsed; a heartbeat's
   * reportedThrough covers it.
   */
  submitCommand(command: UnlockCommand, serverClock: ServerClock): void {
    const { journal, logger } = this.options;
    const deadlineMs = serverClock.getMonotonicTimeMs(Date.parse(command.expiresAt));
    if (this.isClosed) {
      logger.warn(command, 'Command dropped during shutdown');
    } else if (journal.hasEntry(command.eventId)) {
      logger.warn(command, 'Repeated command dropped');
    } else if (!isBeforeDeadline(deadlineMs)) {
      logger.warn(command, 'Expired command dropped');
    } else if (serverClock.isBehindSender(command)) {
      logger.error(command, 'Command dropped; the clocks of the API processes differ');
    } else {
      this.executionsByEventId.set(command.eventId, this.executeCommand(command, deadlineMs));
    }
  }

  /** Returns the unacknowledged reports of finished commands, including those of earlier runs. */
  getPendingReports(): RelayReport[] {
    return this.options.journal
      .getUnacknowledgedEntries()
      .filter((entry) => entry.type === 'command')
      .filter(({ eventId }) => !this.executionsByEventId.has(eventId))
      .map(({ eventId, relayStatus }) => ({ eventId, relayStatus }));
  }

  /** Refuses further commands and waits for those in progress. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.executionsByEventId.values());
  }

  private async executeCommand(command: UnlockCommand, deadlineMs: number): Promise<void> {
    const { journal, door, logger } = this.options;
    const { eventId, pulseDurationMs = DOOR_OPEN_DURATION_MS } = command;
    const relayStatus = await door.pulseAfterJournalWrite({
      eventId,
      durationMs: pulseDurationMs,
      deadlineMs,
      journalWrite: journal.recordCommand(command),
    });
    this.executionsByEventId.delete(eventId);
    this.emit('report', { eventId, relayStatus });
    logger.info({ eventId, relayStatus }, 'Command finished');
  }
}

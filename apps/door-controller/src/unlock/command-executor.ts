import { EventEmitter } from 'node:events';
import type { RelayReport, UnlockCommand } from '@foyer/contracts/door-controllers';
import { type PulseOptions, pulseAfterJournalWrite } from './journaled-pulse';
import { isBeforeDeadline } from './server-clock';

/** Pulses the relay at most once per command, and emits "report" with the outcome. */
export class CommandExecutor extends EventEmitter<{ report: [RelayReport] }> {
  private readonly executionsByEventId = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(private readonly options: PulseOptions) {
    super();
  }

  /**
   * deadlineMs is the command's expiry on the performance.now() timeline. A dropped command gets no
   * report, because it may repeat one that pulsed; a heartbeat's reportedThrough covers it.
   */
  submitCommand(command: UnlockCommand, deadlineMs: number): void {
    const { journal, logger } = this.options;
    if (this.isClosed) {
      logger.warn(command, 'Command dropped during shutdown');
    } else if (journal.hasEntry(command.eventId)) {
      logger.warn(command, 'Repeated command dropped');
    } else if (!isBeforeDeadline(deadlineMs)) {
      logger.warn(command, 'Expired command dropped');
    } else {
      this.executionsByEventId.set(command.eventId, this.executeCommand(command, deadlineMs));
    }
  }

  /** Returns the unacknowledged reports of finished commands, including those of earlier runs. */
  getPendingReports(): RelayReport[] {
    return this.options.journal
      .getUnacknowledgedEntries()
      .filter(({ type, eventId }) => type === 'command' && !this.executionsByEventId.has(eventId))
      .map(({ eventId, relayStatus }) => ({ eventId, relayStatus }));
  }

  /** Refuses further commands and waits for those in progress. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.executionsByEventId.values());
  }

  private async executeCommand(command: UnlockCommand, deadlineMs: number): Promise<void> {
    const { journal, logger } = this.options;
    const { eventId } = command;
    const relayStatus = await pulseAfterJournalWrite(
      { eventId, deadlineMs, journalWrite: journal.recordCommand(command) },
      this.options,
    );
    this.executionsByEventId.delete(eventId);
    this.emit('report', { eventId, relayStatus });
    logger.info({ eventId, relayStatus }, 'Command finished');
  }
}

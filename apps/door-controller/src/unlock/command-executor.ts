import { EventEmitter } from 'node:events';
import type { RelayStatus } from '@foyer/contracts/access-events';
import type { RelayReport, UnlockCommand } from '@foyer/contracts/door-controllers';
import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import type { Logger } from 'pino';
import { type Relay, RelayNotPulsedError } from '../relay/relay';
import type { Journal } from '../state/journal';
import { isBeforeDeadline } from './server-clock';

interface CommandExecutorOptions {
  journal: Journal;
  relay: Relay;
  logger: Logger;
}

/** Pulses the relay at most once per command, and emits "report" with the outcome. */
export class CommandExecutor extends EventEmitter<{ report: [RelayReport] }> {
  private readonly executionsByEventId = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(private readonly options: CommandExecutorOptions) {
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
      .filter(({ eventId }) => !this.executionsByEventId.has(eventId))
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
    let relayStatus: RelayStatus = 'not_pulsed';
    try {
      await journal.recordCommand(command);
      // An fsync on an SD card can take longer than the command's lifetime.
      if (isBeforeDeadline(deadlineMs)) relayStatus = await this.pulseRelay(eventId, deadlineMs);
    } catch (error) {
      logger.error({ err: error, eventId }, 'Journal write failed; the relay was not pulsed');
    }

    try {
      await journal.recordRelayStatus(eventId, relayStatus);
    } catch (error) {
      logger.error({ err: error, eventId }, 'Journal write failed; relayStatus is in memory only');
    }
    this.executionsByEventId.delete(eventId);
    this.emit('report', { eventId, relayStatus });
    logger.info({ eventId, relayStatus }, 'Command finished');
  }

  private async pulseRelay(eventId: string, deadlineMs: number): Promise<RelayStatus> {
    try {
      await this.options.relay.sendPulse({ durationMs: DOOR_OPEN_DURATION_MS, deadlineMs });
      return 'pulsed';
    } catch (error) {
      this.options.logger.error({ err: error, eventId }, 'Relay request failed');
      return error instanceof RelayNotPulsedError ? 'not_pulsed' : 'unconfirmed';
    }
  }
}

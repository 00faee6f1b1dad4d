import type { DoorMovement } from '@foyer/contracts/access-events';
import type { SensorState } from '@foyer/contracts/controller-status';
import type { Logger } from 'pino';
import type { Relay } from '../relay/relay';
import type { Journal } from '../state/journal';
import { RepeatingTask } from '../timing/repeating-task';
import { isBeforeDeadline } from '../unlock/server-clock';
import type { DoorEvents } from './door-events';
import type { RulesState } from './rules-state';

const IDLE_POLL_DELAY_MS = 1000;
const RELEASE_POLL_DELAY_MS = 250;
/** A pulse waits for the read in progress, so this is below a command's lifetime. */
const READ_TIMEOUT_MS = 2000;
/** A gate starts to move only after its short pulse has ended. */
const MOVEMENT_GRACE_MS = 3000;

interface DoorSensorOptions {
  rulesState: RulesState;
  relay: Relay;
  journal: Journal;
  events: DoorEvents;
  logger: Logger;
}

interface WatchedRelease {
  deadlineMs: number;
  /** The door may have moved unseen. */
  hasFailedRead: boolean;
}

/** Polls a contact on the relay's input that is closed while the door is closed. */
export class DoorSensor {
  state: SensorState = 'unknown';
  private readonly task = new RepeatingTask(() => this.pollInput());
  private readonly releasesByEventId = new Map<string, WatchedRelease>();

  constructor(private readonly options: DoorSensorOptions) {
    options.rulesState.on('change', this.task.skipDelay);
    this.task.start();
  }

  /** Journals whether the door moves after a release that has just started. */
  watchRelease(eventId: string, durationMs: number): void {
    if (this.state === 'open') {
      void this.recordMovement(eventId, 'already_open');
    } else if (this.state === 'closed') {
      const deadlineMs = performance.now() + durationMs + MOVEMENT_GRACE_MS;
      this.releasesByEventId.set(eventId, { deadlineMs, hasFailedRead: false });
      this.task.skipDelay();
    }
  }

  stop(): Promise<void> {
    return this.task.stop();
  }

  private async pollInput(): Promise<{ delayMs: number }> {
    const previousState = this.state;
    this.state = await this.readState();
    if (this.state !== previousState) this.options.events.emit('statusChange');

    for (const [eventId, release] of this.releasesByEventId) {
      if (this.state === 'unknown') release.hasFailedRead = true;
      if (this.state !== 'open' && isBeforeDeadline(release.deadlineMs)) continue;
      this.releasesByEventId.delete(eventId);
      if (this.state === 'open') await this.recordMovement(eventId, 'opened');
      else if (!release.hasFailedRead) await this.recordMovement(eventId, 'stayed_closed');
    }
    const isWatching = this.releasesByEventId.size > 0;
    return { delayMs: isWatching ? RELEASE_POLL_DELAY_MS : IDLE_POLL_DELAY_MS };
  }

  private async readState(): Promise<SensorState> {
    const { rulesState, relay, logger } = this.options;
    if (!rulesState.latestRules?.hasSensor) return 'unknown';
    try {
      const isContactClosed = await relay.readInput(performance.now() + READ_TIMEOUT_MS);
      return isContactClosed ? 'closed' : 'open';
    } catch (error) {
      if (this.state !== 'unknown') logger.warn({ err: error }, 'Door sensor lost');
      return 'unknown';
    }
  }

  private async recordMovement(releaseEventId: string, movement: DoorMovement): Promise<void> {
    const { journal, events, logger } = this.options;
    try {
      await journal.recordMovement({ releaseEventId, movement });
    } catch (error) {
      logger.error({ err: error }, 'Journal write failed; the door movement is in memory only');
    }
    events.emit('pendingEntry');
  }
}

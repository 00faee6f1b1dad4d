import { randomUUID } from 'node:crypto';
import type { HoldEvent } from '@foyer/contracts/door-controllers';
import { findInterval } from '@foyer/contracts/intervals';
import type { Logger } from 'pino';
import type { Journal } from '../state/journal';
import { RepeatingTask } from '../timing/repeating-task';
import { getRemainingMs, isBeforeDeadline, type ServerClock } from '../unlock/server-clock';
import type { DoorEvents } from './door-events';
import { type DoorLock, MAX_HOLD_TIMER_MS } from './door-lock';
import type { RulesState } from './rules-state';

const POLL_INTERVAL_MS = 1000;
const RENEWAL_INTERVAL_MS = 5000;
/** Saving the end event at every renewal would wear out an SD card. */
const END_EVENT_SAVE_INTERVAL_MS = 60_000;

interface HoldExecutorOptions {
  doorId: string;
  rulesState: RulesState;
  getServerClock(): ServerClock | null;
  lock: DoorLock;
  journal: Journal;
  events: DoorEvents;
  logger: Logger;
}

interface ActiveHold {
  startEventId: string;
  endEventId: string;
  isStartSaved: boolean;
  hasPulsed: boolean;
  /** In server time. */
  endMs: number;
  /** A performance.now() value. */
  nextEndSaveMs: number;
}

/**
 * Keeps the door released during the hold intervals that the API has confirmed since this process
 * started. A hold's end event is journaled in advance and withheld, so a crash also reports an end.
 */
export class HoldExecutor {
  private readonly task = new RepeatingTask(() => this.applySchedule());
  private hold: ActiveHold | null = null;

  constructor(private readonly options: HoldExecutorOptions) {
    options.rulesState.on('change', this.task.skipDelay);
    this.task.start();
  }

  get isHeldOpen(): boolean {
    return this.hold !== null;
  }

  getPendingEvents(): HoldEvent[] {
    const { doorId, journal } = this.options;
    const { hold } = this;
    return journal
      .getUnacknowledgedEntries()
      .filter((entry) => entry.type === 'hold')
      .filter((entry) => entry.doorId === doorId && entry.eventId !== hold?.endEventId)
      .filter((entry) => entry.eventId !== hold?.startEventId || hold.hasPulsed)
      .map(({ eventId, method, relayStatus, at }) => ({ eventId, method, relayStatus, at }));
  }

  async stop(): Promise<void> {
    await this.task.stop();
    await this.endHold();
  }

  private async applySchedule(): Promise<{ delayMs: number }> {
    const { rulesState, getServerClock, logger } = this.options;
    const clock = getServerClock();
    const holdIntervals = rulesState.confirmedRules?.holdIntervals ?? [];
    const interval = clock && findInterval(holdIntervals, clock.getServerTimeMs(performance.now()));
    if (!interval) {
      await this.endHold();
      return { delayMs: POLL_INTERVAL_MS };
    }

    try {
      await this.renewHold(clock, interval.endMs);
      const remainingMs = getRemainingMs(clock.getMonotonicTimeMs(interval.endMs));
      return { delayMs: Math.min(RENEWAL_INTERVAL_MS, remainingMs) };
    } catch (error) {
      logger.error({ err: error }, 'Hold renewal failed');
      return { delayMs: POLL_INTERVAL_MS };
    }
  }

  private async renewHold(clock: ServerClock, endMs: number): Promise<void> {
    const { doorId, lock, journal, events, logger } = this.options;
    const hold = this.hold ?? this.createHold();
    hold.endMs = endMs;
    if (!hold.isStartSaved) {
      await journal.recordHoldEvent(doorId, {
        eventId: hold.startEventId,
        method: 'hold_start',
        relayStatus: 'unconfirmed',
        at: clock.formatServerTime(performance.now()),
      });
      hold.isStartSaved = true;
    }
    if (!isBeforeDeadline(hold.nextEndSaveMs)) {
      await this.saveEndEvent(hold, clock, performance.now() + MAX_HOLD_TIMER_MS);
      hold.nextEndSaveMs = performance.now() + END_EVENT_SAVE_INTERVAL_MS;
    }

    await lock.renewHold(clock.getMonotonicTimeMs(endMs));
    if (hold.hasPulsed) return;
    hold.hasPulsed = true;
    logger.info({ eventId: hold.startEventId }, 'Hold started');
    await journal.recordRelayStatus(hold.startEventId, 'pulsed');
    events.emit('pendingEntry');
  }

  private createHold(): ActiveHold {
    this.hold = {
      startEventId: randomUUID(),
      endEventId: randomUUID(),
      isStartSaved: false,
      hasPulsed: false,
      endMs: 0,
      nextEndSaveMs: 0,
    };
    this.options.events.emit('statusChange');
    return this.hold;
  }

  private async endHold(): Promise<void> {
    const { getServerClock, lock, events, logger } = this.options;
    const { hold } = this;
    const clock = getServerClock();
    if (!hold || !clock) return;
    await lock
      .endHold()
      .catch((error: unknown) => logger.error({ err: error }, 'Relock left to the relay’s timer'));
    await this.saveEndEvent(hold, clock, performance.now()).catch((error: unknown) =>
      logger.error({ err: error }, 'Journal write failed; the end of the hold is in memory only'),
    );
    this.hold = null;
    logger.info({ eventId: hold.endEventId }, 'Hold ended');
    events.emit('statusChange');
    events.emit('pendingEntry');
  }

  private saveEndEvent(hold: ActiveHold, clock: ServerClock, relockMs: number): Promise<void> {
    return this.options.journal.recordHoldEvent(this.options.doorId, {
      eventId: hold.endEventId,
      method: 'hold_end',
      relayStatus: 'not_pulsed',
      at: new Date(Math.min(clock.getServerTimeMs(relockMs), hold.endMs)).toISOString(),
    });
  }
}

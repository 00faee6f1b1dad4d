import { randomUUID } from 'node:crypto';
import type { Challenge, ExchangeResult } from '@foyer/ble-protocol/exchange';
import type { BleAttempt } from '@foyer/contracts/ble';
import { DOOR_OPEN_DURATION_MS, UNLOCK_COMMAND_LIFETIME_MS } from '@foyer/contracts/unlock-timing';
import type { ExecutorOptions } from '../unlock/command-executor';
import { isBeforeDeadline } from '../unlock/server-clock';
import { authenticatePhone, findDenialCode } from './access-decision';
import type { BleState } from './ble-state';

/** A former resident's credential authenticates forever, and must not be able to fill the journal. */
const REPEATED_DENIAL_INTERVAL_MS = 60_000;

interface AttemptExecutorOptions extends ExecutorOptions {
  doorId: string;
  state: BleState;
}

/** Decides, journals and executes BLE attempts. */
export class AttemptExecutor {
  private readonly executionsByEventId = new Map<string, Promise<ExchangeResult>>();
  /** performance.now() of the attempts that were dated by the board's clock. */
  private readonly monotonicTimesByEventId = new Map<string, number>();
  private readonly repeatDeadlinesByDenial = new Map<string, number>();
  private isClosed = false;

  constructor(private readonly options: AttemptExecutorOptions) {}

  /** Anyone in radio range can call this, so it writes nothing for an unauthenticated client. */
  async submitProof(proof: Uint8Array, challenge: Challenge): Promise<ExchangeResult> {
    const { doorId, door, state } = this.options;
    const { configuration } = state;
    if (this.isClosed || !configuration) return 'not_pulsed';
    const claims = authenticatePhone(proof, challenge, configuration);
    if (!claims) return 'unauthenticated';

    const clock = state.readClock(door.serverClock);
    const { revocations } = state;
    const { membershipId } = claims;
    const rules = door.rulesState.latestRules;
    const denialCode = findDenialCode(claims, { doorId, revocations, rules, clock });
    if (denialCode && !this.admitDenial(`${membershipId}:${denialCode}`)) return denialCode;

    const eventId = randomUUID();
    if (!door.serverClock) this.monotonicTimesByEventId.set(eventId, performance.now());
    const execution = this.executeAttempt({
      eventId,
      doorId,
      membershipId,
      denialCode,
      relayStatus: denialCode ? 'not_pulsed' : 'unconfirmed',
      at: new Date(clock.nowMs).toISOString(),
    });
    this.executionsByEventId.set(eventId, execution);
    const result = await execution;
    this.executionsByEventId.delete(eventId);
    this.options.logger.info({ eventId, result }, 'BLE attempt finished');
    door.events.emit('pendingEntry');
    return result;
  }

  /** Returns this door's finished, unacknowledged attempts, including those of earlier runs. */
  getPendingAttempts(): BleAttempt[] {
    const { doorId, journal } = this.options;
    return journal
      .getUnacknowledgedEntries()
      .filter((entry) => entry.type === 'ble')
      .filter((entry) => entry.doorId === doorId && !this.executionsByEventId.has(entry.eventId))
      .map(({ type: _type, isAcknowledged: _isAcknowledged, ...attempt }) =>
        this.correctTime(attempt),
      );
  }

  /** Refuses further attempts and waits for those in progress. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(this.executionsByEventId.values());
  }

  private async executeAttempt(attempt: BleAttempt): Promise<ExchangeResult> {
    const { journal, door, logger } = this.options;
    const { eventId, denialCode } = attempt;
    const deadlineMs = performance.now() + UNLOCK_COMMAND_LIFETIME_MS;
    const journalWrite = journal.recordBleAttempt(attempt);
    if (!denialCode) {
      const durationMs = door.rulesState.latestRules?.pulseDurationMs ?? DOOR_OPEN_DURATION_MS;
      return door.pulseAfterJournalWrite({ eventId, durationMs, deadlineMs, journalWrite });
    }

    await journalWrite.catch((error: unknown) =>
      logger.error({ err: error, eventId }, 'Journal write failed; the denial is in memory only'),
    );
    return denialCode;
  }

  /** Returns false if `denialKey` was admitted within REPEATED_DENIAL_INTERVAL_MS. */
  private admitDenial(denialKey: string): boolean {
    for (const [key, deadlineMs] of this.repeatDeadlinesByDenial) {
      if (!isBeforeDeadline(deadlineMs)) this.repeatDeadlinesByDenial.delete(key);
    }
    if (this.repeatDeadlinesByDenial.has(denialKey)) return false;
    this.repeatDeadlinesByDenial.set(denialKey, performance.now() + REPEATED_DENIAL_INTERVAL_MS);
    return true;
  }

  private correctTime(attempt: BleAttempt): BleAttempt {
    const monotonicMs = this.monotonicTimesByEventId.get(attempt.eventId);
    const { serverClock } = this.options.door;
    if (monotonicMs === undefined || !serverClock) return attempt;
    return { ...attempt, at: serverClock.formatServerTime(monotonicMs) };
  }
}

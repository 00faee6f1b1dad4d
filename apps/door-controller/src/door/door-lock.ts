import { UNLOCK_COMMAND_LIFETIME_MS } from '@foyer/contracts/unlock-timing';
import pLimit from 'p-limit';
import { type PulseRequest, type Relay, RelayNotPulsedError } from '../relay/relay';
import { getRemainingMs, isBeforeDeadline } from '../unlock/server-clock';

/** A held door relocks within this long after the controller has died. */
export const MAX_HOLD_TIMER_MS = 15_000;

/** A relay could take a timer of 0 to mean no timer. */
const MIN_TIMER_MS = 100;

/**
 * Shares the relay's single timer between releases and a hold, so that neither shortens the other.
 * Every time is a performance.now() value.
 */
export class DoorLock {
  private readonly enqueueRelayRequest = pLimit(1);
  private readonly queuedReleases: PulseRequest[] = [];
  /** Resolves with the queued releases that it served. */
  private nextPulse: Promise<PulseRequest[]> | null = null;
  private releaseEndMs = 0;
  private holdEndMs = 0;

  constructor(private readonly relay: Relay) {}

  /** Releases that wait behind a running pulse share the next one, so no flood can delay another. */
  async releaseLock(release: PulseRequest): Promise<void> {
    this.queuedReleases.push(release);
    this.nextPulse ??= this.enqueueRelayRequest(() => this.sendSharedPulse());
    const servedReleases = await this.nextPulse;
    if (!servedReleases.includes(release)) {
      throw new RelayNotPulsedError('The deadline passed while the relay was busy');
    }
  }

  /** Restarts the relay's timer. The last renewal sets it to run out at holdEndMs. */
  renewHold(holdEndMs: number): Promise<void> {
    this.holdEndMs = holdEndMs;
    return this.enqueueRelayRequest(async () => {
      const durationMs = this.getHoldTimerMs();
      if (durationMs < Math.max(MIN_TIMER_MS, getRemainingMs(this.releaseEndMs))) return;
      const deadlineMs = Math.min(holdEndMs, performance.now() + UNLOCK_COMMAND_LIFETIME_MS);
      await this.relay.sendPulse({ durationMs, deadlineMs });
    });
  }

  /** Locks the door now, or at the end of a release in progress. */
  endHold(): Promise<void> {
    this.holdEndMs = 0;
    return this.enqueueRelayRequest(() => {
      const durationMs = getRemainingMs(this.releaseEndMs);
      const deadlineMs = performance.now() + UNLOCK_COMMAND_LIFETIME_MS;
      if (durationMs < MIN_TIMER_MS) return this.relay.endPulse(deadlineMs);
      return this.relay.sendPulse({ durationMs, deadlineMs });
    });
  }

  private async sendSharedPulse(): Promise<PulseRequest[]> {
    this.nextPulse = null;
    const releases = this.queuedReleases
      .splice(0)
      .filter(({ deadlineMs }) => isBeforeDeadline(deadlineMs));
    if (releases.length === 0) return releases;

    const releaseDurationMs = Math.max(...releases.map(({ durationMs }) => durationMs));
    await this.relay.sendPulse({
      durationMs: Math.max(releaseDurationMs, this.getHoldTimerMs()),
      deadlineMs: Math.max(...releases.map(({ deadlineMs }) => deadlineMs)),
    });
    this.releaseEndMs = performance.now() + releaseDurationMs;
    return releases;
  }

  private getHoldTimerMs(): number {
    return Math.min(MAX_HOLD_TIMER_MS, getRemainingMs(this.holdEndMs));
  }
}

import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { type PulseRequest, type Relay, RelayNotPulsedError } from '../../src/relay/relay';
import { getRemainingMs, isBeforeDeadline } from '../../src/unlock/server-clock';

interface RecordedPulse {
  at: Date;
  durationMs: number;
}

/** Records pulses, and emits "release" when one switches it on. */
export class FakeRelay extends EventEmitter<{ release: [] }> implements Relay {
  readonly pulses: RecordedPulse[] = [];
  /** "fail" refuses each pulse; "stall" leaves it unanswered until its deadline. */
  mode: 'succeed' | 'fail' | 'stall' = 'succeed';
  /** Rejects probes and reads of the input. */
  readError: Error | null = null;
  isInputClosed = true;
  private timerEndMs = 0;

  get pulseCount(): number {
    return this.pulses.length;
  }

  get isOpen(): boolean {
    return isBeforeDeadline(this.timerEndMs);
  }

  async sendPulse({ durationMs, deadlineMs }: PulseRequest): Promise<void> {
    if (this.mode === 'fail') throw new RelayNotPulsedError('FakeRelay.mode is "fail"');
    if (this.mode === 'stall') {
      await setTimeout(getRemainingMs(deadlineMs));
      throw new Error('FakeRelay.mode is "stall"');
    }
    if (!this.isOpen) this.emit('release');
    this.timerEndMs = performance.now() + durationMs;
    this.pulses.push({ at: new Date(), durationMs });
  }

  async endPulse(): Promise<void> {
    this.timerEndMs = 0;
  }

  async probeSwitch(): Promise<void> {
    if (this.readError) throw this.readError;
  }

  async readInput(): Promise<boolean> {
    if (this.readError) throw this.readError;
    return this.isInputClosed;
  }
}

import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { type PulseRequest, type Relay, RelayNotPulsedError } from '../../src/relay/relay';

interface RecordedPulse {
  at: Date;
  durationMs: number;
}

/** Records pulses, and emits "pulse" for each. */
export class FakeRelay extends EventEmitter<{ pulse: [RecordedPulse] }> implements Relay {
  readonly pulses: RecordedPulse[] = [];
  /** "fail" refuses each request; "stall" leaves it unanswered until its deadline. */
  mode: 'succeed' | 'fail' | 'stall' = 'succeed';

  get pulseCount(): number {
    return this.pulses.length;
  }

  get isOpen(): boolean {
    const lastPulse = this.pulses.at(-1);
    return lastPulse !== undefined && Date.now() < lastPulse.at.getTime() + lastPulse.durationMs;
  }

  async sendPulse({ durationMs, deadlineMs }: PulseRequest): Promise<void> {
    if (this.mode === 'fail') throw new RelayNotPulsedError('FakeRelay.mode is "fail"');
    if (this.mode === 'stall') {
      await setTimeout(Math.max(0, deadlineMs - performance.now()));
      throw new Error('FakeRelay.mode is "stall"');
    }
    const pulse = { at: new Date(), durationMs };
    this.pulses.push(pulse);
    this.emit('pulse', pulse);
  }
}

import type { DoorFault } from '@foyer/contracts/controller-status';
import type { Logger } from 'pino';
import { type Relay, RelayRefusedError } from '../relay/relay';
import type { Journal } from '../state/journal';
import { RepeatingTask } from '../timing/repeating-task';
import type { DoorEvents } from './door-events';

const RELAY_PROBE_INTERVAL_MS = 5000;
const RELAY_PROBE_TIMEOUT_MS = 2500;
const STORAGE_PROBE_INTERVAL_MS = 20_000;
const FAILED_PROBE_INTERVAL_MS = 1000;

/** A command loses one round trip of its 3 s lifetime, and needs the rest for the pulse. */
const MAX_ROUND_TRIP_MS = 2500;

/** One lost packet is not a fault. */
const FAILURES_PER_FAULT = 2;

interface FaultMonitorOptions {
  relay: Relay;
  journal: Journal;
  events: DoorEvents;
  logger: Logger;
}

/** In order of precedence: a slow link comes last, because Bluetooth still works. */
const COMPONENTS = ['relay', 'pulse', 'storage', 'link'] as const;
type Component = (typeof COMPONENTS)[number];

function getRelayFault(error: unknown): DoorFault {
  return error instanceof RelayRefusedError ? 'relay_refusing' : 'relay_unresponsive';
}

/** Finds out why the next unlock would fail. It never pulses the relay itself. */
export class FaultMonitor {
  fault: DoorFault | null = null;
  private readonly failuresByComponent = new Map<Component, { fault: DoorFault; count: number }>();
  private readonly relayTask = new RepeatingTask(() => this.probeRelay());
  private readonly storageTask = new RepeatingTask(() => this.probeStorage());

  constructor(private readonly options: FaultMonitorOptions) {
    this.relayTask.start();
    this.storageTask.start();
  }

  /** Call after a failed unlock. */
  requestProbes(): void {
    this.relayTask.skipDelay();
    this.storageTask.skipDelay();
  }

  recordPulse(): void {
    this.recordSuccess('pulse');
  }

  /** A relay can answer every probe and still fail to switch. Only a pulse clears that fault. */
  recordPulseFailure(error: unknown): void {
    this.recordFailure('pulse', getRelayFault(error), error);
  }

  recordRoundTrip(roundTripMs: number): void {
    if (roundTripMs <= MAX_ROUND_TRIP_MS) {
      this.recordSuccess('link');
    } else {
      const message = `roundTripMs must be at most ${MAX_ROUND_TRIP_MS}, got ${roundTripMs.toFixed()}`;
      this.recordFailure('link', 'slow_link', new RangeError(message));
    }
  }

  async stop(): Promise<void> {
    await Promise.all([this.relayTask.stop(), this.storageTask.stop()]);
  }

  private async probeRelay(): Promise<{ delayMs: number }> {
    try {
      await this.options.relay.probeSwitch(performance.now() + RELAY_PROBE_TIMEOUT_MS);
      this.recordSuccess('relay');
      return { delayMs: RELAY_PROBE_INTERVAL_MS };
    } catch (error) {
      // This explains the failed pulses too, so the next successful probe clears the fault.
      this.failuresByComponent.delete('pulse');
      this.recordFailure('relay', getRelayFault(error), error);
      return { delayMs: FAILED_PROBE_INTERVAL_MS };
    }
  }

  private async probeStorage(): Promise<{ delayMs: number }> {
    try {
      await this.options.journal.probeStorage();
      this.recordSuccess('storage');
      return { delayMs: STORAGE_PROBE_INTERVAL_MS };
    } catch (error) {
      this.recordFailure('storage', 'storage_failed', error);
      return { delayMs: FAILED_PROBE_INTERVAL_MS };
    }
  }

  private recordSuccess(component: Component): void {
    this.failuresByComponent.delete(component);
    this.updateFault();
  }

  private recordFailure(component: Component, fault: DoorFault, error: unknown): void {
    const count = (this.failuresByComponent.get(component)?.count ?? 0) + 1;
    this.failuresByComponent.set(component, { fault, count });
    if (count === FAILURES_PER_FAULT)
      this.options.logger.error({ err: error, fault }, 'Door fault');
    this.updateFault();
  }

  private updateFault(): void {
    const failures = COMPONENTS.flatMap((name) => this.failuresByComponent.get(name) ?? []);
    const fault = failures.find(({ count }) => count >= FAILURES_PER_FAULT)?.fault ?? null;
    if (fault === this.fault) return;
    if (fault === null) this.options.logger.info({ fault: this.fault }, 'Door fault cleared');
    this.fault = fault;
    this.options.events.emit('statusChange');
  }
}

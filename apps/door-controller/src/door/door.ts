import { EventEmitter } from 'node:events';
import type { RelayStatus } from '@foyer/contracts/access-events';
import type { ControllerHeartbeat } from '@foyer/contracts/door-controllers';
import type { Logger } from 'pino';
import { type PulseRequest, type Relay, RelayNotPulsedError } from '../relay/relay';
import type { Journal } from '../state/journal';
import { isBeforeDeadline, type ServerClock } from '../unlock/server-clock';
import type { DoorEvents } from './door-events';
import { DoorLock } from './door-lock';
import { DoorSensor } from './door-sensor';
import { FaultMonitor } from './fault-monitor';
import { HoldExecutor } from './hold-executor';
import type { RulesState } from './rules-state';

interface DoorOptions {
  doorId: string;
  rulesState: RulesState;
  relay: Relay;
  journal: Journal;
  logger: Logger;
}

interface JournaledPulse extends PulseRequest {
  eventId: string;
  /** The write of the journal entry with this eventId. */
  journalWrite: Promise<void>;
}

/** The parts of a door that keep working without the API. They run from construction to close(). */
export class Door {
  readonly events: DoorEvents = new EventEmitter();
  readonly rulesState: RulesState;
  readonly faultMonitor: FaultMonitor;
  readonly holdExecutor: HoldExecutor;
  /** null until the first heartbeat of this process. It stays in use after a disconnect. */
  serverClock: ServerClock | null = null;
  private readonly lock: DoorLock;
  private readonly sensor: DoorSensor;

  constructor(private readonly options: DoorOptions) {
    const { events } = this;
    this.rulesState = options.rulesState;
    this.lock = new DoorLock(options.relay);
    this.sensor = new DoorSensor({ ...options, events });
    this.faultMonitor = new FaultMonitor({ ...options, events });
    this.holdExecutor = new HoldExecutor({
      ...options,
      events,
      lock: this.lock,
      getServerClock: () => this.serverClock,
    });
  }

  getStatus(): Omit<ControllerHeartbeat, 'reportedThrough'> {
    const { confirmedRules, savedRules } = this.rulesState;
    return {
      fault: this.faultMonitor.fault,
      sensorState: this.sensor.state,
      isHeldOpen: this.holdExecutor.isHeldOpen,
      rulesDigest: confirmedRules?.digest,
      rulesVersion: savedRules?.rulesVersion,
    };
  }

  /** The only way to release the lock. It pulses after a durable entry, and journals the outcome. */
  async pulseAfterJournalWrite(pulse: JournaledPulse): Promise<RelayStatus> {
    const { journal, logger } = this.options;
    const { eventId, deadlineMs, journalWrite } = pulse;
    let relayStatus: RelayStatus = 'not_pulsed';
    try {
      await journalWrite;
      // An fsync on an SD card can outlast deadlineMs.
      if (isBeforeDeadline(deadlineMs)) relayStatus = await this.pulseRelay(pulse);
    } catch (error) {
      logger.error({ err: error, eventId }, 'Journal write failed; the relay was not pulsed');
    }
    if (relayStatus !== 'pulsed') this.faultMonitor.requestProbes();

    try {
      await journal.recordRelayStatus(eventId, relayStatus);
    } catch (error) {
      logger.error({ err: error, eventId }, 'Journal write failed; relayStatus is in memory only');
    }
    return relayStatus;
  }

  /** Ends a hold, so that the door is locked while the controller is down. */
  async close(): Promise<void> {
    await Promise.all([this.holdExecutor.stop(), this.sensor.stop(), this.faultMonitor.stop()]);
  }

  private async pulseRelay(pulse: JournaledPulse): Promise<RelayStatus> {
    const { eventId, durationMs } = pulse;
    try {
      await this.lock.releaseLock(pulse);
      this.sensor.watchRelease(eventId, durationMs);
      this.faultMonitor.recordPulse();
      return 'pulsed';
    } catch (error) {
      this.options.logger.error({ err: error, eventId }, 'Relay request failed');
      this.faultMonitor.recordPulseFailure(error);
      return error instanceof RelayNotPulsedError ? 'not_pulsed' : 'unconfirmed';
    }
  }
}

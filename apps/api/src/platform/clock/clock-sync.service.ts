import { EventEmitter } from 'node:events';
import { type BeforeApplicationShutdown, Inject, Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import { Clock, MAX_CLOCK_CORRECTION_MS } from '../adapters/clock';
import { Database } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { LOGGER } from '../logging/logger';

const SYNC_INTERVAL_MS = 2000;
/** A sample is wrong by up to half of its round trip. */
const MAX_ROUND_TRIP_MS = 200;
/** Smaller differences are not corrected, so that sampling noise never moves the clock back. */
const MIN_CORRECTION_MS = 20;
/** The smallest difference that counts as a step, or as a host's wrong clock. */
const MIN_SKEW_MS = 500;

/** Keeps the Clock on PostgreSQL's time, so that all API processes agree on expiries and presence. */
@Injectable()
export class ClockSyncService implements BeforeApplicationShutdown {
  /** "step" is emitted when the shared time has jumped, which outdates every device's copy of it. */
  readonly events = new EventEmitter<{ step: [] }>();
  private timer: NodeJS.Timeout | undefined;
  private isSampling = false;
  /** PostgreSQL's time minus performance.now(), as last passed to the Clock. */
  private offsetMs: number | undefined;
  private loggedHostSkewMs = 0;

  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async startSync(): Promise<void> {
    if (!this.clock.setReferenceTime) return;
    await this.syncClock();
    this.timer = setInterval(() => this.syncClock(), SYNC_INTERVAL_MS);
  }

  beforeApplicationShutdown(): void {
    clearInterval(this.timer);
  }

  async syncClock(): Promise<void> {
    if (this.isSampling) return;
    this.isSampling = true;
    try {
      const { offsetMs, roundTripMs } = await this.sampleDatabaseClock();
      if (this.offsetMs === undefined || roundTripMs <= MAX_ROUND_TRIP_MS) {
        this.applySample(offsetMs, roundTripMs);
        this.logHostSkew(Math.round(Date.now() - performance.now() - offsetMs));
      }
    } catch (error) {
      this.logger.debug({ error }, 'PostgreSQL’s clock was not sampled; the last sample applies');
    } finally {
      this.isSampling = false;
    }
  }

  private async sampleDatabaseClock(): Promise<{ offsetMs: number; roundTripMs: number }> {
    // Connecting first keeps the wait for a connection out of the round trip.
    const client = await this.database.entryPath.pool.connect();
    try {
      const sentAtMs = performance.now();
      const { rows } = await client.query<{ now: Date }>('select clock_timestamp() as now');
      const roundTripMs = performance.now() - sentAtMs;
      return { offsetMs: getOnlyRow(rows).now.getTime() - sentAtMs - roundTripMs / 2, roundTripMs };
    } finally {
      client.release();
    }
  }

  private applySample(offsetMs: number, roundTripMs: number): void {
    const isFirstSample = this.offsetMs === undefined;
    const stepMs = Math.round(offsetMs - (this.offsetMs ?? offsetMs));
    if (!isFirstSample && Math.abs(stepMs) < MIN_CORRECTION_MS + roundTripMs / 2) return;
    this.offsetMs = offsetMs;
    this.clock.setReferenceTime?.(performance.now() + offsetMs);
    if (Math.abs(stepMs) < MIN_SKEW_MS) return;
    this.logger.warn({ stepMs }, 'PostgreSQL’s clock stepped by stepMs; the API follows it');
    this.events.emit('step');
  }

  /** Logs once per change of the skew. */
  private logHostSkew(hostSkewMs: number): void {
    if (Math.abs(hostSkewMs - this.loggedHostSkewMs) < MIN_SKEW_MS) return;
    this.loggedHostSkewMs = hostSkewMs;
    if (Math.abs(hostSkewMs) > MAX_CLOCK_CORRECTION_MS) {
      this.logger.error(
        { hostSkewMs },
        'Clock skew between this host and PostgreSQL is too large to correct; unlocks across processes fail',
      );
    } else if (Math.abs(hostSkewMs) >= MIN_SKEW_MS) {
      this.logger.warn(
        { hostSkewMs },
        'Clock skew between this host and PostgreSQL; the API uses PostgreSQL’s time',
      );
    }
  }
}

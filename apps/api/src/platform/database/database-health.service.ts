import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { isWriteFailure } from '../errors/database-errors';
import { Database } from './database';

/** A new table needs new disk space, whereas an update or an insert may reuse an old page. */
const PROBE_STATEMENT = 'create temporary table health_probe on commit drop as select 1';

/** The health route is public, so its callers share a probe. */
const PROBE_LIFETIME_MS = 1000;
/** A nearly full disk can accept the probe while it refuses other writes. */
const FAILURE_LIFETIME_MS = 10_000;

@Injectable()
export class DatabaseHealthService {
  private lastProbe: { atMs: number; result: Promise<unknown> } | undefined;
  private lastFailure: { atMs: number; error: unknown } | undefined;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Ignores every error but a refused write. */
  reportError(error: unknown): void {
    if (isWriteFailure(error)) this.lastFailure = { atMs: this.clock.getNow().getTime(), error };
  }

  async assertWritable(): Promise<void> {
    if (this.lastFailure && this.getAgeMs(this.lastFailure) < FAILURE_LIFETIME_MS) {
      throw this.lastFailure.error;
    }
    if (!this.lastProbe || this.getAgeMs(this.lastProbe) >= PROBE_LIFETIME_MS) {
      const result = this.database.entryPath.pool.query(PROBE_STATEMENT);
      this.lastProbe = { atMs: this.clock.getNow().getTime(), result };
    }
    await this.lastProbe.result;
  }

  /** Absolute, so that a clock that is set back prolongs nothing. */
  private getAgeMs({ atMs }: { atMs: number }): number {
    return Math.abs(this.clock.getNow().getTime() - atMs);
  }
}

import { Injectable } from '@nestjs/common';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Database } from '../database/database';
import { hashToken } from '../secrets/tokens';
import { refuseRequest } from './rate-limit-error';
import { rateLimits } from './rate-limits.tables';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSeconds: number;
  /** Counts on the entry path's reserved connections. */
  isEntryPath?: boolean;
}

/** Counts attempts in PostgreSQL, so limits hold across processes. Call it outside transactions. */
@Injectable()
export class RateLimitsService {
  private readonly limiterByName = new Map<string, RateLimiterPostgres>();

  constructor(private readonly database: Database) {}

  /** Counts one attempt by `subject`, and throws a 429 ApiError past the limit. */
  async consumeAttempt(limit: RateLimit, subject: string): Promise<void> {
    const rejection = await this.countAttempt(limit, subject);
    if (rejection) await refuseRequest(rejection.msBeforeNext);
  }

  /** Counts one attempt by `subject`, and returns false past the limit. */
  async tryConsumeAttempt(limit: RateLimit, subject: string): Promise<boolean> {
    return (await this.countAttempt(limit, subject)) === undefined;
  }

  /** Counts `attempt` only if it throws. Counting first keeps concurrent guesses within the limit. */
  async limitFailures<Result>(
    limit: RateLimit,
    subject: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.consumeAttempt(limit, subject);
    const result = await attempt();
    await this.refundAttempt(limit, subject);
    return result;
  }

  async refundAttempt(limit: RateLimit, subject: string): Promise<void> {
    await this.getLimiter(limit).reward(hashToken(subject));
  }

  /** Returns the limiter's rejection, or undefined within the limit. */
  private async countAttempt(
    limit: RateLimit,
    subject: string,
  ): Promise<RateLimiterRes | undefined> {
    try {
      await this.getLimiter(limit).consume(hashToken(subject));
      return undefined;
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) return rejection;
      throw rejection;
    }
  }

  private getLimiter({
    name,
    maxAttempts,
    windowSeconds,
    isEntryPath,
  }: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limiterByName.get(name) ??
      new RateLimiterPostgres({
        storeClient: isEntryPath ? this.database.entryPath.pool : this.database.pool,
        storeType: 'pool',
        tableName: getTableName(rateLimits),
        tableCreated: true,
        keyPrefix: name,
        points: maxAttempts,
        duration: windowSeconds,
      });
    this.limiterByName.set(name, limiter);
    return limiter;
  }
}

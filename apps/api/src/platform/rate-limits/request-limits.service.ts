import { type ExecutionContext, HttpStatus, Injectable } from '@nestjs/common';
import { secondsInMinute } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { findBearerToken } from '../principals/bearer-token';
import { findSessionCookie } from '../principals/session-cookie';
import { hashToken } from '../secrets/tokens';
import { refuseRequest } from './rate-limit-error';

const DEFAULT_MAX_REQUESTS_PER_MINUTE = 1000;

/** For a route that a manager's script calls once per unit of the largest community. */
export const SCRIPTED_REQUESTS_PER_MINUTE = 5000;

/**
 * Counts requests per token and route, so that a flood of one route leaves the caller's others
 * working. The counts are in this process's memory, which costs no query.
 */
@Injectable()
export class RequestLimitsService {
  private readonly limiterByHandler = new Map<object, RateLimiterMemory>();

  /** Throws a 429 ApiError past the limit. A request without a token is not counted. */
  async countRequest(
    context: ExecutionContext,
    maxRequestsPerMinute: number = DEFAULT_MAX_REQUESTS_PER_MINUTE,
  ): Promise<void> {
    const request = context.switchToHttp().getRequest<FastifyRequest>();
    const token = findBearerToken(request) ?? findSessionCookie(request);
    if (!token) return;

    const limiter = this.getLimiter(context.getHandler(), maxRequestsPerMinute);
    const tokenHash = hashToken(token);
    const { isFirstInDuration } = await limiter
      .consume(tokenHash)
      .catch(({ msBeforeNext }: RateLimiterRes) => refuseRequest(msBeforeNext));
    if (!isFirstInDuration) return;
    // Counts of invented tokens would fill the memory.
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    reply.raw.once('close', () => {
      if (reply.statusCode === HttpStatus.UNAUTHORIZED) void limiter.delete(tokenHash);
    });
  }

  private getLimiter(handler: object, maxRequestsPerMinute: number): RateLimiterMemory {
    const limiter =
      this.limiterByHandler.get(handler) ??
      new RateLimiterMemory({ points: maxRequestsPerMinute, duration: secondsInMinute });
    this.limiterByHandler.set(handler, limiter);
    return limiter;
  }
}

import { type ArgumentsHost, Catch, type ExceptionFilter, Inject } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { DatabaseHealthService } from '../database/database-health.service';
import type { ApiError } from '../errors/api-error';
import { getRequestI18n } from '../languages/request-language';
import { LOGGER } from '../logging/logger';
import { toApiError } from './to-api-error';

const errorCodeByReply = new WeakMap<FastifyReply, string>();

/** Returns undefined for a reply that is not an error. */
export function findErrorCode(reply: FastifyReply): string | undefined {
  return errorCodeByReply.get(reply);
}

export function sendApiError(reply: FastifyReply, error: ApiError): void {
  const body = error.renderBody(getRequestI18n(reply.request));
  errorCodeByReply.set(reply, body.code);
  if (reply.raw.headersSent) reply.raw.destroy();
  else reply.status(error.statusCode).headers(error.headers).send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly databaseHealth: DatabaseHealthService,
  ) {}

  catch(error: unknown, host: ArgumentsHost): void {
    this.databaseHealth.reportError(error);
    sendApiError(host.switchToHttp().getResponse(), toApiError(error, this.logger));
  }
}

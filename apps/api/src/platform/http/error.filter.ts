import { type ArgumentsHost, Catch, type ExceptionFilter, Inject } from '@nestjs/common';
import type { Response } from 'express';
import type { Logger } from 'pino';
import { DatabaseHealthService } from '../database/database-health.service';
import { getRequestI18n } from '../languages/request-language';
import { LOGGER } from '../logging/logger';
import { toApiError } from './to-api-error';

@Catch()
export class ErrorFilter implements ExceptionFilter {
  constructor(
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly databaseHealth: DatabaseHealthService,
  ) {}

  catch(error: unknown, host: ArgumentsHost): void {
    this.databaseHealth.reportError(error);
    const apiError = toApiError(error, this.logger);
    const response = host.switchToHttp().getResponse<Response>();
    const body = apiError.renderBody(getRequestI18n(response.req));
    response.locals.errorCode = body.code;
    if (response.headersSent) response.destroy();
    else response.status(apiError.statusCode).set(apiError.headers).json(body);
  }
}

import type { LoggerService } from '@nestjs/common';
import type { Logger } from 'pino';

/** Routes the framework's own messages to the JSON logger. */
export class NestLogger implements LoggerService {
  constructor(private readonly logger: Logger) {}

  log(message: unknown): void {
    this.logger.debug(String(message));
  }

  warn(message: unknown): void {
    this.logger.warn(String(message));
  }

  error(error: unknown): void {
    this.logger.error({ error }, 'Framework error');
  }
}

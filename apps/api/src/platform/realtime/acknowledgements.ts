import type { Acknowledgement } from '@foyer/contracts/sockets';
import {
  type ArgumentsHost,
  applyDecorators,
  type CallHandler,
  Catch,
  type ExecutionContext,
  Inject,
  type NestInterceptor,
  UseFilters,
  UseInterceptors,
  type WsExceptionFilter,
} from '@nestjs/common';
import { SubscribeMessage } from '@nestjs/websockets';
import type { Logger } from 'pino';
import { map, type Observable } from 'rxjs';
import type { ApiError } from '../errors/api-error';
import { toApiError } from '../http/to-api-error';
import { LOGGER } from '../logging/logger';

const successInterceptor: NestInterceptor = {
  intercept(_context: ExecutionContext, next: CallHandler): Observable<Acknowledgement<unknown>> {
    return next.handle().pipe(map((data: unknown) => ({ ok: true, data: data ?? null })));
  },
};

/** Does nothing for an event that was sent without an acknowledgement callback. */
export function acknowledgeError(eventArguments: unknown[], error: ApiError): void {
  const acknowledgement: Acknowledgement = { ok: false, error: error.body };
  const acknowledge = eventArguments.find((argument) => typeof argument === 'function');
  acknowledge?.(acknowledgement);
}

@Catch()
class ErrorFilter implements WsExceptionFilter {
  constructor(@Inject(LOGGER) private readonly logger: Logger) {}

  catch(error: unknown, host: ArgumentsHost): void {
    acknowledgeError(host.getArgs(), toApiError(error, this.logger));
  }
}

/** Subscribes to a client event, and acknowledges it with the handler's result or error. */
export function SocketEvent(eventName: string): MethodDecorator {
  return applyDecorators(
    SubscribeMessage(eventName),
    UseInterceptors(successInterceptor),
    UseFilters(ErrorFilter),
  );
}

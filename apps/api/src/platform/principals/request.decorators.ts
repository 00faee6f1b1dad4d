import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { GuardedRequest } from './principals';

/** The principal that the route's @Endpoint declares. */
export const Principal = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<GuardedRequest>().principal,
);

/** The time at which the request arrived, taken before any database access. */
export const ReceivedAt = createParamDecorator(
  (_data: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<GuardedRequest>().receivedAt,
);

import { errorResponseSchema } from '@foyer/contracts/common';
import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  SetMetadata,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiParam, ApiResponse } from '@nestjs/swagger';
import type * as z from 'zod';
import { PRINCIPAL_KIND_METADATA, type PrincipalKind } from '../principals/principals';

interface EndpointOptions {
  /** Who may call the route. "member" and "manager" need a :communityId path parameter. */
  principal: PrincipalKind;
  summary: string;
  /** Documents the response and strips every field that it does not declare. */
  response?: z.ZodType;
  /** Defaults to 200 with `response`, and to 204 without. */
  status?: HttpStatus;
}

/** Declares a route's principal and response. PrincipalGuard refuses a route without it. */
export function Endpoint({
  principal,
  summary,
  response,
  status = response ? HttpStatus.OK : HttpStatus.NO_CONTENT,
}: EndpointOptions): MethodDecorator {
  const decorators: MethodDecorator[] = [
    SetMetadata(PRINCIPAL_KIND_METADATA, principal),
    HttpCode(status),
    ApiOperation({ summary, description: `Principal: ${principal}` }),
    ApiResponse({ status, description: 'Success', ...(response && { standardSchema: response }) }),
    ApiResponse({ status: 'default', description: 'Refusal', standardSchema: errorResponseSchema }),
  ];
  if (response) decorators.push(SerializeOptions({ schema: response }));
  if (principal !== 'public') decorators.push(ApiBearerAuth());
  if (principal === 'member' || principal === 'manager') {
    decorators.push(ApiParam({ name: 'communityId', type: String, format: 'uuid' }));
  }
  return applyDecorators(...decorators);
}

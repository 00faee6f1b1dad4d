import { errorResponseSchema } from '@foyer/contracts/common';
import { hasPermission } from '@foyer/contracts/permissions';
import { STAFF_ROLES } from '@foyer/contracts/users';
import {
  applyDecorators,
  HttpCode,
  HttpStatus,
  SerializeOptions,
  SetMetadata,
  StandardSchemaSerializerInterceptor,
  UseInterceptors,
} from '@nestjs/common';
import { ApiBearerAuth, ApiOperation, ApiParam, ApiResponse } from '@nestjs/swagger';
import type * as z from 'zod';
import { ROUTE_ACCESS_METADATA, type RouteAccess } from '../principals/principals';

export const REQUEST_LIMIT_METADATA = 'foyer:maxRequestsPerMinute';

type EndpointOptions = RouteAccess & {
  summary: string;
  /** Documents the response and strips every field that it does not declare. */
  response?: z.ZodType;
  /** Defaults to 200 with `response`, and to 204 without. */
  status?: HttpStatus;
  /** Replaces the default limit per token. */
  maxRequestsPerMinute?: number;
};

function describeAccess(access: RouteAccess): string {
  if ('principal' in access) return `Principal: ${access.principal}`;
  const { permission, allowsApiKey } = access;
  if (!allowsApiKey) return `Permission: ${permission}`;
  const apiKeyRoles = STAFF_ROLES.filter((role) => hasPermission({ role }, permission));
  return `Permission: ${permission}; API key roles: ${apiKeyRoles.join(', ')}`;
}

/** Declares who may call a route, and its response. PrincipalGuard refuses a route without it. */
export function Endpoint({
  summary,
  response,
  status = response ? HttpStatus.OK : HttpStatus.NO_CONTENT,
  maxRequestsPerMinute,
  ...access
}: EndpointOptions): MethodDecorator {
  const decorators: MethodDecorator[] = [
    SetMetadata(ROUTE_ACCESS_METADATA, access),
    SetMetadata(REQUEST_LIMIT_METADATA, maxRequestsPerMinute),
    HttpCode(status),
    ApiOperation({ summary, description: describeAccess(access) }),
    ApiResponse({ status, description: 'Success', ...(response && { standardSchema: response }) }),
    ApiResponse({ status: 'default', description: 'Error', standardSchema: errorResponseSchema }),
  ];
  if (response) {
    decorators.push(
      UseInterceptors(StandardSchemaSerializerInterceptor),
      SerializeOptions({ schema: response }),
    );
  }
  if ('permission' in access) {
    decorators.push(
      ApiBearerAuth(),
      ApiParam({ name: 'communityId', type: String, format: 'uuid' }),
    );
  } else if (access.principal !== 'public') {
    decorators.push(ApiBearerAuth());
  }
  return applyDecorators(...decorators);
}

import { randomUUID } from 'node:crypto';
import type { TestApi } from './test-api';

/** Lists the OpenAPI document's routes, each with who may call it. */
export async function listRegisteredRoutes(api: TestApi) {
  const { paths } = (await api.anonymous.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      method,
      path: path.replace('/api/v1', '').replace(/\{(\w+)\}/g, ':$1'),
      principal: operation.description?.match(/^Principal: (\w+)$/)?.[1],
      permission: operation.description?.match(/^Permission: ([\w.]+)/)?.[1],
      apiKeyRoles: operation.description?.match(/API key roles: (.+)$/)?.[1].split(', ') ?? [],
      operation,
    })),
  );
}

/** Fills every path parameter other than :communityId with an id that matches nothing. */
export function fillPathParameters(path: string, communityId: string): string {
  return path.replace(':communityId', communityId).replace(/:\w+/g, () => randomUUID());
}

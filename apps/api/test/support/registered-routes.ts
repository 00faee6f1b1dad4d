import { randomUUID } from 'node:crypto';
import type { TestApi } from './test-api';

/** Lists what Express serves, with each route's principal or permission from the OpenAPI document. */
export async function listRegisteredRoutes(api: TestApi) {
  const { paths } = (await api.anonymous.get('/openapi.json')).body;
  const layers = api.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter((layer) => layer.route);
  return layers.flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => {
      const operation = paths[route.path.replace(/[:*](\w+)/g, '{$1}')]?.[method];
      return {
        method,
        path: route.path.replace('/api/v1', ''),
        principal: operation?.description?.match(/^Principal: (\w+)$/)?.[1],
        permission: operation?.description?.match(/^Permission: ([\w.]+)$/)?.[1],
        operation,
      };
    }),
  );
}

/** Fills every path parameter other than :communityId with an id that matches nothing. */
export function fillPathParameters(path: string, communityId: string): string {
  return path.replace(':communityId', communityId).replace(/[:*]\w+/g, () => randomUUID());
}

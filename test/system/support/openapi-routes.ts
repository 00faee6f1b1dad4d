import { hasPermission } from '@foyer/contracts/permissions';
import type { JsonSchema } from './input-cases';

export interface Route {
  /** Such as `POST /memberships` or, within a community, `GET …/doors`. */
  name: string;
  method: string;
  pathTemplate: string;
  principal: string;
  pathSchemas: Record<string, JsonSchema>;
  querySchemas: Record<string, JsonSchema>;
  contentType?: string;
  bodySchema?: JsonSchema;
}

function getParameterSchemas(operation, location: string): Record<string, JsonSchema> {
  const parameters = operation.parameters.filter((parameter) => parameter.in === location);
  return Object.fromEntries(parameters.map(({ name, schema }) => [name, schema]));
}

/** The route's principal kind, or the least privileged role that has its permission. */
function getCallerKind(description) {
  const [label, name] = description.split(': ');
  if (label === 'Principal') return name;
  return hasPermission({ role: 'resident' }, name) ? 'resident' : 'manager';
}

/** Lists the routes in the OpenAPI document that the API at `origin` serves. */
export async function fetchRoutes(origin: string): Promise<Route[]> {
  const documentText = await (await fetch(`${origin}/api/v1/openapi.json`)).text();
  const { schemas } = JSON.parse(documentText).components;
  const resolveReference = (_key: string, value) =>
    value?.$ref
      ? JSON.parse(JSON.stringify(schemas[value.$ref.split('/').at(-1)]), resolveReference)
      : value;
  const { paths } = JSON.parse(documentText, resolveReference);

  return Object.entries(paths).flatMap(([pathTemplate, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const [contentType, content] = Object.entries(operation.requestBody?.content ?? {})[0] ?? [];
      const declaredSchemas = getParameterSchemas(operation, 'path');
      const pathNames = pathTemplate.match(/(?<={)\w+/g) ?? [];
      const shortPath = pathTemplate
        .replace('/api/v1', '')
        .replace('/communities/{communityId}', '…');
      return {
        name: `${method.toUpperCase()} ${shortPath}`,
        method: method.toUpperCase(),
        pathTemplate,
        principal: getCallerKind(operation.description),
        pathSchemas: Object.fromEntries(
          pathNames.map((name) => [name, { type: 'string', ...declaredSchemas[name] }]),
        ),
        querySchemas: getParameterSchemas(operation, 'query'),
        contentType,
        bodySchema: content?.schema,
      };
    }),
  );
}

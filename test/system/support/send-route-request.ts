import { request as createHttpRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Route } from './openapi-routes';
import type { RouteRequest } from './request-cases';

export interface RouteResponse {
  status: number;
  text: string;
}

function listDefinedEntries(values: object) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

async function encodeBody({ contentType }: Route, body: unknown) {
  if (body === undefined || Buffer.isBuffer(body)) return { contentType, content: body };
  if (contentType === 'application/json') return { contentType, content: JSON.stringify(body) };
  const form = new FormData();
  for (const [name, value] of listDefinedEntries(body)) form.append(name, value);
  const encodedForm = new Response(form);
  return {
    contentType: encodedForm.headers.get('content-type'),
    content: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

/** Uses node:http, which keeps connections alive and sends malformed values unchanged. */
export async function sendRouteRequest(
  { origin, token }: { origin: string; token?: string },
  route: Route,
  request: RouteRequest,
): Promise<RouteResponse> {
  const path = route.pathTemplate.replace(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(String(request.path[name]).toWellFormed()),
  );
  const url = `${origin}${path}?${new URLSearchParams(listDefinedEntries(request.query))}`;
  const { contentType, content } = await encodeBody(route, request.body);
  const headers = {
    origin: request.origin,
    ...(token && { authorization: `Bearer ${token}` }),
    ...(contentType && { 'content-type': contentType }),
    ...request.headers,
  };
  const httpRequest = createHttpRequest(url, { method: route.method, headers });
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    httpRequest.on('response', resolve).on('error', reject).end(content);
  });
  const responseText = await text(response);
  // An error response can precede the end of the upload, which the API then never reads.
  if (!httpRequest.writableFinished) httpRequest.destroy();
  return { status: response.statusCode, text: responseText };
}

import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import { waitFor } from '@testing-library/react-native';

const ROUTE_PREFIX = '/api/v1';

const abortCallbacks = [];

// A reply that a test withholds leaves the app's request timeout running, which keeps Jest alive.
afterAll(() => {
  for (const abortRequest of abortCallbacks) abortRequest();
});

class ErrorReply {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

/** For example: `createErrorReply(409, { code: 'used', reason: 'Already used' })`. */
export function createErrorReply(status, errorResponse) {
  return new ErrorReply(status, errorResponse);
}

/** A reply that never arrives. */
export function withholdReply() {
  return new Promise(() => {});
}

export function createPage(items, nextCursor = null) {
  return { items, nextCursor };
}

/** Returns the path parameters if `request` matches a route such as 'GET /doors/{doorId}'. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.path}`);
  return match && { ...match.groups };
}

function readBody(request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.includes('json')) return request.text().then(JSON.parse);
  return contentType.includes('multipart') ? request.formData() : undefined;
}

function createResponse(reply, serverTime) {
  const headers = { [SERVER_TIME_HEADER]: serverTime.toISOString() };
  if (reply === undefined) return new Response(null, { status: 204, headers });
  if (reply instanceof ErrorReply)
    return Response.json(reply.body, { status: reply.status, headers });
  return Response.json(reply, { headers });
}

/** Stands in for the API at the fetch level. A route without a reply answers 404. */
export class FakeApi {
  /** Every request so far, as `{ method, origin, path, query, body, token }`. */
  requests = [];
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  replies = [{ route: 'GET /time', reply: {} }];

  /**
   * `reply` is a body, an ErrorReply, undefined for 204, or a function of the request and its
   * `params` that returns one of these. The latest matching reply is used.
   */
  setReply(route, reply) {
    this.replies.unshift({ route, reply });
  }

  getRequests(route) {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  /** Resolves with the latest request to `route`, once there is one. */
  async waitForRequest(route) {
    await waitFor(() => expect(this.getRequests(route)).not.toEqual([]));
    return this.getRequests(route).at(-1);
  }

  async getReply(request) {
    for (const { route, reply } of this.replies) {
      const params = matchRoute(route, request);
      if (params) return typeof reply === 'function' ? reply({ ...request, params }) : reply;
    }
    return createErrorReply(404, {
      code: 'not_found',
      reason: `FakeApi has no reply for ${request.method} ${request.path}`,
    });
  }

  fetch = async (httpRequest, { signal }) => {
    if (!this.isReachable) throw new TypeError('fetch failed');
    const url = new URL(httpRequest.url);
    const request = {
      method: httpRequest.method,
      origin: url.origin,
      path: url.pathname.replace(ROUTE_PREFIX, ''),
      query: Object.fromEntries(url.searchParams),
      body: await readBody(httpRequest),
      token: httpRequest.headers.get('Authorization')?.replace('Bearer ', ''),
    };
    this.requests.push(request);

    return new Promise((resolve, reject) => {
      const abortRequest = () => reject(new Error('The operation was aborted'));
      signal.addEventListener('abort', abortRequest);
      abortCallbacks.push(abortRequest);
      this.getReply(request)
        .then((reply) => createResponse(reply, new Date(Date.now() + this.clockOffsetMs)))
        .then(resolve, reject);
    });
  };
}

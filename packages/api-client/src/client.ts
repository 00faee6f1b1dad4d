// The key page has a JavaScript budget, so this module imports neither React, Zod nor Socket.IO.
import type { ErrorResponse } from '@foyer/contracts/common';
import { i18n } from '@foyer/contracts/i18n';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { SERVER_TIME_HEADER } from '@foyer/contracts/unlock-timing';
import createClient, { type Client } from 'openapi-fetch';
import { ApiError, NETWORK_ERROR_CODE, TIMEOUT_ERROR_CODE } from './api-error';
import type { paths } from './generated/openapi';
import { ServerClock } from './server-clock';

const DEFAULT_TIMEOUT_MS = 15_000;

export const NETWORK_ERROR: ErrorResponse = {
  code: NETWORK_ERROR_CODE,
  reason: /* i18n */ 'Can’t reach Foyer. Check your connection and try again.',
};
const TIMEOUT_ERROR: ErrorResponse = {
  code: TIMEOUT_ERROR_CODE,
  reason: /* i18n */ 'Foyer took too long to answer. Please try again.',
};
const UNAVAILABLE_ERROR: ErrorResponse = {
  code: 'unavailable',
  reason: /* i18n */ 'Foyer is unavailable right now. Please try again in a moment.',
};

export type ApiClient = Client<paths> & { serverClock: ServerClock };
export type FetchFunction = (request: Request, init: RequestInit) => Promise<Response>;

interface ApiClientOptions {
  /** Scheme, host and port of the API. A web page passes '' for its own origin. */
  origin: string;
  /** Bearer token. The portal omits it and is authenticated by its cookie. */
  token?: string;
  fetch?: FetchFunction;
  onUnauthenticated?: () => void;
}

/** openapi-fetch copies options that it does not know onto the Request. */
function getTimeoutMs(request: Request): number {
  return 'timeoutMs' in request && typeof request.timeoutMs === 'number'
    ? request.timeoutMs
    : DEFAULT_TIMEOUT_MS;
}

async function fetchWithTimeout(sendRequest: FetchFunction, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), getTimeoutMs(request));
  try {
    const response = await sendRequest(request, { signal: controller.signal });
    if (!response.headers.get('Content-Type')?.includes('json')) return response;
    // The body is read here so that the timeout also covers a response that stalls halfway.
    const body = await response.text();
    return new Response(body || null, { status: response.status, headers: response.headers });
  } catch {
    // expo/fetch rejects an aborted request with a plain Error, so only the signal identifies it.
    throw new ApiError(controller.signal.aborted ? TIMEOUT_ERROR : NETWORK_ERROR);
  } finally {
    clearTimeout(timer);
  }
}

/** A reverse proxy answers with its own error page while the API is down. */
export async function readApiError(response: Response): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as Partial<ErrorResponse> | null;
  if (!body?.code || !body.reason) return new ApiError(UNAVAILABLE_ERROR, response.status);
  return new ApiError({ ...body, code: body.code, reason: body.reason }, response.status);
}

/** Every failed request rejects with an ApiError. A request may set its own `timeoutMs` option. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const serverClock = new ServerClock();
  const client = createClient<paths>({
    baseUrl: options.origin,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    fetch: async (request) => {
      request.headers.set('Accept-Language', i18n.locale);
      const sentAtMs = performance.now();
      const response = await fetchWithTimeout(options.fetch ?? fetch, request);
      const serverTime = response.headers.get(SERVER_TIME_HEADER);
      if (serverTime) serverClock.addSample(serverTime, sentAtMs);
      if (response.ok) return response;
      const error = await readApiError(response);
      if (error.code === UNAUTHENTICATED_CODE) options.onUnauthenticated?.();
      throw error;
    },
  });
  return { ...client, serverClock };
}

/** Resolves with the response body: `await unwrapResponse(api.GET('/api/v1/users/me'))`. */
export async function unwrapResponse<Data>(result: Promise<{ data?: Data }>): Promise<Data> {
  // openapi-fetch types `data` as optional for failures, on which this client rejects instead.
  return (await result).data as Data;
}

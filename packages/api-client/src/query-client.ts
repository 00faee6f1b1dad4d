import { type MutationCache, QueryClient } from '@tanstack/react-query';
import { ApiError, TIMEOUT_ERROR_CODE } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The phone app stores the result, because a cold start renders it before any response. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The caller renders the failure, so the app shows no toast for it. */
      hasInlineError?: boolean;
      /** The phone app sends it even while its socket is down. */
      isAllowedOffline?: boolean;
    };
  }
}

const STALE_TIME_MS = 30_000;

/** Retries once, and only a failure that was quick and may be transient. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  if (failureCount > 0 || !(error instanceof ApiError)) return false;
  return error.status === null ? error.code !== TIMEOUT_ERROR_CODE : error.status >= 500;
}

export function createQueryClient(mutationCache?: MutationCache): QueryClient {
  return new QueryClient({
    mutationCache,
    defaultOptions: {
      // An offline query fails with a reason instead of loading indefinitely.
      queries: { networkMode: 'always', staleTime: STALE_TIME_MS, retry: shouldRetryQuery },
      // The default mode sends an offline mutation after reconnecting, which would open a door late.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

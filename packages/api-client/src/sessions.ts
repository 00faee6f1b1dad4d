import type { Session } from '@foyer/contracts/auth';
import type { UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

const SESSIONS_QUERY_KEY = ['sessions'];

export function useSessions(): PagedQueryResult<Session> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: SESSIONS_QUERY_KEY,
    fetchPage: (cursor) => api.GET('/api/v1/auth/sessions', { params: { query: { cursor } } }),
    ...POLLING_OPTIONS,
  });
}

export function useRevokeSession(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation([SESSIONS_QUERY_KEY], {
    mutationFn: (sessionId) =>
      api.DELETE('/api/v1/auth/sessions/{sessionId}', { params: { path: { sessionId } } }),
  });
}

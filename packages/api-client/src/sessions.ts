import type { Session } from '@foyer/contracts/auth';
import { type UseMutationResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from './context';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const SESSIONS_QUERY_KEY = ['sessions'];

export function useSessions(): PagedQueryResult<Session> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: SESSIONS_QUERY_KEY,
    fetchPage: (cursor) => api.GET('/api/v1/auth/sessions', { params: { query: { cursor } } }),
    staleTime: 0,
  });
}

export function useRevokeSession(): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sessionId) =>
      api.DELETE('/api/v1/auth/sessions/{sessionId}', { params: { path: { sessionId } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY }),
  });
}

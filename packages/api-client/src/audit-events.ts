import type { AuditEvent, AuditLogFilter, AuditLogOptions } from '@foyer/contracts/audit-events';
import {
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { readAttachment } from './downloads';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';

const LOG_PATH = '/api/v1/communities/{communityId}/audit-events';

export function useAuditLog(
  communityId: string,
  filter: AuditLogFilter,
): CountedPagedQueryResult<AuditEvent> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: ['audit-log', communityId, filter],
    fetchPage: (cursor) =>
      api.GET(LOG_PATH, { params: { path: { communityId }, query: { ...filter, cursor } } }),
    staleTime: 0,
  });
}

export function useAuditLogOptions(communityId: string): UseQueryResult<AuditLogOptions> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['audit-log-options', communityId],
    queryFn: () =>
      unwrapResponse(api.GET(`${LOG_PATH}/filter-options`, { params: { path: { communityId } } })),
    staleTime: 0,
  });
}

export function useExportAuditLog(
  communityId: string,
): UseMutationResult<File, Error, AuditLogFilter> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (query) =>
      readAttachment(
        api.GET(`${LOG_PATH}/export`, {
          params: { path: { communityId }, query },
          parseAs: 'stream',
        }),
      ),
    meta: { hasInlineError: true },
  });
}

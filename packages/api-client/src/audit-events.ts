import type { AuditEvent, AuditLogFilter, AuditLogOptions } from '@foyer/contracts/audit-events';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getDownloadPath } from './download-path';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const LOG_PATH = '/api/v1/communities/{communityId}/audit-events';

export function useAuditLog(
  communityId: string,
  filter: AuditLogFilter,
): PagedQueryResult<AuditEvent> {
  const api = useApiClient();
  return usePagedQuery({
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

export function getAuditLogExportPath(communityId: string, filter: AuditLogFilter): string {
  return getDownloadPath(`${LOG_PATH}/export`, communityId, filter);
}

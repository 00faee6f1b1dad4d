import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
} from '@foyer/contracts/access-events';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getDownloadPath } from './download-path';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const LOG_PATH = '/api/v1/communities/{communityId}/access-events';

export function useAccessLog(
  communityId: string,
  filter: AccessLogFilter,
): PagedQueryResult<AccessLogEntry> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['access-log', communityId, filter],
    fetchPage: (cursor) =>
      api.GET(LOG_PATH, { params: { path: { communityId }, query: { ...filter, cursor } } }),
    staleTime: 0,
  });
}

export function useAccessLogOptions(communityId: string): UseQueryResult<AccessLogOptions> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['access-log-options', communityId],
    queryFn: () =>
      unwrapResponse(api.GET(`${LOG_PATH}/filter-options`, { params: { path: { communityId } } })),
    staleTime: 0,
  });
}

export function getAccessLogExportPath(communityId: string, filter: AccessLogFilter): string {
  return getDownloadPath(`${LOG_PATH}/export`, communityId, filter);
}

import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
} from '@foyer/contracts/access-events';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { createFinalURL, createQuerySerializer, defaultPathSerializer } from 'openapi-fetch';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import type { paths } from './generated/openapi';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const LOG_PATH = '/api/v1/communities/{communityId}/access-events';
const EXPORT_PATH: keyof paths = `${LOG_PATH}/export`;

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

/** The target of a download link, which lets the browser stream the file to disk. */
export function getAccessLogExportPath(communityId: string, filter: AccessLogFilter): string {
  return createFinalURL(EXPORT_PATH, {
    baseUrl: '',
    params: { path: { communityId }, query: filter },
    querySerializer: createQuerySerializer(),
    pathSerializer: defaultPathSerializer,
  });
}

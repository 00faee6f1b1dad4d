import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
} from '@foyer/contracts/access-events';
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
import { POLLING_OPTIONS } from './polling';

const LOG_PATH = '/api/v1/communities/{communityId}/access-events';

export function useAccessLog(
  communityId: string,
  filter: AccessLogFilter,
): CountedPagedQueryResult<AccessLogEntry> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: ['access-log', communityId, filter],
    fetchPage: (cursor) =>
      api.GET(LOG_PATH, { params: { path: { communityId }, query: { ...filter, cursor } } }),
    ...POLLING_OPTIONS,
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

export function useExportAccessLog(
  communityId: string,
): UseMutationResult<File, Error, AccessLogFilter> {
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

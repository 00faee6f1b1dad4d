import type { EntryPhoto, PhotoRecall, RecallFilter } from '@foyer/contracts/entry-photos';
import {
  type QueryKey,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

const PAGE_SIZE = 24;

function getRecallsQueryKey(communityId: string): QueryKey {
  return ['photo-recalls', communityId];
}

export function useEntryPhotos(
  communityId: string,
  filter: RecallFilter,
): PagedQueryResult<EntryPhoto> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  // Part of the key, because a result cached by an earlier mount would bypass the recall log.
  const [mountedAt] = useState(Date.now);
  return usePagedQuery({
    queryKey: ['entry-photos', communityId, filter, mountedAt],
    fetchPage: async (cursor) => {
      const response = await api.GET('/api/v1/communities/{communityId}/entry-photos', {
        params: { path: { communityId }, query: { ...filter, cursor, limit: PAGE_SIZE } },
      });
      void queryClient.invalidateQueries({ queryKey: getRecallsQueryKey(communityId) });
      return response;
    },
    // A refetch is logged as a recall, so no reconnection, focus or invalidation may cause one.
    staleTime: 'static',
  });
}

/** Logs one recall per visit and mount. */
export function useEntryPhoto(communityId: string, visitId: string): UseQueryResult<EntryPhoto> {
  const api = useApiClient();
  const [mountedAt] = useState(Date.now);
  return useQuery({
    queryKey: ['entry-photos', communityId, visitId, mountedAt],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/entry-photos/{visitId}', {
          params: { path: { communityId, visitId } },
        }),
      ),
    staleTime: 'static',
  });
}

export function usePhotoRecalls(communityId: string): PagedQueryResult<PhotoRecall> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getRecallsQueryKey(communityId),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/photo-recalls', {
        params: { path: { communityId }, query: { cursor } },
      }),
    staleTime: 0,
  });
}

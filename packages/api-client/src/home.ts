import type { HomeSummary } from '@foyer/contracts/home';
import { type QueryKey, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export function getHomeQueryKey(communityId: string): QueryKey {
  return ['home', communityId];
}

export function useHomeSummary(communityId: string): UseQueryResult<HomeSummary> {
  const api = useApiClient();
  return useQuery({
    queryKey: getHomeQueryKey(communityId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/home', { params: { path: { communityId } } }),
      ),
    gcTime: Number.POSITIVE_INFINITY,
    meta: { isPersisted: true },
  });
}

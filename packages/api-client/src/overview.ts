import type { Attention, Overview } from '@foyer/contracts/overview';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { POLLING_OPTIONS } from './polling';

const REFETCH_INTERVAL_MS = 60_000;

export function useOverview(communityId: string): UseQueryResult<Overview> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['overview', communityId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/overview', {
          params: { path: { communityId } },
        }),
      ),
    // Writes on most other pages change these counts.
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useAttention(
  communityId: string,
  refetchInterval: number,
): UseQueryResult<Attention> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['attention', communityId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/overview/attention', {
          params: { path: { communityId } },
        }),
      ),
    ...POLLING_OPTIONS,
    refetchInterval,
  });
}

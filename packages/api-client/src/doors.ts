import type { AccessEvent } from '@foyer/contracts/access-events';
import type { IdempotentRequest } from '@foyer/contracts/common';
import type { Door } from '@foyer/contracts/doors';
import { UNLOCK_REQUEST_TIMEOUT_MS } from '@foyer/contracts/unlock-timing';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

export const DOORS_QUERY_KEY = ['doors'];

export function getDoorsQueryKey(communityId: string): QueryKey {
  return [...DOORS_QUERY_KEY, communityId];
}

/** The doors that the member may open. The API returns all of them in one page. */
export function useDoors(
  communityId: string,
  options: { refetchInterval?: number; staleTime?: number } = {},
): UseQueryResult<Door[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: getDoorsQueryKey(communityId),
    queryFn: async () => {
      const page = await unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/doors', { params: { path: { communityId } } }),
      );
      return page.items;
    },
    gcTime: Number.POSITIVE_INFINITY,
    meta: { isPersisted: true },
    ...options,
  });
}

/** Succeeds only when the controller has confirmed the relay pulse. */
export function useUnlockDoor(
  door: Pick<Door, 'id' | 'communityId'>,
): UseMutationResult<AccessEvent, Error, IdempotentRequest> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/doors/{doorId}/unlock', {
          params: { path: { communityId: door.communityId, doorId: door.id } },
          body,
          timeoutMs: UNLOCK_REQUEST_TIMEOUT_MS,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

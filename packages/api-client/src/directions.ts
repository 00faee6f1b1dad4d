import type { Directions, UpdateDirectionsInput } from '@foyer/contracts/directions';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';
import { POLLING_OPTIONS } from './polling';

function getDirectionsQueryKey(communityId: string): QueryKey {
  return ['directions', communityId];
}

/** The directions to the member's own unit. */
export function useDirections(communityId: string): UseQueryResult<Directions> {
  const api = useApiClient();
  return useQuery({
    queryKey: getDirectionsQueryKey(communityId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/directions', {
          params: { path: { communityId } },
        }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useUpdateDirections(
  communityId: string,
): UseMutationResult<Directions, Error, UpdateDirectionsInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  // The membership's unit holds directionsText.
  return useInvalidatingMutation([MEMBERSHIPS_QUERY_KEY], {
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}/directions', {
          params: { path: { communityId } },
          body,
        }),
      ),
    onSuccess: (directions) =>
      queryClient.setQueryData(getDirectionsQueryKey(communityId), directions),
    meta: { hasInlineError: true },
  });
}

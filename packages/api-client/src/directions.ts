import type { Directions, UpdateDirectionsInput } from '@foyer/contracts/directions';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';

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
  });
}

export function useUpdateDirections(
  communityId: string,
): UseMutationResult<Directions, Error, UpdateDirectionsInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}/directions', {
          params: { path: { communityId } },
          body,
        }),
      ),
    onSuccess: async (directions) => {
      queryClient.setQueryData(getDirectionsQueryKey(communityId), directions);
      // The membership's unit holds directionsText.
      await queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
    },
    meta: { hasInlineError: true },
  });
}

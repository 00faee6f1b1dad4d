import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useApiClient } from './context';
import { ALL_QUERIES_KEY, useInvalidateQueries } from './invalidation';

export function useDeleteUnit(
  communityId: string,
  unitId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/units/{unitId}', {
        params: { path: { communityId, unitId } },
      }),
    // Not awaited, so that the unit's panel closes before its own query fails.
    onSettled: () => void invalidateQueries([ALL_QUERIES_KEY]),
  });
}

import type { Building, RenameBuildingInput } from '@foyer/contracts/buildings';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { ALL_QUERIES_KEY, useInvalidatingMutation } from './invalidation';

export function useBuildings(communityId: string): UseQueryResult<Building[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['buildings', communityId],
    queryFn: async () => {
      const page = await unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/buildings', {
          params: { path: { communityId } },
        }),
      );
      return page.buildings;
    },
    staleTime: 0,
  });
}

/** Outdates every query, because most lists show a unit's or a door's building. */
export function useRenameBuilding(
  communityId: string,
  buildingId: string,
): UseMutationResult<unknown, Error, RenameBuildingInput> {
  const api = useApiClient();
  return useInvalidatingMutation([ALL_QUERIES_KEY], {
    mutationFn: (body) =>
      api.PATCH('/api/v1/communities/{communityId}/buildings/{buildingId}', {
        params: { path: { communityId, buildingId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

import type { CommunityMap, Entrance, SetBuildingRouteInput } from '@foyer/contracts/directions';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { POLLING_OPTIONS } from './polling';

const ENTRANCE_PATH = '/api/v1/communities/{communityId}/doors/{doorId}/entrance';
const ROUTES_PATH = '/api/v1/communities/{communityId}/building-routes';

function getMapQueryKey(communityId: string): QueryKey {
  return ['community-map', communityId];
}

export function useCommunityMap(communityId: string): UseQueryResult<CommunityMap> {
  const api = useApiClient();
  return useQuery({
    queryKey: getMapQueryKey(communityId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/map', { params: { path: { communityId } } }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useSetEntrance(communityId: string): UseMutationResult<unknown, Error, Entrance> {
  const api = useApiClient();
  return useInvalidatingMutation([getMapQueryKey(communityId)], {
    mutationFn: ({ doorId, ...body }) =>
      api.PUT(ENTRANCE_PATH, { params: { path: { communityId, doorId } }, body }),
    meta: { hasInlineError: true },
  });
}

export function useDeleteEntrance(communityId: string): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation([getMapQueryKey(communityId)], {
    mutationFn: (doorId) =>
      api.DELETE(ENTRANCE_PATH, { params: { path: { communityId, doorId } } }),
  });
}

export function useSetBuildingRoute(
  communityId: string,
): UseMutationResult<unknown, Error, SetBuildingRouteInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getMapQueryKey(communityId)], {
    mutationFn: (body) => api.PUT(ROUTES_PATH, { params: { path: { communityId } }, body }),
    meta: { hasInlineError: true },
  });
}

export function useDeleteBuildingRoute(
  communityId: string,
): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation([getMapQueryKey(communityId)], {
    mutationFn: (routeId) =>
      api.DELETE(`${ROUTES_PATH}/{routeId}`, { params: { path: { communityId, routeId } } }),
  });
}

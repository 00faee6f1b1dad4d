import type { CommunityMap, Entrance, SetBuildingRouteInput } from '@foyer/contracts/directions';
import {
  type MutationMeta,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { type ApiClient, unwrapResponse } from './client';
import { useApiClient } from './context';

const ENTRANCE_PATH = '/api/v1/communities/{communityId}/doors/{doorId}/entrance';
const ROUTES_PATH = '/api/v1/communities/{communityId}/building-routes';

type MapMutation<Input> = UseMutationResult<unknown, Error, Input>;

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
    staleTime: 0,
  });
}

function useMapMutation<Input>(
  communityId: string,
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
  meta?: MutationMeta,
): MapMutation<Input> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getMapQueryKey(communityId) }),
    meta,
  });
}

export function useSetEntrance(communityId: string): MapMutation<Entrance> {
  return useMapMutation(
    communityId,
    (api, { doorId, ...body }) =>
      api.PUT(ENTRANCE_PATH, { params: { path: { communityId, doorId } }, body }),
    { hasInlineError: true },
  );
}

export function useDeleteEntrance(communityId: string): MapMutation<string> {
  return useMapMutation(communityId, (api, doorId) =>
    api.DELETE(ENTRANCE_PATH, { params: { path: { communityId, doorId } } }),
  );
}

export function useSetBuildingRoute(communityId: string): MapMutation<SetBuildingRouteInput> {
  return useMapMutation(
    communityId,
    (api, body) => api.PUT(ROUTES_PATH, { params: { path: { communityId } }, body }),
    { hasInlineError: true },
  );
}

export function useDeleteBuildingRoute(communityId: string): MapMutation<string> {
  return useMapMutation(communityId, (api, routeId) =>
    api.DELETE(`${ROUTES_PATH}/{routeId}`, { params: { path: { communityId, routeId } } }),
  );
}

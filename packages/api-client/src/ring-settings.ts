import type {
  RingSettings,
  TestCall,
  UnreachableUnit,
  UpdateRingSettingInput,
} from '@foyer/contracts/ring-settings';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';

const COMMUNITY_PATH = '/api/v1/communities/{communityId}';

function getSettingsQueryKey(communityId: string): QueryKey {
  return ['ring-settings', communityId];
}

export function useRingSettings(communityId: string): UseQueryResult<RingSettings> {
  const api = useApiClient();
  const params = { path: { communityId } };
  return useQuery({
    queryKey: getSettingsQueryKey(communityId),
    queryFn: () => unwrapResponse(api.GET(`${COMMUNITY_PATH}/ring-settings`, { params })),
  });
}

export function useUpdateRingSetting(
  communityId: string,
): UseMutationResult<RingSettings, Error, UpdateRingSettingInput> {
  const api = useApiClient();
  const params = { path: { communityId } };
  return useInvalidatingMutation([getSettingsQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(api.PATCH(`${COMMUNITY_PATH}/ring-settings`, { params, body })),
    // Mutations of one scope run in order, so the last change of a switch is the one that is saved.
    scope: { id: 'ring-settings' },
  });
}

export function usePlaceTestCall(communityId: string): UseMutationResult<TestCall, Error, void> {
  const api = useApiClient();
  const params = { path: { communityId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST(`${COMMUNITY_PATH}/test-calls`, { params })),
  });
}

/** The API returns all of them in one page. */
export function useUnreachableUnits(communityId: string): UseQueryResult<UnreachableUnit[]> {
  const api = useApiClient();
  const params = { path: { communityId } };
  return useQuery({
    queryKey: ['unreachable-units', communityId],
    queryFn: async () =>
      (await unwrapResponse(api.GET(`${COMMUNITY_PATH}/unreachable-units`, { params }))).items,
    staleTime: 0,
  });
}

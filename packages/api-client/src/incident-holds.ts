import type {
  CreateIncidentHoldInput,
  IncidentHold,
  UpdateIncidentHoldInput,
} from '@foyer/contracts/incident-holds';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { defaultPathSerializer } from 'openapi-fetch';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { POLLING_OPTIONS } from './polling';

const HOLDS_PATH = '/api/v1/communities/{communityId}/incident-holds';

function getHoldsQueryKey(communityId: string): QueryKey {
  return ['incident-holds', communityId];
}

export function useIncidentHolds(communityId: string): UseQueryResult<IncidentHold[]> {
  const api = useApiClient();
  const params = { path: { communityId } };
  return useQuery({
    queryKey: getHoldsQueryKey(communityId),
    queryFn: async () => (await unwrapResponse(api.GET(HOLDS_PATH, { params }))).items,
    ...POLLING_OPTIONS,
  });
}

export function useCreateIncidentHold(
  communityId: string,
): UseMutationResult<IncidentHold, Error, CreateIncidentHoldInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHoldsQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(api.POST(HOLDS_PATH, { params: { path: { communityId } }, body })),
    meta: { hasInlineError: true },
  });
}

export function useUpdateIncidentHold(
  communityId: string,
  holdId: string,
): UseMutationResult<IncidentHold, Error, UpdateIncidentHoldInput> {
  const api = useApiClient();
  const params = { path: { communityId, holdId } };
  return useInvalidatingMutation([getHoldsQueryKey(communityId)], {
    mutationFn: (body) => unwrapResponse(api.PATCH(`${HOLDS_PATH}/{holdId}`, { params, body })),
    meta: { hasInlineError: true },
  });
}

export function useEndIncidentHold(
  communityId: string,
  holdId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  const params = { path: { communityId, holdId } };
  return useInvalidatingMutation([getHoldsQueryKey(communityId)], {
    mutationFn: () => api.DELETE(`${HOLDS_PATH}/{holdId}`, { params }),
  });
}

export function getHoldArchivePath(communityId: string, holdId: string): string {
  return defaultPathSerializer(`${HOLDS_PATH}/{holdId}/export`, { communityId, holdId });
}

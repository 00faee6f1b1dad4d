import type {
  CreateHouseholdRequestInput,
  HouseholdDecision,
  HouseholdRequest,
  OwnHousehold,
} from '@foyer/contracts/household-requests';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getHouseholdsQueryKey } from './households-cache';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

export function useOwnHousehold(communityId: string): UseQueryResult<OwnHousehold> {
  const api = useApiClient();
  return useQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'own'),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/household', {
          params: { path: { communityId } },
        }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function usePendingHouseholdRequests(
  communityId: string,
): PagedQueryResult<HouseholdRequest> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'requests'),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/household-requests', {
        params: { path: { communityId }, query: { cursor } },
      }),
    staleTime: 0,
  });
}

export function useHouseholdRequest(
  communityId: string,
  householdRequestId: string,
): UseQueryResult<HouseholdRequest> {
  const api = useApiClient();
  return useQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'request', householdRequestId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/household-requests/{householdRequestId}', {
          params: { path: { communityId, householdRequestId } },
        }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useCreateHouseholdRequest(
  communityId: string,
): UseMutationResult<unknown, Error, CreateHouseholdRequestInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/household-requests', {
        params: { path: { communityId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

export function useWithdrawHouseholdRequest(
  communityId: string,
  householdRequestId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/household-requests/{householdRequestId}', {
        params: { path: { communityId, householdRequestId } },
      }),
  });
}

export function useDecideHouseholdRequest(
  communityId: string,
  householdRequestId: string,
  onDecided?: (request: HouseholdRequest) => void,
): UseMutationResult<HouseholdRequest, Error, HouseholdDecision> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST(
          '/api/v1/communities/{communityId}/household-requests/{householdRequestId}/decision',
          {
            params: { path: { communityId, householdRequestId } },
            body,
          },
        ),
      ),
    onSuccess: onDecided,
  });
}

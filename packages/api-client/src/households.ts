import type {
  AccountlessMembershipInput,
  ExpectedResidentInput,
  Household,
  HouseholdFilter,
  HouseholdSummary,
  MoveOutInput,
  UpdateExpectedResidentInput,
} from '@foyer/contracts/households';
import type { Unit, UnitFormInput, UpdateUnitInput } from '@foyer/contracts/units';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getHouseholdsQueryKey } from './households-cache';
import { useInvalidatingMutation } from './invalidation';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

export function useHouseholds(
  communityId: string,
  query: { search: string; filter: HouseholdFilter },
): CountedPagedQueryResult<HouseholdSummary> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'list', query),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/households', {
        params: { path: { communityId }, query: { ...query, cursor } },
      }),
    ...POLLING_OPTIONS,
  });
}

export function useHousehold(communityId: string, unitId: string): UseQueryResult<Household> {
  const api = useApiClient();
  return useQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'unit', unitId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/households/{unitId}', {
          params: { path: { communityId, unitId } },
        }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useCreateUnit(communityId: string): UseMutationResult<Unit, Error, UnitFormInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/units', {
          params: { path: { communityId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useUpdateUnit(
  communityId: string,
): UseMutationResult<Unit, Error, UpdateUnitInput & { unitId: string }> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: ({ unitId, ...body }) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}/units/{unitId}', {
          params: { path: { communityId, unitId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useAddExpectedResident(
  communityId: string,
  unitId: string,
): UseMutationResult<unknown, Error, ExpectedResidentInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/units/{unitId}/expected-residents', {
        params: { path: { communityId, unitId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

export function useUpdateExpectedResident(
  communityId: string,
): UseMutationResult<unknown, Error, UpdateExpectedResidentInput & { residentId: string }> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: ({ residentId, ...body }) =>
      api.PATCH('/api/v1/communities/{communityId}/expected-residents/{residentId}', {
        params: { path: { communityId, residentId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

export function useRemoveExpectedResident(
  communityId: string,
  residentId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/expected-residents/{residentId}', {
        params: { path: { communityId, residentId } },
      }),
  });
}

export function useCreateAccountlessMembership(
  communityId: string,
  residentId: string,
): UseMutationResult<unknown, Error, AccountlessMembershipInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/expected-residents/{residentId}/membership', {
        params: { path: { communityId, residentId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

/** Also outdates the caller's memberships, since they may be among those who move out. */
export function useMoveOutHousehold(
  communityId: string,
  unitId: string,
): UseMutationResult<unknown, Error, MoveOutInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId), MEMBERSHIPS_QUERY_KEY], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/households/{unitId}/move-out', {
        params: { path: { communityId, unitId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

export function useCancelMoveOuts(
  communityId: string,
  unitId: string,
  personId: string | undefined,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/households/{unitId}/move-out', {
        params: { path: { communityId, unitId }, query: { personId } },
      }),
  });
}

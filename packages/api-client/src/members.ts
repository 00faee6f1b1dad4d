import type { Manager } from '@foyer/contracts/households';
import type { Role } from '@foyer/contracts/users';
import { type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useApiClient } from './context';
import { getHouseholdsQueryKey, useHouseholdsMutation } from './households-cache';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

export function useManagers(communityId: string): PagedQueryResult<Manager> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'managers'),
    fetchPage: () =>
      api.GET('/api/v1/communities/{communityId}/managers', { params: { path: { communityId } } }),
    staleTime: 0,
  });
}

/** Also refetches the caller's memberships, since the changed one may be their own. */
function useMemberMutation(
  communityId: string,
  mutationFn: () => Promise<unknown>,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useHouseholdsMutation(communityId, {
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_QUERY_KEY }),
  });
}

export function useChangeRole(
  communityId: string,
  membershipId: string,
  role: Role,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useMemberMutation(communityId, () =>
    api.PATCH('/api/v1/communities/{communityId}/memberships/{membershipId}', {
      params: { path: { communityId, membershipId } },
      body: { role },
    }),
  );
}

export function useEndMembership(
  communityId: string,
  membershipId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useMemberMutation(communityId, () =>
    api.DELETE('/api/v1/communities/{communityId}/memberships/{membershipId}', {
      params: { path: { communityId, membershipId } },
    }),
  );
}

import type { Manager } from '@foyer/contracts/households';
import type { UpdateMemberInput } from '@foyer/contracts/memberships';
import type { Role } from '@foyer/contracts/users';
import { type QueryKey, type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useApiClient } from './context';
import { getHouseholdsQueryKey } from './households-cache';
import { useInvalidatingMutation } from './invalidation';
import { MEMBERSHIPS_QUERY_KEY } from './memberships';
import { type PagedQueryResult, usePagedQuery } from './paged-query';
import { POLLING_OPTIONS } from './polling';

export function useManagers(communityId: string): PagedQueryResult<Manager> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'managers'),
    fetchPage: () =>
      api.GET('/api/v1/communities/{communityId}/managers', { params: { path: { communityId } } }),
    ...POLLING_OPTIONS,
  });
}

/** Includes the caller's memberships, since the changed one may be their own. */
function getMemberQueryKeys(communityId: string): QueryKey[] {
  return [getHouseholdsQueryKey(communityId), MEMBERSHIPS_QUERY_KEY];
}

export function useChangeRole(
  communityId: string,
  membershipId: string,
  role: Role,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getMemberQueryKeys(communityId), {
    mutationFn: () =>
      api.PATCH('/api/v1/communities/{communityId}/memberships/{membershipId}', {
        params: { path: { communityId, membershipId } },
        body: { role },
      }),
  });
}

/** For a form, which shows the failure itself. */
export function useUpdateMember(
  communityId: string,
  membershipId: string,
): UseMutationResult<unknown, Error, UpdateMemberInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getMemberQueryKeys(communityId), {
    mutationFn: (body) =>
      api.PATCH('/api/v1/communities/{communityId}/memberships/{membershipId}', {
        params: { path: { communityId, membershipId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

export function useEndMembership(
  communityId: string,
  membershipId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation(getMemberQueryKeys(communityId), {
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/memberships/{membershipId}', {
        params: { path: { communityId, membershipId } },
      }),
  });
}

export function useRevokeMemberSessions(
  communityId: string,
  membershipId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/memberships/{membershipId}/sessions', {
        params: { path: { communityId, membershipId } },
      }),
  });
}

import type {
  AccessGroup,
  AccessHolder,
  AccessHolderQuery,
  AddGroupMembersInput,
  CreateAccessGroupInput,
  DoorEntitlement,
  UpdateAccessGroupInput,
} from '@foyer/contracts/access-groups';
import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import {
  type CountedPagedQueryResult,
  type PagedQueryResult,
  useCountedPagedQuery,
  usePagedQuery,
} from './paged-query';
import { POLLING_OPTIONS } from './polling';

const COMMUNITY_PATH = '/api/v1/communities/{communityId}';
const GROUPS_PATH = `${COMMUNITY_PATH}/access-groups`;
const GROUP_PATH = `${GROUPS_PATH}/{groupId}`;

function getGroupsQueryKey(communityId: string): QueryKey {
  return ['access-groups', communityId];
}

function getPathParameters(group: AccessGroup): { communityId: string; groupId: string } {
  return { communityId: group.communityId, groupId: group.id };
}

export function useAccessGroups(communityId: string): PagedQueryResult<AccessGroup> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getGroupsQueryKey(communityId),
    fetchPage: () => api.GET(GROUPS_PATH, { params: { path: { communityId } } }),
    ...POLLING_OPTIONS,
  });
}

export function useAccessHolders(
  communityId: string,
  filter: Partial<AccessHolderQuery>,
): CountedPagedQueryResult<AccessHolder> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: [...getGroupsQueryKey(communityId), 'holders', filter],
    fetchPage: (cursor) =>
      api.GET(`${COMMUNITY_PATH}/access-holders`, {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    staleTime: 0,
  });
}

export function useDoorEntitlements(
  communityId: string,
  membershipId: string,
): PagedQueryResult<DoorEntitlement> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...getGroupsQueryKey(communityId), 'entitlements', membershipId],
    fetchPage: () =>
      api.GET(`${COMMUNITY_PATH}/memberships/{membershipId}/doors`, {
        params: { path: { communityId, membershipId } },
      }),
    staleTime: 0,
  });
}

export function useCreateAccessGroup(
  communityId: string,
): UseMutationResult<AccessGroup, Error, CreateAccessGroupInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getGroupsQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(api.POST(GROUPS_PATH, { params: { path: { communityId } }, body })),
    meta: { hasInlineError: true },
  });
}

export function useUpdateAccessGroup(
  group: AccessGroup,
): UseMutationResult<unknown, Error, UpdateAccessGroupInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getGroupsQueryKey(group.communityId)], {
    mutationFn: (body) =>
      api.PATCH(GROUP_PATH, { params: { path: getPathParameters(group) }, body }),
    meta: { hasInlineError: true },
  });
}

export function useDeleteAccessGroup(group: AccessGroup): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getGroupsQueryKey(group.communityId)], {
    mutationFn: () => api.DELETE(GROUP_PATH, { params: { path: getPathParameters(group) } }),
  });
}

export function useAddGroupMembers(
  group: AccessGroup,
): UseMutationResult<unknown, Error, AddGroupMembersInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getGroupsQueryKey(group.communityId)], {
    mutationFn: (body) =>
      api.POST(`${GROUP_PATH}/members`, { params: { path: getPathParameters(group) }, body }),
    meta: { hasInlineError: true },
  });
}

export function useRemoveGroupMember(
  group: AccessGroup,
): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation([getGroupsQueryKey(group.communityId)], {
    mutationFn: (membershipId) =>
      api.DELETE(`${GROUP_PATH}/members/{membershipId}`, {
        params: { path: { ...getPathParameters(group), membershipId } },
      }),
  });
}

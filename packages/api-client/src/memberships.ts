import type { AcceptInviteInput } from '@foyer/contracts/invites';
import type { Membership, UpdateMembershipInput } from '@foyer/contracts/memberships';
import {
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';

export const MEMBERSHIPS_QUERY_KEY = ['memberships'];

async function cacheMembership(queryClient: QueryClient, membership: Membership): Promise<void> {
  // A list that was requested before the write would overwrite its result.
  await queryClient.cancelQueries({ queryKey: MEMBERSHIPS_QUERY_KEY });
  queryClient.setQueryData<Membership[]>(MEMBERSHIPS_QUERY_KEY, (memberships) => {
    if (!memberships) return undefined;
    if (!memberships.some(({ id }) => id === membership.id)) return [...memberships, membership];
    return memberships.map((cachedMembership) =>
      cachedMembership.id === membership.id ? membership : cachedMembership,
    );
  });
}

export function useMemberships(options: { enabled?: boolean } = {}): UseQueryResult<Membership[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: MEMBERSHIPS_QUERY_KEY,
    queryFn: async () => (await unwrapResponse(api.GET('/api/v1/memberships'))).items,
    gcTime: Number.POSITIVE_INFINITY,
    meta: { isPersisted: true },
    ...options,
  });
}

function hasAccessChanged(current: Membership, previousMemberships: Membership[]): boolean {
  const previous = previousMemberships.find(({ id }) => id === current.id) ?? current;
  return (
    current.role !== previous.role ||
    current.unitId !== previous.unitId ||
    current.needsAuthenticator !== previous.needsAuthenticator
  );
}

/** A member's role and unit decide what most queries return, so a change outdates them all. */
export function useRefetchOnAccessChange(): void {
  const queryClient = useQueryClient();
  const { data: memberships } = useMemberships({ enabled: false });
  const previousMembershipsRef = useRef(memberships);

  useEffect(() => {
    const previousMemberships = previousMembershipsRef.current ?? [];
    previousMembershipsRef.current = memberships;
    if (memberships?.some((membership) => hasAccessChanged(membership, previousMemberships))) {
      void queryClient.invalidateQueries();
    }
  }, [memberships, queryClient]);
}

export function useAcceptInvite(): UseMutationResult<Membership, Error, AcceptInviteInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => unwrapResponse(api.POST('/api/v1/memberships', { body })),
    onSuccess: (membership) => cacheMembership(queryClient, membership),
    meta: { hasInlineError: true },
  });
}

export function useUpdateMembership(
  communityId: string,
): UseMutationResult<Membership, Error, UpdateMembershipInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}/membership', {
          params: { path: { communityId } },
          body,
        }),
      ),
    onSuccess: (membership) => cacheMembership(queryClient, membership),
    // Mutations of one scope run in order, so the last change of a switch is the one that is saved.
    scope: { id: `membership:${communityId}` },
  });
}

export function useAcceptPrivacyPolicy(
  communityId: string,
): UseMutationResult<Membership, Error, void> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.PUT('/api/v1/communities/{communityId}/membership/privacy-acceptance', {
          params: { path: { communityId } },
        }),
      ),
    onSuccess: (membership) => cacheMembership(queryClient, membership),
  });
}

export function useLeaveCommunity(communityId: string): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([MEMBERSHIPS_QUERY_KEY], {
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/membership', {
        params: { path: { communityId } },
      }),
  });
}

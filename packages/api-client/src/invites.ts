import type {
  CreateLettersInput,
  EmailBatch,
  Invite,
  InviteCounts,
  InviteLetter,
  InviteManagerInput,
  InviteQuery,
} from '@foyer/contracts/invites';
import { type EmailRecipient, MAX_EMAIL_BATCH_SIZE } from '@foyer/contracts/invites';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { getHouseholdsQueryKey } from './households-cache';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

/** A job sends the emails, so `emailState` changes after the write that queued them. */
const EMAIL_STATE_POLL_INTERVAL_MS = 5000;

export function useInvites(
  communityId: string,
  filter: Pick<InviteQuery, 'unitId' | 'role'>,
): PagedQueryResult<Invite> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getHouseholdsQueryKey(communityId, 'invites', filter),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/invites', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    staleTime: 0,
    refetchInterval: EMAIL_STATE_POLL_INTERVAL_MS,
  });
}

/** Not cached between mounts, because the manager confirms a bulk invite by these numbers. */
export function useInviteCounts(communityId: string): UseQueryResult<InviteCounts> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['invite-counts', communityId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/invite-counts', {
          params: { path: { communityId } },
        }),
      ),
    gcTime: 0,
  });
}

export function useInviteManager(
  communityId: string,
): UseMutationResult<unknown, Error, InviteManagerInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: (body) =>
      api.POST('/api/v1/communities/{communityId}/manager-invites', {
        params: { path: { communityId } },
        body,
      }),
    meta: { hasInlineError: true },
  });
}

export function useInviteResident(
  communityId: string,
  residentId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: () =>
      api.POST('/api/v1/communities/{communityId}/expected-residents/{residentId}/invite', {
        params: { path: { communityId, residentId } },
      }),
  });
}

/** Fetched once per mount, so that a bulk invite goes only to names that the manager has seen. */
export function useEmailRecipients(communityId: string): UseQueryResult<EmailRecipient[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ['invite-recipients', communityId],
    queryFn: async () => {
      const response = api.GET('/api/v1/communities/{communityId}/invite-recipients', {
        params: { path: { communityId } },
      });
      return (await unwrapResponse(response)).items;
    },
    gcTime: 0,
    staleTime: Number.POSITIVE_INFINITY,
  });
}

/** Takes the ids of the expected residents. Repeating it after a failure invites nobody twice. */
export function useInviteResidents(
  communityId: string,
): UseMutationResult<EmailBatch, Error, string[]> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: async (residentIds) => {
      let emailCount = 0;
      for (let start = 0; start < residentIds.length; start += MAX_EMAIL_BATCH_SIZE) {
        const response = api.POST('/api/v1/communities/{communityId}/invite-emails', {
          params: { path: { communityId } },
          body: { residentIds: residentIds.slice(start, start + MAX_EMAIL_BATCH_SIZE) },
        });
        emailCount += (await unwrapResponse(response)).emailCount;
      }
      return { emailCount };
    },
  });
}

export function useCreateLetters(
  communityId: string,
): UseMutationResult<InviteLetter[], Error, CreateLettersInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: async (body) => {
      const response = api.POST('/api/v1/communities/{communityId}/invite-letters', {
        params: { path: { communityId } },
        body,
      });
      return (await unwrapResponse(response)).items;
    },
  });
}

export function useRevokeInvite(
  communityId: string,
  inviteId: string,
): UseMutationResult<unknown, Error, void> {
  const api = useApiClient();
  return useInvalidatingMutation([getHouseholdsQueryKey(communityId)], {
    mutationFn: () =>
      api.DELETE('/api/v1/communities/{communityId}/invites/{inviteId}', {
        params: { path: { communityId, inviteId } },
      }),
  });
}

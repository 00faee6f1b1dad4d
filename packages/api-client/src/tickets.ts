import type {
  CreateTicketCommentInput,
  CreateTicketInput,
  Ticket,
  TicketAssignee,
  TicketComment,
  TicketCounts,
  TicketCountsQuery,
  TicketDetail,
  TicketFilter,
  TicketTransitionInput,
  UpdateTicketInput,
} from '@foyer/contracts/tickets';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { hasFieldValues } from './has-field-values';
import { useInvalidatingMutation } from './invalidation';
import {
  type CountedPagedQueryResult,
  type PagedQueryResult,
  useCountedPagedQuery,
  usePagedQuery,
} from './paged-query';
import { removeSignature } from './signed-path';

/** Shorter than the lifetime of the photos' signed URLs. */
const DETAIL_REFETCH_INTERVAL_MS = 10 * 60_000;

/** The prefix of a community's lists and counts. */
function getListsQueryKey(communityId: string): QueryKey {
  return ['tickets', communityId];
}

export function getTicketDetailQueryKey(communityId: string, ticketId: string): QueryKey {
  return ['ticket', communityId, ticketId];
}

/** Every query that depends on the ticket. */
export function getTicketQueryKeys(communityId: string, ticketId: string): QueryKey[] {
  return [getListsQueryKey(communityId), getTicketDetailQueryKey(communityId, ticketId)];
}

export function useTickets(
  communityId: string,
  filter: TicketFilter,
): CountedPagedQueryResult<Ticket> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: [...getListsQueryKey(communityId), 'list', filter],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/tickets', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
  });
}

/** Needs tickets.work. */
export function useTicketCounts(
  communityId: string,
  filter: TicketCountsQuery,
): UseQueryResult<TicketCounts> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getListsQueryKey(communityId), 'counts', filter],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/ticket-counts', {
          params: { path: { communityId }, query: filter },
        }),
      ),
  });
}

export function useTicket(communityId: string, ticketId: string): UseQueryResult<TicketDetail> {
  const api = useApiClient();
  return useQuery({
    queryKey: getTicketDetailQueryKey(communityId, ticketId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/tickets/{ticketId}', {
          params: { path: { communityId, ticketId } },
        }),
      ),
    refetchInterval: DETAIL_REFETCH_INTERVAL_MS,
  });
}

export function useCreateTicket(
  communityId: string,
): UseMutationResult<Ticket, Error, CreateTicketInput> {
  const api = useApiClient();
  return useInvalidatingMutation([getListsQueryKey(communityId)], {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets', {
          params: { path: { communityId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useTicketAssignees(communityId: string): PagedQueryResult<TicketAssignee> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['ticket-assignees', communityId],
    fetchPage: () =>
      api.GET('/api/v1/communities/{communityId}/ticket-assignees', {
        params: { path: { communityId } },
      }),
    staleTime: 0,
  });
}

/** Applies the changes to each of `ticketIds` in turn, and stops at the first failure. */
export function useUpdateTickets(
  communityId: string,
  ticketIds: string[],
): UseMutationResult<void, Error, UpdateTicketInput> {
  const api = useApiClient();
  const detailQueryKeys = ticketIds.map((ticketId) =>
    getTicketDetailQueryKey(communityId, ticketId),
  );
  return useInvalidatingMutation([getListsQueryKey(communityId), ...detailQueryKeys], {
    mutationFn: async (body) => {
      for (const ticketId of ticketIds) {
        await api.PATCH('/api/v1/communities/{communityId}/tickets/{ticketId}', {
          params: { path: { communityId, ticketId } },
          body,
        });
      }
    },
    // Mutations of one scope run in order, so the last choice is the one that is saved.
    scope: { id: 'ticket-updates' },
  });
}

export function useTransitionTicket(
  communityId: string,
  ticketId: string,
): UseMutationResult<Ticket, Error, TicketTransitionInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getTicketQueryKeys(communityId, ticketId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets/{ticketId}/transitions', {
          params: { path: { communityId, ticketId } },
          body,
        }),
      ),
  });
}

/** For the form in which staff give their reason. */
export function useCancelTicket(
  communityId: string,
  ticketId: string,
): UseMutationResult<unknown, Error, { reason: string }> {
  const api = useApiClient();
  return useInvalidatingMutation(getTicketQueryKeys(communityId, ticketId), {
    mutationFn: ({ reason }) =>
      api.POST('/api/v1/communities/{communityId}/tickets/{ticketId}/transitions', {
        params: { path: { communityId, ticketId } },
        body: { state: 'cancelled', reason },
      }),
    meta: { hasInlineError: true },
  });
}

export function useCreateTicketComment(
  communityId: string,
  ticketId: string,
): UseMutationResult<TicketComment, Error, CreateTicketCommentInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getTicketQueryKeys(communityId, ticketId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets/{ticketId}/comments', {
          params: { path: { communityId, ticketId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

function hasSamePhotos(savedUrls: string[], sentUrls: string[]): boolean {
  return savedUrls.map(removeSignature).join() === sentUrls.map(removeSignature).join();
}

export function matchesTicketInput(
  ticket: Ticket,
  { photoUrls, ...fields }: CreateTicketInput,
): boolean {
  return hasFieldValues(ticket, fields) && hasSamePhotos(ticket.photoUrls, photoUrls);
}

export function matchesCommentInput(
  comment: TicketComment,
  { photoUrls = [], ...fields }: CreateTicketCommentInput,
): boolean {
  const savedUrls = comment.photos.map((photo) => photo.url);
  return hasFieldValues(comment, fields) && hasSamePhotos(savedUrls, photoUrls);
}

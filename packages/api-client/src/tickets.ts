import type {
  CreateTicketCommentInput,
  CreateTicketInput,
  Ticket,
  TicketCategory,
  TicketComment,
  TicketCounts,
  TicketDetail,
  TicketFilter,
  TicketTransitionInput,
} from '@foyer/contracts/tickets';
import {
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

/** Shorter than the lifetime of the photos' signed URLs. */
const DETAIL_REFETCH_INTERVAL_MS = 10 * 60_000;

/** The prefix of a community's lists and counts. */
function getListsQueryKey(communityId: string): QueryKey {
  return ['tickets', communityId];
}

function getDetailQueryKey(communityId: string, ticketId: string): QueryKey {
  return ['ticket', communityId, ticketId];
}

/** Every query that depends on the ticket. */
export function getTicketQueryKeys(communityId: string, ticketId: string): QueryKey[] {
  return [getListsQueryKey(communityId), getDetailQueryKey(communityId, ticketId)];
}

export function useTickets(communityId: string, filter: TicketFilter): PagedQueryResult<Ticket> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: [...getListsQueryKey(communityId), 'list', filter],
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/tickets', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
  });
}

/** For managers only. */
export function useTicketCounts(
  communityId: string,
  category?: TicketCategory,
): UseQueryResult<TicketCounts> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getListsQueryKey(communityId), 'counts', category],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/ticket-counts', {
          params: { path: { communityId }, query: { category } },
        }),
      ),
  });
}

export function useTicket(communityId: string, ticketId: string): UseQueryResult<TicketDetail> {
  const api = useApiClient();
  return useQuery({
    queryKey: getDetailQueryKey(communityId, ticketId),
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

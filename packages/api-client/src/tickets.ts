import type {
  CreateTicketCommentInput,
  CreateTicketInput,
  Ticket,
  TicketCategory,
  TicketComment,
  TicketCounts,
  TicketDetail,
  TicketListQuery,
  TicketTransitionInput,
} from '@foyer/contracts/tickets';
import {
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { type PagedQueryResult, usePagedQuery } from './paged-query';

/** Shorter than the lifetime of the photos' signed URLs. */
const DETAIL_REFETCH_INTERVAL_MS = 10 * 60_000;

/** Refetches the community's lists and counts, and the detail of one ticket. */
export async function invalidateTicket(
  queryClient: QueryClient,
  { communityId, ticketId }: { communityId: string; ticketId: string },
): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: ['tickets', communityId] }),
    queryClient.invalidateQueries({ queryKey: ['ticket', communityId, ticketId] }),
  ]);
}

export function useTickets(
  communityId: string,
  filter: Pick<TicketListQuery, 'scope' | 'state' | 'category'>,
): PagedQueryResult<Ticket> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ['tickets', communityId, 'list', filter],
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
    queryKey: ['tickets', communityId, 'counts', category],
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
    queryKey: ['ticket', communityId, ticketId],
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
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets', {
          params: { path: { communityId } },
          body,
        }),
      ),
    onSuccess: ({ id }) => invalidateTicket(queryClient, { communityId, ticketId: id }),
    meta: { hasInlineError: true },
  });
}

export function useTransitionTicket(
  communityId: string,
  ticketId: string,
): UseMutationResult<Ticket, Error, TicketTransitionInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets/{ticketId}/transitions', {
          params: { path: { communityId, ticketId } },
          body,
        }),
      ),
    // A refusal usually means that the cached state is out of date.
    onSettled: () => invalidateTicket(queryClient, { communityId, ticketId }),
  });
}

export function useCreateTicketComment(
  communityId: string,
  ticketId: string,
): UseMutationResult<TicketComment, Error, CreateTicketCommentInput> {
  const api = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets/{ticketId}/comments', {
          params: { path: { communityId, ticketId } },
          body,
        }),
      ),
    onSuccess: () => invalidateTicket(queryClient, { communityId, ticketId }),
    meta: { hasInlineError: true },
  });
}

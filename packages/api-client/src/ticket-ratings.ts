import type {
  RateTicketInput,
  TicketRating,
  TicketRatingStatus,
} from '@foyer/contracts/ticket-ratings';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { getPerksAndBalanceQueryKeys } from './perks-cache';
import { POLLING_OPTIONS } from './polling';
import { getTicketDetailQueryKey } from './tickets';

export function useTicketRatingStatus(
  communityId: string,
  ticketId: string,
): UseQueryResult<TicketRatingStatus> {
  const api = useApiClient();
  return useQuery({
    queryKey: [...getTicketDetailQueryKey(communityId, ticketId), 'rating'],
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/tickets/{ticketId}/rating', {
          params: { path: { communityId, ticketId } },
        }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useRateTicket(
  communityId: string,
  ticketId: string,
): UseMutationResult<TicketRating, Error, RateTicketInput> {
  const api = useApiClient();
  const staleQueryKeys = [
    ...getPerksAndBalanceQueryKeys(communityId),
    getTicketDetailQueryKey(communityId, ticketId),
  ];
  return useInvalidatingMutation(staleQueryKeys, {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/tickets/{ticketId}/rating', {
          params: { path: { communityId, ticketId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

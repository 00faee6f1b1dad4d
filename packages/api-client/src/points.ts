import type {
  AdjustPointsInput,
  BalanceQuery,
  PointsEntry,
  ResidentBalance,
} from '@foyer/contracts/points';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import {
  type CountedPagedQueryResult,
  type PagedQueryResult,
  useCountedPagedQuery,
  usePagedQuery,
} from './paged-query';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from './perks-cache';
import { POLLING_OPTIONS } from './polling';

export function usePointsEntries(communityId: string): PagedQueryResult<PointsEntry> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getPerksQueryKey(communityId, 'entries'),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/points/entries', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

export function useResidentBalances(
  communityId: string,
  filter: Partial<Pick<BalanceQuery, 'search' | 'sort'>>,
): CountedPagedQueryResult<ResidentBalance> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: getPerksQueryKey(communityId, 'balances', filter),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/points/balances', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    ...POLLING_OPTIONS,
  });
}

export function useResidentBalance(
  communityId: string,
  membershipId: string,
): UseQueryResult<ResidentBalance> {
  const api = useApiClient();
  return useQuery({
    queryKey: getPerksQueryKey(communityId, 'balance', membershipId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/points/balances/{membershipId}', {
          params: { path: { communityId, membershipId } },
        }),
      ),
    ...POLLING_OPTIONS,
  });
}

export function useAdjustPoints(
  communityId: string,
): UseMutationResult<PointsEntry, Error, AdjustPointsInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/points/adjustments', {
          params: { path: { communityId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function matchesAdjustmentInput(
  entry: PointsEntry,
  { delta, note }: Pick<AdjustPointsInput, 'delta' | 'note'>,
): boolean {
  return entry.delta === delta && entry.description === note;
}

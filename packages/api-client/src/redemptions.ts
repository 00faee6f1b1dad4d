import { MAX_PAGE_SIZE } from '@foyer/contracts/common';
import type {
  CommunityRedemption,
  RedeemRewardInput,
  Redemption,
  RedemptionQuery,
} from '@foyer/contracts/rewards';
import type { UseMutationResult } from '@tanstack/react-query';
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

const OWN_REDEMPTIONS_PATH = '/api/v1/communities/{communityId}/membership/redemptions';

export function useOwnRedemptions(communityId: string): PagedQueryResult<Redemption> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getPerksQueryKey(communityId, 'own-redemptions'),
    fetchPage: (cursor) =>
      api.GET(OWN_REDEMPTIONS_PATH, {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

/** Whether `requestId` made one of the caller's latest redemptions. It spends nothing. */
export function useCheckRedemptionRequest(
  communityId: string,
): UseMutationResult<boolean, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: async (requestId) => {
      const { items } = await unwrapResponse(
        api.GET(OWN_REDEMPTIONS_PATH, {
          params: { path: { communityId }, query: { limit: MAX_PAGE_SIZE } },
        }),
      );
      return items.some((redemption) => redemption.requestId === requestId);
    },
  });
}

export function useCommunityRedemptions(
  communityId: string,
  filter: Partial<Pick<RedemptionQuery, 'state' | 'search' | 'sort'>>,
): CountedPagedQueryResult<CommunityRedemption> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: getPerksQueryKey(communityId, 'redemptions', filter),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/redemptions', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    ...POLLING_OPTIONS,
  });
}

export function useRedeemReward(
  communityId: string,
): UseMutationResult<Redemption, Error, RedeemRewardInput & { rewardId: string }> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: ({ rewardId, ...body }) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/rewards/{rewardId}/redeem', {
          params: { path: { communityId, rewardId } },
          body,
        }),
      ),
  });
}

export function useMarkHandedOver(
  communityId: string,
): UseMutationResult<Redemption, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (redemptionId) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/redemptions/{redemptionId}/hand-over', {
          params: { path: { communityId, redemptionId } },
        }),
      ),
  });
}

export function useVoidRedemption(
  communityId: string,
): UseMutationResult<Redemption, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (redemptionId) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/redemptions/{redemptionId}/void', {
          params: { path: { communityId, redemptionId } },
        }),
      ),
  });
}

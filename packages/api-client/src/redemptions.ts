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
import { type PagedQueryResult, usePagedQuery } from './paged-query';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from './perks-cache';

export function useOwnRedemptions(communityId: string): PagedQueryResult<Redemption> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getPerksQueryKey(communityId, 'own-redemptions'),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/membership/redemptions', {
        params: { path: { communityId }, query: { cursor } },
      }),
  });
}

export function useCommunityRedemptions(
  communityId: string,
  filter: Pick<RedemptionQuery, 'state' | 'claimCode'>,
): PagedQueryResult<CommunityRedemption> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getPerksQueryKey(communityId, 'redemptions', filter),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/redemptions', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    staleTime: 0,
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

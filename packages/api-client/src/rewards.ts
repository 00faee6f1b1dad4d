import type { CreateRewardInput, Reward, UpdateRewardInput } from '@foyer/contracts/rewards';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { useInvalidatingMutation } from './invalidation';
import { type PagedQueryResult, usePagedQuery } from './paged-query';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from './perks-cache';

export function useRewards(communityId: string): PagedQueryResult<Reward> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: getPerksQueryKey(communityId, 'rewards'),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/rewards', {
        params: { path: { communityId }, query: { cursor } },
      }),
    // Other members' redemptions change the stock without a socket event.
    staleTime: 0,
  });
}

/** Not cached between mounts, because a form takes its initial values from it. */
export function useReward(communityId: string, rewardId: string): UseQueryResult<Reward> {
  const api = useApiClient();
  return useQuery({
    queryKey: getPerksQueryKey(communityId, 'reward', rewardId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/api/v1/communities/{communityId}/rewards/{rewardId}', {
          params: { path: { communityId, rewardId } },
        }),
      ),
    gcTime: 0,
  });
}

export function useCreateReward(
  communityId: string,
): UseMutationResult<Reward, Error, CreateRewardInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/rewards', {
          params: { path: { communityId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useUpdateReward(
  communityId: string,
  rewardId: string,
): UseMutationResult<Reward, Error, UpdateRewardInput> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (body) =>
      unwrapResponse(
        api.PATCH('/api/v1/communities/{communityId}/rewards/{rewardId}', {
          params: { path: { communityId, rewardId } },
          body,
        }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useRemoveReward(communityId: string): UseMutationResult<unknown, Error, string> {
  const api = useApiClient();
  return useInvalidatingMutation(getPerksAndBalanceQueryKeys(communityId), {
    mutationFn: (rewardId) =>
      api.DELETE('/api/v1/communities/{communityId}/rewards/{rewardId}', {
        params: { path: { communityId, rewardId } },
      }),
  });
}

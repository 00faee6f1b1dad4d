import {
  type CreateRewardInput,
  type Reward,
  type RewardQuery,
  STOCK_CHANGED_CODE,
  type UpdateRewardInput,
} from '@foyer/contracts/rewards';
import { type UseMutationResult, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from './api-error';
import { unwrapResponse } from './client';
import { useApiClient } from './context';
import { hasFieldValues } from './has-field-values';
import { useInvalidatingMutation } from './invalidation';
import { type CountedPagedQueryResult, useCountedPagedQuery } from './paged-query';
import { getPerksAndBalanceQueryKeys, getPerksQueryKey } from './perks-cache';

export function useRewards(
  communityId: string,
  filter?: Pick<RewardQuery, 'search' | 'sort'>,
  options?: { refetchInterval: number },
): CountedPagedQueryResult<Reward> {
  const api = useApiClient();
  return useCountedPagedQuery({
    queryKey: getPerksQueryKey(communityId, 'rewards', filter),
    fetchPage: (cursor) =>
      api.GET('/api/v1/communities/{communityId}/rewards', {
        params: { path: { communityId }, query: { ...filter, cursor } },
      }),
    // Other members' redemptions change the stock without a socket event.
    staleTime: 0,
    ...options,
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

function useUpdateReward(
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

/** Residents may have redeemed the reward since the earlier attempt. */
export function matchesRewardInput(reward: Reward, input: CreateRewardInput): boolean {
  return hasFieldValues({ ...reward, stock: reward.stock + reward.redemptionCount }, input);
}

export type RewardSubmitHandler = (
  input: CreateRewardInput,
  changes: Partial<CreateRewardInput> | undefined,
) => Promise<unknown>;

/** Returns the onSubmit of a form that edits `reward`. */
export function useSaveReward(reward: Reward): RewardSubmitHandler {
  const { refetch } = useReward(reward.communityId, reward.id);
  const updateReward = useUpdateReward(reward.communityId, reward.id);
  // The stock that the manager was last shown. Background refetches must not change it.
  const [expectedStock, setExpectedStock] = useState(reward.stock);

  return async ({ stock }, changes) => {
    const isStockEdited = stock !== expectedStock;
    const { stock: _editedStock, ...fields } = changes ?? {};
    if (!isStockEdited && Object.keys(fields).length === 0) return;
    try {
      // An unedited stock is left out, so that redemptions made during the edit stay counted.
      await updateReward.mutateAsync(isStockEdited ? { ...fields, stock, expectedStock } : fields);
    } catch (error) {
      if (hasErrorCode(error, STOCK_CHANGED_CODE)) {
        const { data: currentReward } = await refetch();
        if (currentReward) setExpectedStock(currentReward.stock);
      }
      throw error;
    }
  };
}

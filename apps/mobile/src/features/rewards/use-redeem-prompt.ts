import { useRedeemReward } from '@foyer/api-client/redemptions';
import { formatPoints } from '@foyer/contracts/points';
import type { Reward } from '@foyer/contracts/rewards';
import { confirmAction } from '@foyer/mobile-ui';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';

interface RedeemPrompt {
  /** Asks, redeems, then opens the claim code. */
  confirmRedemption: (reward: Reward) => Promise<void>;
  pendingRewardId: string | undefined;
}

export function useRedeemPrompt(): RedeemPrompt {
  const { communityId, pointsBalance } = useCurrentMembership();
  const redeemReward = useRedeemReward(communityId);
  // An id is reused until it succeeds, so that a retry after a lost response does not spend twice.
  const [requestIdByRewardId] = useState(() => new Map<string, string>());

  async function confirmRedemption(reward: Reward): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Redeem “${reward.title}”?`,
      message: `It costs ${formatPoints(reward.pointsCost)}. You have ${formatPoints(pointsBalance)}.`,
      confirmLabel: 'Redeem',
      isDestructive: false,
    });
    if (!isConfirmed) return;

    const requestId = requestIdByRewardId.get(reward.id) ?? randomUUID();
    requestIdByRewardId.set(reward.id, requestId);
    try {
      await redeemReward.mutateAsync({
        rewardId: reward.id,
        requestId,
        expectedPointsCost: reward.pointsCost,
      });
    } catch {
      // The mutation cache has shown the reason in a toast.
      return;
    }
    requestIdByRewardId.delete(reward.id);
    router.navigate('/claim-codes');
  }

  return {
    confirmRedemption,
    pendingRewardId: redeemReward.isPending ? redeemReward.variables.rewardId : undefined,
  };
}

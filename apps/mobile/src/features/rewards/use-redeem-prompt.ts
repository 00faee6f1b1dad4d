import { useRedeemReward } from '@foyer/api-client/redemptions';
import { formatPoints } from '@foyer/contracts/points';
import type { Reward } from '@foyer/contracts/rewards';
import { confirmAction } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';

interface RedeemPrompt {
  /** Asks, redeems, then opens the claim code. */
  confirmRedemption: (reward: Reward) => Promise<void>;
  pendingRewardId: string | undefined;
}

export function useRedeemPrompt(): RedeemPrompt {
  const { communityId, pointsBalance } = useCurrentMembership();
  const redeemReward = useRedeemReward(communityId);
  const sendRedemption = useIdempotentRequest({
    sendRequest: redeemReward.mutateAsync,
    getItemId: ({ rewardId }) => rewardId,
  });

  async function confirmRedemption(reward: Reward): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Redeem “${reward.title}”?`,
      message: `It costs ${formatPoints(reward.pointsCost)}. You have ${formatPoints(pointsBalance)}.`,
      confirmLabel: 'Redeem',
      isDestructive: false,
    });
    if (!isConfirmed) return;

    try {
      await sendRedemption({ rewardId: reward.id, expectedPointsCost: reward.pointsCost });
    } catch {
      // The mutation cache has shown the reason in a toast.
      return;
    }
    router.navigate('/claim-codes');
  }

  return {
    confirmRedemption,
    pendingRewardId: redeemReward.isPending ? redeemReward.variables.rewardId : undefined,
  };
}

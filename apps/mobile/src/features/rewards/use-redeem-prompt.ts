import { ApiError } from '@foyer/api-client/api-error';
import { useCheckRedemptionRequest, useRedeemReward } from '@foyer/api-client/redemptions';
import { formatPoints } from '@foyer/contracts/points';
import type { Reward } from '@foyer/contracts/rewards';
import { confirmAction, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import {
  deleteUnconfirmedRequest,
  readUnconfirmedRequestId,
  saveUnconfirmedRequest,
} from './unconfirmed-requests';

interface RedeemPrompt {
  /** Asks, redeems, then opens the claim code. */
  confirmRedemption: (reward: Reward) => Promise<void>;
  pendingRewardId: string | undefined;
}

export function useRedeemPrompt(): RedeemPrompt {
  const { i18n } = useLingui();
  const { id: membershipId, communityId, pointsBalance } = useCurrentMembership();
  const redeemReward = useRedeemReward(communityId);
  const checkRequest = useCheckRedemptionRequest(communityId);
  const isRunningRef = useRef(false);

  async function confirmCost(reward: Reward): Promise<boolean> {
    if (pointsBalance < reward.pointsCost) {
      showToast('error', i18n.t('Not enough points'));
      return false;
    }
    return confirmAction({
      title: i18n.t('Redeem “{title}”?', { title: reward.title }),
      message: i18n.t('It costs {cost}. You have {balance}.', {
        cost: formatPoints(reward.pointsCost),
        balance: formatPoints(pointsBalance),
      }),
      confirmLabel: i18n.t('Redeem'),
      isDestructive: false,
    });
  }

  async function runRedemption(reward: Reward): Promise<void> {
    const earlierRequestId = await readUnconfirmedRequestId(membershipId, reward.id);
    const request = { rewardId: reward.id, requestId: earlierRequestId ?? randomUUID() };
    if (earlierRequestId && (await checkRequest.mutateAsync(earlierRequestId))) {
      showToast('success', i18n.t('Your earlier attempt went through. You weren’t charged again.'));
    } else {
      if (!(await confirmCost(reward))) return;
      await saveUnconfirmedRequest(membershipId, request);
      await redeemReward.mutateAsync({ ...request, expectedPointsCost: reward.pointsCost });
    }
    await deleteUnconfirmedRequest(membershipId, request);
    router.navigate('/claim-codes');
  }

  async function confirmRedemption(reward: Reward): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await runRedemption(reward);
    } catch (error) {
      // The mutation cache has shown an ApiError's reason in a toast.
      if (!(error instanceof ApiError)) throw error;
    } finally {
      isRunningRef.current = false;
    }
  }

  return {
    confirmRedemption,
    pendingRewardId: redeemReward.isPending ? redeemReward.variables.rewardId : undefined,
  };
}

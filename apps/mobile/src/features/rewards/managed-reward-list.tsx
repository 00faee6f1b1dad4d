import { useRemoveReward, useRewards } from '@foyer/api-client/rewards';
import { REWARD_REMOVAL_TEXT } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import type { Reward } from '@foyer/contracts/rewards';
import { Button, confirmAction, PagedList, showToast } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { ManagedPerkCard } from '../perks/managed-perk-card';
import { getStockChip } from './stock-chip';

function openNewReward(): void {
  router.navigate('/rewards/new');
}

export function ManagedRewardList({ tabHeader, header }: SegmentLayout): ReactElement {
  const { communityId } = useCurrentMembership();
  const rewards = useRewards(communityId);
  const removeReward = useRemoveReward(communityId);

  async function confirmRemoval(reward: Reward): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove “${reward.title}”?`,
      message: REWARD_REMOVAL_TEXT,
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    removeReward.mutate(reward.id, { onSuccess: () => showToast('success', 'Reward removed') });
  }

  return (
    <PagedList
      tabHeader={{
        ...tabHeader,
        action: <Button size="small" label="New reward" onPress={openNewReward} />,
      }}
      header={header}
      query={rewards}
      renderItem={(reward) => (
        <ManagedPerkCard
          picture={reward.picture}
          title={reward.title}
          subtitle={formatPoints(reward.pointsCost)}
          chip={getStockChip(reward.stock)}
          statistics={[
            { label: 'In stock', value: reward.stock },
            { label: 'Redeemed', value: reward.redemptionCount },
          ]}
          onEdit={() => router.navigate(`/rewards/${reward.id}`)}
          onRemove={() => confirmRemoval(reward)}
        />
      )}
      empty={{
        icon: 'gift-outline',
        title: 'No rewards yet',
        message: 'Give residents something to spend their points on.',
        action: { label: 'Add a reward', onPress: openNewReward },
      }}
    />
  );
}

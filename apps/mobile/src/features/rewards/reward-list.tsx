import { useRewards } from '@foyer/api-client/rewards';
import { PagedList, Row, RowGroup } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { RewardCard } from './reward-card';
import { useRedeemPrompt } from './use-redeem-prompt';

export function RewardList({ tabHeader, header }: SegmentLayout): ReactElement {
  const { i18n } = useLingui();
  const rewards = useRewards(useCurrentMembership().communityId);
  const { confirmRedemption, pendingRewardId } = useRedeemPrompt();
  return (
    <PagedList
      tabHeader={tabHeader}
      header={
        <>
          {header}
          <RowGroup>
            <Row
              title={i18n.t('My claim codes')}
              icon="ticket-outline"
              onPress={() => router.navigate('/claim-codes')}
            />
          </RowGroup>
        </>
      }
      query={rewards}
      renderItem={(reward) => (
        <RewardCard
          reward={reward}
          isRedeeming={pendingRewardId === reward.id}
          onRedeem={() => confirmRedemption(reward)}
        />
      )}
      empty={{
        icon: 'gift-outline',
        title: i18n.t('No rewards yet'),
        message: i18n.t('Your points don’t expire, so keep earning them.'),
      }}
    />
  );
}

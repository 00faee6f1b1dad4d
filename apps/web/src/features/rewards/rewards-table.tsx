import { useRemoveReward, useRewards } from '@foyer/api-client/rewards';
import { REWARD_REMOVAL_TEXT } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import { StateChip } from '@foyer/web-ui/state-chip';
import { Gift, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { DialogButton } from '../../components/dialog-button';
import { QueryTable } from '../../components/query-table';
import { formatCount, formatNumber } from '../../components/text-format';
import { PerkActions, PerkTitle } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchBar, usePerkSearch } from '../perks/perk-search';
import { useCommunity } from '../portal/community-context';
import { EditRewardDialog, NewRewardDialog } from './reward-dialogs';

const EMPTY_STATE = {
  icon: Gift,
  title: 'No rewards yet',
  message: 'Give residents something to spend their points on.',
};

export function RewardsTable(): ReactElement {
  const community = useCommunity();
  const search = usePerkSearch();
  const rewardsQuery = useRewards(community.id, search);
  const removeReward = useRemoveReward(community.id);

  return (
    <>
      <PerkSearchBar placeholder="Name of a reward">
        <DialogButton
          variant="primary"
          icon={<Plus aria-hidden />}
          className="sm:ml-auto"
          renderDialog={(onClose) => <NewRewardDialog onClose={onClose} />}
        >
          New reward
        </DialogButton>
      </PerkSearchBar>
      <QueryTable
        label="Rewards"
        query={rewardsQuery}
        totalLabel={formatCount(rewardsQuery.totalCount, 'reward')}
        empty={search ? NO_MATCHES : EMPTY_STATE}
        columns={[
          {
            header: 'Reward',
            stackedAs: 'title',
            renderCell: (reward) => <PerkTitle perk={reward} icon={Gift} />,
          },
          { header: 'Cost', renderCell: (reward) => formatPoints(reward.pointsCost) },
          {
            header: 'Stock',
            renderCell: ({ stock }) =>
              stock === 0 ? <StateChip>Out of stock</StateChip> : `${formatNumber(stock)} left`,
          },
          {
            header: 'Redeemed',
            renderCell: (reward) => formatCount(reward.redemptionCount, 'claim'),
          },
          {
            header: 'Actions',
            isHeaderHidden: true,
            stackedAs: 'line',
            renderCell: (reward) => (
              <PerkActions
                title={reward.title}
                removalText={REWARD_REMOVAL_TEXT}
                renderEditDialog={(onClose) => (
                  <EditRewardDialog reward={reward} onClose={onClose} />
                )}
                onRemove={() => removeReward.mutateAsync(reward.id)}
              />
            ),
          },
        ]}
      />
    </>
  );
}

import { POLLING_OPTIONS } from '@foyer/api-client/polling';
import { useRemoveReward, useRewards } from '@foyer/api-client/rewards';
import { REWARD_REMOVAL_TEXT } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import type { RewardSort } from '@foyer/contracts/rewards';
import { REWARD_SORTS } from '@foyer/contracts/rewards';
import { Button } from '@foyer/web-ui/button';
import { StateChip } from '@foyer/web-ui/state-chip';
import { Gift, Plus } from 'lucide-react';
import type { ReactElement } from 'react';
import { FilterBar, SortSelect } from '../../components/filter-bar';
import { QueryTable } from '../../components/query-table';
import { setSearchParam, useEnumSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount, formatNumber } from '../../components/text-format';
import { PerkActions } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchFilter } from '../perks/perk-search';
import { PictureTitle } from '../photos/picture';
import { useCommunity } from '../portal/community-context';
import { EditRewardDialog, NewRewardDialog } from './reward-dialogs';

const SORT_LABELS: Record<RewardSort, string> = {
  newest: 'Newest first',
  lowest_stock: 'Lowest stock first',
  lowest_cost: 'Cheapest first',
  most_redeemed: 'Most redeemed first',
};

const EMPTY_STATE = {
  icon: Gift,
  title: 'No rewards yet',
  message: 'Give residents something to spend their points on.',
};

function closeDialog(): void {
  setSearchParam('reward', '');
}

export function RewardsTable(): ReactElement {
  const community = useCommunity();
  const search = useSearchParam('search');
  const sort = useEnumSearchParam('sort', REWARD_SORTS);
  const selectedId = useSearchParam('reward');
  const rewardsQuery = useRewards(community.id, { search, sort }, POLLING_OPTIONS);
  const removeReward = useRemoveReward(community.id);

  return (
    <>
      <FilterBar>
        <PerkSearchFilter placeholder="Name of a reward" />
        <SortSelect value={sort} labels={SORT_LABELS} />
        <Button
          icon={<Plus aria-hidden />}
          className="sm:ml-auto"
          onClick={() => setSearchParam('reward', 'new')}
        >
          New reward
        </Button>
      </FilterBar>
      <QueryTable
        label="Rewards"
        query={rewardsQuery}
        totalLabel={formatCount(rewardsQuery.totalCount, 'reward')}
        empty={search ? NO_MATCHES : EMPTY_STATE}
        columns={[
          {
            header: 'Reward',
            stackedAs: 'title',
            renderCell: (reward) => (
              <PictureTitle picture={reward.picture} title={reward.title} icon={Gift} />
            ),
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
                onEdit={() => setSearchParam('reward', reward.id)}
                onRemove={() => removeReward.mutateAsync(reward.id)}
              />
            ),
          },
        ]}
      />
      {selectedId === 'new' && <NewRewardDialog onClose={closeDialog} />}
      {selectedId && selectedId !== 'new' && (
        <EditRewardDialog
          rewardId={selectedId}
          listedRow={rewardsQuery.data?.find(({ id }) => id === selectedId)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

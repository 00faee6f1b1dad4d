import {
  useCommunityRedemptions,
  useMarkHandedOver,
  useVoidRedemption,
} from '@foyer/api-client/redemptions';
import {
  describeHandOver,
  describeVoiding,
  getRedemptionState,
  getResidentName,
  REDEMPTION_STATE_LABELS,
  REDEMPTION_STATE_OPTIONS,
} from '@foyer/contracts/perk-text';
import type { RedemptionSort } from '@foyer/contracts/rewards';
import {
  type CommunityRedemption,
  REDEMPTION_SORTS,
  REDEMPTION_STATES,
} from '@foyer/contracts/rewards';
import { formatDateTime } from '@foyer/contracts/time-format';
import { StateChip } from '@foyer/web-ui/state-chip';
import { PackageCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';
import { FilterBar, SelectFilter, SortSelect } from '../../components/filter-bar';
import { QueryTable } from '../../components/query-table';
import { useEnumSearchParam, useSearchParam } from '../../components/search-params';
import { formatCount } from '../../components/text-format';
import { ResidentUnitLink } from '../perks/perk-cells';
import { NO_MATCHES, PerkSearchFilter } from '../perks/perk-search';
import { useCommunity, useHasPermission } from '../portal/community-context';
import { PersonLink } from '../portal/portal-link';

const SORT_LABELS: Record<RedemptionSort, string> = {
  newest: 'Newest first',
  oldest: 'Oldest first',
};

const EMPTY_STATE = {
  icon: PackageCheck,
  title: 'No claims here',
  message: 'A claim appears when a resident redeems a reward.',
};

function ClaimStatus({ claim }: { claim: CommunityRedemption }): ReactElement {
  const communityId = useCommunity().id;
  const markHandedOver = useMarkHandedOver(communityId);
  const voidRedemption = useVoidRedemption(communityId);
  const canVoid = useHasPermission('perks.manage');
  const state = getRedemptionState(claim);
  if (state !== 'pending') {
    return (
      <StateChip tone={state === 'voided' ? 'neutral' : 'success'}>
        {REDEMPTION_STATE_LABELS[state]}
      </StateChip>
    );
  }
  return (
    <div className="flex stacked:flex-wrap gap-2 whitespace-nowrap">
      <ConfirmedActionButton
        label="Hand over"
        buttonProps={{ variant: 'tonal', 'aria-label': `Hand over ${claim.claimCode}` }}
        title={`Hand over “${claim.rewardTitle}”?`}
        description={describeHandOver(claim)}
        isDestructive={false}
        successMessage="Reward handed over"
        onConfirm={() => markHandedOver.mutateAsync(claim.id)}
      />
      {canVoid && (
        <ConfirmedActionButton
          label="Void and refund"
          buttonProps={{ children: 'Void', 'aria-label': `Void ${claim.claimCode}` }}
          title={`Void the claim for “${claim.rewardTitle}”?`}
          description={describeVoiding(claim)}
          successMessage="Claim voided"
          onConfirm={() => voidRedemption.mutateAsync(claim.id)}
        />
      )}
    </div>
  );
}

export function ClaimsTable(): ReactElement {
  const community = useCommunity();
  const search = useSearchParam('search');
  const state = useEnumSearchParam('state', REDEMPTION_STATES);
  const sort = useEnumSearchParam('sort', REDEMPTION_SORTS);
  const claimsQuery = useCommunityRedemptions(community.id, { state, search, sort });

  return (
    <>
      <FilterBar>
        <PerkSearchFilter placeholder="Name, unit or claim code" />
        {!search && (
          <SelectFilter
            name="state"
            label="State"
            isLabelHidden
            options={REDEMPTION_STATE_OPTIONS}
            value={state}
          />
        )}
        <SortSelect value={sort} labels={SORT_LABELS} />
      </FilterBar>
      <QueryTable
        label="Claims"
        query={claimsQuery}
        totalLabel={formatCount(claimsQuery.totalCount, 'claim')}
        empty={search ? NO_MATCHES : EMPTY_STATE}
        columns={[
          { header: 'Reward', stackedAs: 'title', renderCell: (claim) => claim.rewardTitle },
          {
            header: 'Resident',
            renderCell: (claim) => (
              <PersonLink id={claim.membershipId} name={getResidentName(claim)} />
            ),
          },
          { header: 'Unit', renderCell: (claim) => <ResidentUnitLink resident={claim} /> },
          {
            header: 'Code',
            className: 'whitespace-nowrap',
            renderCell: (claim) => claim.claimCode,
          },
          {
            header: 'Redeemed',
            renderCell: (claim) => formatDateTime(claim.redeemedAt, community.timezone),
          },
          {
            header: 'Status',
            isHeaderHidden: true,
            stackedAs: 'line',
            className: 'w-px',
            renderCell: (claim) => <ClaimStatus claim={claim} />,
          },
        ]}
      />
    </>
  );
}

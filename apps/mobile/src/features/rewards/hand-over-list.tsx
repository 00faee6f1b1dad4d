import { useCommunityRedemptions, useMarkHandedOver } from '@foyer/api-client/redemptions';
import type { CommunityRedemption, RedemptionQuery } from '@foyer/contracts/rewards';
import {
  ChipGroup,
  type ChoiceOption,
  confirmAction,
  type EmptyStateProps,
  PagedList,
  showToast,
} from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { SearchField } from '../perks/search-field';
import { getResidentName } from '../points/resident-label';
import { HandOverCard } from './hand-over-card';

type RedemptionState = RedemptionQuery['state'];

const STATE_OPTIONS: ChoiceOption<RedemptionState>[] = [
  { value: 'pending', label: 'To hand over' },
  { value: 'handed_over', label: 'Handed over' },
];

const EMPTY_STATES: Record<RedemptionState | 'search', EmptyStateProps> = {
  pending: {
    icon: 'checkmark-done-outline',
    title: 'Nothing to hand over',
    message: 'A reward appears here when a resident redeems it.',
  },
  handed_over: {
    icon: 'gift-outline',
    title: 'Nothing handed over yet',
    message: 'Rewards move here once you mark them handed over.',
  },
  voided: {
    icon: 'close-circle-outline',
    title: 'Nothing voided',
    message: 'Claims move here once a manager voids them.',
  },
  search: {
    icon: 'search-outline',
    title: 'No matching claims',
    message: 'Check the code on the resident’s phone.',
  },
};

export function HandOverList({ tabHeader, header }: SegmentLayout): ReactElement {
  const { communityId } = useCurrentMembership();
  const [state, setState] = useState<RedemptionState>('pending');
  const [claimCode, setClaimCode] = useState('');
  const redemptions = useCommunityRedemptions(communityId, { state, claimCode });
  const markHandedOver = useMarkHandedOver(communityId);

  async function confirmHandOver(redemption: CommunityRedemption): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Hand over “${redemption.rewardTitle}”?`,
      message: `Check that ${getResidentName(redemption)} shows the code ${redemption.claimCode}.`,
      confirmLabel: 'Hand over',
      isDestructive: false,
    });
    if (!isConfirmed) return;
    markHandedOver.mutate(redemption.id, {
      onSuccess: () => showToast('success', 'Reward handed over'),
    });
  }

  return (
    <PagedList
      tabHeader={tabHeader}
      header={
        <>
          {header}
          <SearchField label="Find a claim code" onSearch={setClaimCode} />
          {claimCode === '' && (
            <ChipGroup options={STATE_OPTIONS} value={state} onChange={setState} />
          )}
        </>
      }
      query={redemptions}
      renderItem={(redemption) => (
        <HandOverCard
          redemption={redemption}
          isSaving={markHandedOver.isPending && markHandedOver.variables === redemption.id}
          onHandOver={() => confirmHandOver(redemption)}
        />
      )}
      empty={EMPTY_STATES[claimCode ? 'search' : state]}
    />
  );
}

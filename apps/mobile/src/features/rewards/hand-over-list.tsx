import {
  useCommunityRedemptions,
  useMarkHandedOver,
  useVoidRedemption,
} from '@foyer/api-client/redemptions';
import {
  describeHandOver,
  describeVoiding,
  REDEMPTION_STATE_OPTIONS,
} from '@foyer/contracts/perk-text';
import { MAX_PERKS_SEARCH_LENGTH } from '@foyer/contracts/points';
import type { CommunityRedemption, RedemptionState } from '@foyer/contracts/rewards';
import {
  ChipGroup,
  confirmAction,
  type EmptyStateProps,
  PagedList,
  showToast,
} from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { SearchField } from '../../forms/search-field';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { HandOverCard } from './hand-over-card';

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
    message: 'Try the resident’s name, their unit or the code on their phone.',
  },
};

export function HandOverList({ tabHeader, header }: SegmentLayout): ReactElement {
  const { communityId } = useCurrentMembership();
  const [state, setState] = useState<RedemptionState>('pending');
  const [search, setSearch] = useState('');
  const redemptions = useCommunityRedemptions(communityId, { state, search });
  const markHandedOver = useMarkHandedOver(communityId);
  const voidRedemption = useVoidRedemption(communityId);

  async function confirmVoiding(redemption: CommunityRedemption): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Void the claim for “${redemption.rewardTitle}”?`,
      message: describeVoiding(redemption),
      confirmLabel: 'Void and refund',
    });
    if (!isConfirmed) return;
    voidRedemption.mutate(redemption.id, { onSuccess: () => showToast('success', 'Claim voided') });
  }

  async function confirmHandOver(redemption: CommunityRedemption): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Hand over “${redemption.rewardTitle}”?`,
      message: describeHandOver(redemption),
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
          <SearchField
            label="Name, unit or claim code"
            maxLength={MAX_PERKS_SEARCH_LENGTH}
            onSearch={setSearch}
          />
          {search === '' && (
            <ChipGroup
              isScrollable
              options={REDEMPTION_STATE_OPTIONS}
              value={state}
              onChange={setState}
            />
          )}
        </>
      }
      query={redemptions}
      renderItem={(redemption) => (
        <HandOverCard
          redemption={redemption}
          isSaving={markHandedOver.isPending && markHandedOver.variables === redemption.id}
          onHandOver={() => confirmHandOver(redemption)}
          onVoid={() => confirmVoiding(redemption)}
        />
      )}
      empty={EMPTY_STATES[search ? 'search' : state]}
    />
  );
}

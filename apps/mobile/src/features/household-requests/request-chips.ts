import type { HouseholdRequestState } from '@foyer/contracts/household-requests';
import type { StateChipProps } from '@foyer/mobile-ui';

export const REQUEST_CHIPS: Record<HouseholdRequestState, StateChipProps> = {
  pending: { label: 'Waiting', tone: 'warning' },
  approved: { label: 'Invited', tone: 'success' },
  declined: { label: 'Declined', tone: 'neutral' },
};

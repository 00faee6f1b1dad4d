import type { HouseholdRequest } from '@foyer/contracts/household-requests';
import type { StateChipProps } from '@foyer/mobile-ui';

export function getRequestChip({
  kind,
  state,
}: Pick<HouseholdRequest, 'kind' | 'state'>): StateChipProps {
  if (state === 'pending') return { label: 'Waiting', tone: 'warning' };
  if (state === 'declined') return { label: 'Declined', tone: 'neutral' };
  return { label: kind === 'invite' ? 'Invited' : 'Approved', tone: 'success' };
}

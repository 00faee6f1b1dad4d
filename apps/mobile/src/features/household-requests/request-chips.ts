import type { HouseholdRequest } from '@foyer/contracts/household-requests';
import { i18n } from '@foyer/contracts/i18n';
import type { StateChipProps } from '@foyer/mobile-ui';

const LABELS = {
  pending: /* i18n */ { id: 'household_request_state.pending', message: 'Waiting' },
  declined: /* i18n */ { id: 'household_request_state.declined', message: 'Declined' },
  invited: /* i18n */ { id: 'household_request_state.invited', message: 'Invited' },
  approved: /* i18n */ { id: 'household_request_state.approved', message: 'Approved' },
};

export function getRequestChip({
  kind,
  state,
}: Pick<HouseholdRequest, 'kind' | 'state'>): StateChipProps {
  if (state === 'pending') return { label: i18n.t(LABELS.pending), tone: 'warning' };
  if (state === 'declined') return { label: i18n.t(LABELS.declined), tone: 'neutral' };
  return { label: i18n.t(kind === 'invite' ? LABELS.invited : LABELS.approved), tone: 'success' };
}

import { useWithdrawHouseholdRequest } from '@foyer/api-client/household-requests';
import type { HouseholdRequestState, OwnRequest } from '@foyer/contracts/household-requests';
import {
  Button,
  Card,
  CardHeader,
  confirmAction,
  type StateChipProps,
  Text,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { getRequestChip } from './request-chips';

const STATE_EXPLANATIONS: Record<HouseholdRequestState, string> = {
  pending: 'Your manager hasn’t answered yet.',
  approved: 'They can join with the code in their email.',
  declined: 'Ask your manager for details.',
};

const ENDED_INVITE_CHIP: StateChipProps = { label: 'Invite ended', tone: 'neutral' };
const ENDED_INVITE_EXPLANATION =
  'The invite to this address no longer works. Your manager can send a new one.';

export function OwnRequestCard({ request }: { request: OwnRequest }): ReactElement {
  const { id, displayName, email, state, hasInvite } = request;
  const withdrawal = useWithdrawHouseholdRequest(useCurrentMembership().communityId, id);
  const hasInviteEnded = state === 'approved' && !hasInvite;

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Withdraw this request?',
      message: `${displayName} won’t be added. You can ask again later.`,
      confirmLabel: 'Withdraw',
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Card>
      <CardHeader
        title={displayName}
        subtitle={email ?? 'Without an account'}
        chip={hasInviteEnded ? ENDED_INVITE_CHIP : getRequestChip(request)}
      />
      <Text variant="secondary" color="textMuted">
        {hasInviteEnded ? ENDED_INVITE_EXPLANATION : STATE_EXPLANATIONS[state]}
      </Text>
      {state === 'pending' && (
        <Button
          label="Withdraw request"
          variant="secondary"
          isLoading={withdrawal.isPending}
          onPress={withdrawRequest}
        />
      )}
    </Card>
  );
}

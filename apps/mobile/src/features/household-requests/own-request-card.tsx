import { useWithdrawHouseholdRequest } from '@foyer/api-client/household-requests';
import type { HouseholdRequestState, OwnRequest } from '@foyer/contracts/household-requests';
import { Button, Card, CardHeader, confirmAction, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { getRequestChip } from './request-chips';

const STATE_EXPLANATIONS: Record<HouseholdRequestState, string> = {
  pending: /* i18n */ 'Your manager hasn’t answered yet.',
  approved: /* i18n */ 'They can join with the code in their email.',
  declined: /* i18n */ 'Ask your manager for details.',
};

const ENDED_INVITE_EXPLANATION =
  /* i18n */ 'The invite to this address no longer works. Your manager can send a new one.';

export function OwnRequestCard({ request }: { request: OwnRequest }): ReactElement {
  const { i18n } = useLingui();
  const { id, displayName, email, state, hasInvite } = request;
  const withdrawal = useWithdrawHouseholdRequest(useCurrentMembership().communityId, id);
  const hasInviteEnded = state === 'approved' && !hasInvite;

  async function withdrawRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('Withdraw this request?'),
      message: i18n.t('{displayName} won’t be added. You can ask again later.', { displayName }),
      confirmLabel: i18n.t('Withdraw'),
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Card>
      <CardHeader
        title={displayName}
        subtitle={email ?? i18n.t('Without an account')}
        chip={
          hasInviteEnded
            ? { label: i18n.t('Invite ended'), tone: 'neutral' }
            : getRequestChip(request)
        }
      />
      <Text variant="secondary" color="textMuted">
        {i18n.t(hasInviteEnded ? ENDED_INVITE_EXPLANATION : STATE_EXPLANATIONS[state])}
      </Text>
      {state === 'pending' && (
        <Button
          label={i18n.t('Withdraw request')}
          variant="secondary"
          isLoading={withdrawal.isPending}
          onPress={withdrawRequest}
        />
      )}
    </Card>
  );
}

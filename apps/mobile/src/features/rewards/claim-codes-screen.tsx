import { useOwnRedemptions } from '@foyer/api-client/redemptions';
import { getRedemptionState } from '@foyer/contracts/perk-text';
import { formatPoints } from '@foyer/contracts/points';
import type { Redemption, RedemptionState } from '@foyer/contracts/rewards';
import { formatDateTime } from '@foyer/contracts/time-format';
import {
  Card,
  CardHeader,
  CodePanel,
  PagedList,
  type StateChipProps,
  Text,
} from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';
import { deleteUnconfirmedRequest } from './unconfirmed-requests';

const STATE_CHIPS: Record<RedemptionState, StateChipProps> = {
  pending: { label: 'Ready', tone: 'success' },
  handed_over: { label: 'Collected' },
  voided: { label: 'Refunded' },
};

function RedemptionCard({ redemption }: { redemption: Redemption }): ReactElement {
  const timeZone = useTimeZone();
  const membershipId = useCurrentMembership().id;
  const state = getRedemptionState(redemption);

  useEffect(() => {
    void deleteUnconfirmedRequest(membershipId, redemption);
  }, [membershipId, redemption]);

  return (
    <Card>
      <CardHeader
        title={redemption.rewardTitle}
        subtitle={`${formatPoints(redemption.pointsCost)} · ${formatDateTime(redemption.redeemedAt, timeZone)}`}
        chip={STATE_CHIPS[state]}
      />
      {state === 'pending' && (
        <>
          <CodePanel label="Claim code" code={redemption.claimCode} />
          <Text variant="secondary" color="textMuted" align="center">
            Show this to your manager to collect it.
          </Text>
        </>
      )}
    </Card>
  );
}

export function ClaimCodesScreen(): ReactElement {
  const redemptions = useOwnRedemptions(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: 'My claim codes' }} />
      <PagedList
        query={redemptions}
        renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
        empty={{
          icon: 'ticket-outline',
          title: 'No claim codes yet',
          message: 'Redeem a reward to get a code for collecting it.',
        }}
      />
    </>
  );
}

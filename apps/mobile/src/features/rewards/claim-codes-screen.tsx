import { useOwnRedemptions } from '@foyer/api-client/redemptions';
import { formatPoints } from '@foyer/contracts/points';
import type { Redemption } from '@foyer/contracts/rewards';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Card, CardHeader, CodePanel, PagedList, Text } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';
import { deleteUnconfirmedRequest } from './unconfirmed-requests';

function RedemptionCard({ redemption }: { redemption: Redemption }): ReactElement {
  const timeZone = useTimeZone();
  const membershipId = useCurrentMembership().id;
  const isPending = redemption.handedOverAt === null;

  useEffect(() => {
    void deleteUnconfirmedRequest(membershipId, redemption);
  }, [membershipId, redemption]);

  return (
    <Card>
      <CardHeader
        title={redemption.rewardTitle}
        subtitle={`${formatPoints(redemption.pointsCost)} · ${formatDateTime(redemption.redeemedAt, timeZone)}`}
        chip={isPending ? { label: 'Ready', tone: 'success' } : { label: 'Collected' }}
      />
      {isPending && (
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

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
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';
import { deleteUnconfirmedRequest } from './unconfirmed-requests';

function getStateChip(i18n: I18n, state: RedemptionState): StateChipProps {
  switch (state) {
    case 'pending':
      return {
        label: i18n.t({ id: 'redemption_state.pending', message: 'Ready' }),
        tone: 'success',
      };
    case 'handed_over':
      return { label: i18n.t({ id: 'redemption_state.handed_over', message: 'Collected' }) };
    case 'voided':
      return { label: i18n.t({ id: 'redemption_state.voided', message: 'Refunded' }) };
  }
}

function RedemptionCard({ redemption }: { redemption: Redemption }): ReactElement {
  const { i18n } = useLingui();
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
        chip={getStateChip(i18n, state)}
      />
      {state === 'pending' && (
        <>
          <CodePanel label={i18n.t('Claim code')} code={redemption.claimCode} />
          <Text variant="secondary" color="textMuted" align="center">
            {i18n.t('Show this to your manager to collect it.')}
          </Text>
        </>
      )}
    </Card>
  );
}

export function ClaimCodesScreen(): ReactElement {
  const { i18n } = useLingui();
  const redemptions = useOwnRedemptions(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: i18n.t('My claim codes') }} />
      <PagedList
        query={redemptions}
        renderItem={(redemption) => <RedemptionCard redemption={redemption} />}
        empty={{
          icon: 'ticket-outline',
          title: i18n.t('No claim codes yet'),
          message: i18n.t('Redeem a reward to get a code for collecting it.'),
        }}
      />
    </>
  );
}

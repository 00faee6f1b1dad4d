import { formatPoints } from '@foyer/contracts/points';
import { Row } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useActiveView, useCurrentMembership } from '../memberships/current-membership';

export function PointsBalanceRow(): ReactElement | null {
  const { i18n } = useLingui();
  const { pointsBalance } = useCurrentMembership();
  if (useActiveView() !== 'resident') return null;
  const hasPoints = pointsBalance > 0;
  return (
    <Row
      title={formatPoints(pointsBalance)}
      subtitle={hasPoints ? i18n.t('Spend them on rewards') : i18n.t('Use a coupon to earn some')}
      icon="sparkles-outline"
      onPress={() => router.navigate(`/perks?segment=${hasPoints ? 'rewards' : 'coupons'}`)}
    />
  );
}

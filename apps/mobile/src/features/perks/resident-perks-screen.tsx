import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { SegmentedTabScreen, type Segments } from '../../navigation/segmented-tab-screen';
import { CouponList } from '../coupons/coupon-list';
import { BalancePanel } from '../points/balance-panel';
import { PointsHistoryList } from '../points/points-history-list';
import { RewardList } from '../rewards/reward-list';

export function ResidentPerksScreen(): ReactElement {
  const { i18n } = useLingui();
  const segments: Segments = [
    { value: 'coupons', label: i18n.t('Coupons'), List: CouponList },
    { value: 'rewards', label: i18n.t('Rewards'), List: RewardList },
    { value: 'history', label: i18n.t('Points history'), List: PointsHistoryList },
  ];

  return (
    <SegmentedTabScreen label={i18n.t('For residents')} title={i18n.t('Perks')} segments={segments}>
      <BalancePanel />
    </SegmentedTabScreen>
  );
}

import type { ReactElement } from 'react';
import { SegmentedTabScreen, type Segments } from '../../navigation/segmented-tab-screen';
import { CouponList } from '../coupons/coupon-list';
import { BalancePanel } from '../points/balance-panel';
import { PointsHistoryList } from '../points/points-history-list';
import { RewardList } from '../rewards/reward-list';

const SEGMENTS: Segments = [
  { value: 'coupons', label: 'Coupons', List: CouponList },
  { value: 'rewards', label: 'Rewards', List: RewardList },
  { value: 'history', label: 'Points history', List: PointsHistoryList },
];

export function ResidentPerksScreen(): ReactElement {
  return (
    <SegmentedTabScreen label="For residents" title="Perks" segments={SEGMENTS}>
      <BalancePanel />
    </SegmentedTabScreen>
  );
}

import { SegmentedControl } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { CouponList } from '../coupons/coupon-list';
import { BalancePanel } from '../points/balance-panel';
import { PointsHistoryList } from '../points/points-history-list';
import { RewardList } from '../rewards/reward-list';
import { type Segments, useSegment } from './use-segment';

const SEGMENTS: Segments = [
  { value: 'coupons', label: 'Coupons', List: CouponList },
  { value: 'rewards', label: 'Rewards', List: RewardList },
  { value: 'history', label: 'Points history', List: PointsHistoryList },
];

export function ResidentPerksScreen(): ReactElement {
  const { segment, selectSegment } = useSegment(SEGMENTS);
  return (
    <segment.List
      tabHeader={{ label: 'For residents', title: 'Perks' }}
      header={
        <>
          <BalancePanel />
          <SegmentedControl options={SEGMENTS} value={segment.value} onChange={selectSegment} />
        </>
      }
    />
  );
}

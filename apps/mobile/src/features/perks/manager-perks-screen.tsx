import { SegmentedControl } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { ManagedCouponList } from '../coupons/managed-coupon-list';
import { ResidentBalanceList } from '../points/resident-balance-list';
import { HandOverList } from '../rewards/hand-over-list';
import { ManagedRewardList } from '../rewards/managed-reward-list';
import { type Segments, useSegment } from './use-segment';

const SEGMENTS: Segments = [
  { value: 'coupons', label: 'Coupons', List: ManagedCouponList },
  { value: 'rewards', label: 'Rewards', List: ManagedRewardList },
  { value: 'hand-over', label: 'Claims', List: HandOverList },
  { value: 'points', label: 'Points', List: ResidentBalanceList },
];

export function ManagerPerksScreen(): ReactElement {
  const { segment, selectSegment } = useSegment(SEGMENTS);
  return (
    <segment.List
      tabHeader={{ label: 'Management', title: 'Perks' }}
      header={
        <SegmentedControl options={SEGMENTS} value={segment.value} onChange={selectSegment} />
      }
    />
  );
}

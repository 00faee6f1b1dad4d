import type { ReactElement } from 'react';
import { SegmentedTabScreen, type Segments } from '../../navigation/segmented-tab-screen';
import { ManagedCouponList } from '../coupons/managed-coupon-list';
import { useHasStaffPermission } from '../memberships/current-membership';
import { ResidentBalanceList } from '../points/resident-balance-list';
import { HandOverList } from '../rewards/hand-over-list';
import { ManagedRewardList } from '../rewards/managed-reward-list';

const TAB_HEADER = { label: 'Management', title: 'Perks' };

const SEGMENTS: Segments = [
  { value: 'coupons', label: 'Coupons', List: ManagedCouponList },
  { value: 'rewards', label: 'Rewards', List: ManagedRewardList },
  { value: 'hand-over', label: 'Claims', List: HandOverList },
  { value: 'points', label: 'Points', List: ResidentBalanceList },
];

export function ManagerPerksScreen(): ReactElement {
  const canManagePerks = useHasStaffPermission('perks.manage');
  if (!canManagePerks) return <HandOverList tabHeader={TAB_HEADER} header={null} />;
  return <SegmentedTabScreen {...TAB_HEADER} segments={SEGMENTS} />;
}

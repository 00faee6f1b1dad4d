import { useCoupons, useMarkCouponUsed } from '@foyer/api-client/coupons';
import type { Coupon, CouponUse } from '@foyer/contracts/coupons';
import { formatPoints } from '@foyer/contracts/points';
import { confirmAction, PagedList, showToast } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { CouponCard } from './coupon-card';

function showUseToast({ pointsEarned }: CouponUse): void {
  showToast(
    'success',
    pointsEarned > 0 ? `You earned ${formatPoints(pointsEarned)}` : 'Coupon marked used',
  );
}

export function CouponList(layout: SegmentLayout): ReactElement {
  const { communityId } = useCurrentMembership();
  const coupons = useCoupons(communityId, 'current');
  const markUsed = useMarkCouponUsed(communityId);

  async function confirmUse(coupon: Coupon): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Mark this coupon used?',
      message: `Do this once ${coupon.businessName} has accepted it. You won’t see its code again.`,
      confirmLabel: 'Mark used',
      isDestructive: false,
    });
    if (isConfirmed) markUsed.mutate(coupon.id, { onSuccess: showUseToast });
  }

  return (
    <PagedList
      {...layout}
      query={coupons}
      renderItem={(coupon) => (
        <CouponCard
          coupon={coupon}
          isMarking={markUsed.isPending && markUsed.variables === coupon.id}
          onMarkUsed={() => confirmUse(coupon)}
        />
      )}
      empty={{
        icon: 'pricetags-outline',
        title: 'No coupons yet',
        message: 'Offers from local businesses appear here. Check back soon.',
      }}
    />
  );
}

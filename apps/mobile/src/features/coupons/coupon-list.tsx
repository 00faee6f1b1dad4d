import { useCoupons, useMarkCouponUsed } from '@foyer/api-client/coupons';
import type { Coupon, CouponUse } from '@foyer/contracts/coupons';
import { formatPoints } from '@foyer/contracts/points';
import { confirmAction, PagedList, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { CouponCard } from './coupon-card';

export function CouponList(layout: SegmentLayout): ReactElement {
  const { i18n } = useLingui();
  const { communityId } = useCurrentMembership();
  const coupons = useCoupons(communityId, 'current');
  const markUsed = useMarkCouponUsed(communityId);

  function showUseToast({ pointsEarned }: CouponUse): void {
    showToast(
      'success',
      pointsEarned > 0
        ? i18n.t('You earned {points}', { points: formatPoints(pointsEarned) })
        : i18n.t('Coupon marked used'),
    );
  }

  async function confirmUse(coupon: Coupon): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('Mark this coupon used?'),
      message: i18n.t(
        'Do this once {businessName} has accepted it. You won’t see its code again.',
        { businessName: coupon.businessName },
      ),
      confirmLabel: i18n.t('Mark used'),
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
        title: i18n.t('No coupons yet'),
        message: i18n.t('Offers from local businesses appear here. Check back soon.'),
      }}
    />
  );
}

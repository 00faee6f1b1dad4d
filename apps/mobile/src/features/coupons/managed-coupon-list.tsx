import { useCoupons, useRemoveCoupon } from '@foyer/api-client/coupons';
import { type Coupon, isCouponExpired } from '@foyer/contracts/coupons';
import { COUPON_REMOVAL_TEXT } from '@foyer/contracts/perk-text';
import { Button, confirmAction, PagedList, type StateChipProps, showToast } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';
import { ManagedPerkCard } from '../perks/managed-perk-card';
import { formatExpiry } from './format-expiry';

function getChip(coupon: Coupon): StateChipProps {
  return isCouponExpired(coupon, new Date())
    ? { label: 'Expired' }
    : { label: 'Active', tone: 'success' };
}

function openNewCoupon(): void {
  router.navigate('/coupons/new');
}

export function ManagedCouponList({ tabHeader, header }: SegmentLayout): ReactElement {
  const { communityId } = useCurrentMembership();
  const timeZone = useTimeZone();
  const coupons = useCoupons(communityId, 'all');
  const removeCoupon = useRemoveCoupon(communityId);

  async function confirmRemoval(coupon: Coupon): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove “${coupon.title}”?`,
      message: COUPON_REMOVAL_TEXT,
      confirmLabel: 'Remove',
    });
    if (!isConfirmed) return;
    removeCoupon.mutate(coupon.id, { onSuccess: () => showToast('success', 'Coupon removed') });
  }

  return (
    <PagedList
      tabHeader={{
        ...tabHeader,
        action: <Button size="small" label="New coupon" onPress={openNewCoupon} />,
      }}
      header={header}
      query={coupons}
      renderItem={(coupon) => (
        <ManagedPerkCard
          picture={coupon.picture}
          title={coupon.title}
          subtitle={`${coupon.businessName}\n${formatExpiry(coupon, timeZone)}`}
          chip={getChip(coupon)}
          statistics={[
            { label: 'Used', value: coupon.useCount },
            { label: 'Points each', value: coupon.pointsOnUse },
          ]}
          onEdit={() => router.navigate(`/coupons/${coupon.id}`)}
          onRemove={() => confirmRemoval(coupon)}
        />
      )}
      empty={{
        icon: 'pricetags-outline',
        title: 'No coupons yet',
        message: 'Share an offer from a local business with your residents.',
        action: { label: 'Add a coupon', onPress: openNewCoupon },
      }}
    />
  );
}

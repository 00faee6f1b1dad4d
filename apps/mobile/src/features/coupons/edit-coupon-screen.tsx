import { useCoupon, useUpdateCoupon } from '@foyer/api-client/coupons';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { FormLoader } from '../perks/form-loader';
import { CouponForm } from './coupon-form';

export function EditCouponScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { communityId } = useCurrentMembership();
  const query = useCoupon(communityId, id);
  const updateCoupon = useUpdateCoupon(communityId, id);
  return (
    <FormLoader title="Edit coupon" query={query}>
      {(coupon) => <CouponForm coupon={coupon} onSubmit={updateCoupon.mutateAsync} />}
    </FormLoader>
  );
}

import { useCoupon, useUpdateCoupon } from '@foyer/api-client/coupons';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { CouponForm } from './coupon-form';

export function EditCouponScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { communityId } = useCurrentMembership();
  const query = useCoupon(communityId, id);
  const updateCoupon = useUpdateCoupon(communityId, id);
  return (
    <ScreenLoader title="Edit coupon" notFoundTitle="This coupon was removed" query={query}>
      {(coupon) => (
        <CouponForm
          coupon={coupon}
          onSubmit={async (_input, changes) => changes && updateCoupon.mutateAsync(changes)}
        />
      )}
    </ScreenLoader>
  );
}

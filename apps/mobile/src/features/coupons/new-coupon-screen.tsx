import { useCreateCoupon } from '@foyer/api-client/coupons';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { CouponForm } from './coupon-form';

export function NewCouponScreen(): ReactElement {
  const createCoupon = useCreateCoupon(useCurrentMembership().communityId);
  return (
    <>
      <Stack.Screen options={{ title: 'New coupon' }} />
      <CouponForm onSubmit={createCoupon.mutateAsync} />
    </>
  );
}

import { matchesCouponInput, useCreateCoupon } from '@foyer/api-client/coupons';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';
import { CouponForm } from './coupon-form';

export function NewCouponScreen(): ReactElement {
  const createCoupon = useIdempotentRequest({
    sendRequest: useCreateCoupon(useCurrentMembership().communityId).mutateAsync,
    matchesInput: matchesCouponInput,
  });
  return (
    <>
      <Stack.Screen options={{ title: 'New coupon' }} />
      <CouponForm onSubmit={createCoupon} />
    </>
  );
}

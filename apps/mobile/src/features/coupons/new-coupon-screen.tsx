import { useCreateCoupon } from '@foyer/api-client/coupons';
import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { useCurrentMembership } from '../memberships/current-membership';
import { CouponForm } from './coupon-form';

export function NewCouponScreen(): ReactElement {
  const createCoupon = useIdempotentRequest({
    sendRequest: useCreateCoupon(useCurrentMembership().communityId).mutateAsync,
    // The API replaces an empty code with a generated one.
    matchesInput: (coupon, input) =>
      hasFieldValues(coupon, { ...input, code: input.code || coupon.code }),
  });
  return (
    <>
      <Stack.Screen options={{ title: 'New coupon' }} />
      <CouponForm onSubmit={createCoupon} />
    </>
  );
}

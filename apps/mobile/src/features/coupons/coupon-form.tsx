import {
  type Coupon,
  type CreateCouponInput,
  couponFieldsSchema,
  MAX_COUPON_DETAILS_LENGTH,
  type UpdateCouponInput,
} from '@foyer/contracts/coupons';
import { FormScreen } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { createIntegerTextSchema } from '../../forms/integer-text-schema';
import { useModalForm } from '../../forms/use-modal-form';
import { useTimeZone } from '../memberships/current-membership';
import { ExpiryField, getPresetExpiry } from './expiry-field';

const DEFAULT_LIFETIME_DAYS = 30;
const DEFAULT_POINTS_ON_USE = 10;

const couponFormSchema = couponFieldsSchema.extend({
  pointsOnUse: createIntegerTextSchema(couponFieldsSchema.shape.pointsOnUse),
});

interface CouponFormProps {
  /** Omitted for a new coupon. */
  coupon?: Coupon;
  onSubmit: (input: CreateCouponInput, changes: UpdateCouponInput | undefined) => Promise<unknown>;
}

export function CouponForm({ coupon, onSubmit }: CouponFormProps): ReactElement {
  const timeZone = useTimeZone();
  const { form, screenProps } = useModalForm({
    schema: couponFormSchema,
    defaultValues: {
      businessName: coupon?.businessName ?? '',
      title: coupon?.title ?? '',
      details: coupon?.details ?? '',
      code: coupon?.code ?? '',
      expiresAt: coupon?.expiresAt ?? getPresetExpiry(DEFAULT_LIFETIME_DAYS, timeZone),
      pointsOnUse: String(coupon?.pointsOnUse ?? DEFAULT_POINTS_ON_USE),
    },
    onSubmit,
  });
  const { control } = form;

  return (
    <FormScreen {...screenProps} submitLabel={coupon ? 'Save' : 'Add coupon'}>
      <FormTextField
        control={control}
        name="businessName"
        label="Business"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('title')}
      />
      <FormTextField control={control} name="title" label="Offer" placeholder="20% off any drink" />
      <Controller
        control={control}
        name="expiresAt"
        render={({ field, fieldState }) => (
          <ExpiryField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="pointsOnUse"
        label="Points for using it"
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="code"
        label="Code (optional)"
        hint="What the business scans. Leave it empty to generate one."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details (optional)"
        placeholder="Conditions, address or opening hours"
        counterLimit={MAX_COUPON_DETAILS_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

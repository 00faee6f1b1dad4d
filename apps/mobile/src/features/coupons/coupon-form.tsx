import {
  type Coupon,
  type CreateCouponInput,
  MAX_COUPON_DETAILS_LENGTH,
  type UpdateCouponInput,
} from '@foyer/contracts/coupons';
import { couponFormSchema, getCouponFormValues } from '@foyer/contracts/perk-forms';
import { FormScreen } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useTimeZone } from '../memberships/current-membership';
import { PictureField } from '../photos/picture-field';
import { ExpiryField } from './expiry-field';

interface CouponFormProps {
  /** Omitted for a new coupon. */
  coupon?: Coupon;
  onSubmit: (input: CreateCouponInput, changes: UpdateCouponInput | undefined) => Promise<unknown>;
}

export function CouponForm({ coupon, onSubmit }: CouponFormProps): ReactElement {
  const timeZone = useTimeZone();
  const { form, screenProps } = useModalForm({
    schema: couponFormSchema,
    defaultValues: getCouponFormValues(coupon, timeZone),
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
      <Controller
        control={control}
        name="pictureId"
        render={({ field, fieldState }) => (
          <PictureField
            initialPicture={coupon?.picture}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

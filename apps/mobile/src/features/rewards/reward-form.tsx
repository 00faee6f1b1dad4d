import type { RewardSubmitHandler } from '@foyer/api-client/rewards';
import { getRewardFormValues, rewardFormSchema } from '@foyer/contracts/perk-forms';
import type { Reward } from '@foyer/contracts/rewards';
import { FormScreen } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { PictureField } from '../photos/picture-field';

interface RewardFormProps {
  /** Omitted for a new reward. */
  reward?: Reward;
  onSubmit: RewardSubmitHandler;
}

export function RewardForm({ reward, onSubmit }: RewardFormProps): ReactElement {
  const { form, screenProps } = useModalForm({
    schema: rewardFormSchema,
    defaultValues: getRewardFormValues(reward),
    onSubmit,
  });
  const { control } = form;

  return (
    <FormScreen {...screenProps} submitLabel={reward ? 'Save' : 'Add reward'}>
      <FormTextField
        control={control}
        name="title"
        label="Reward"
        placeholder="Guest parking for a weekend"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('pointsCost')}
      />
      <FormTextField
        control={control}
        name="pointsCost"
        label="Cost in points"
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="stock"
        label="Stock"
        hint="How many can still be redeemed."
        keyboardType="number-pad"
      />
      <Controller
        control={control}
        name="pictureId"
        render={({ field, fieldState }) => (
          <PictureField
            initialPicture={reward?.picture}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

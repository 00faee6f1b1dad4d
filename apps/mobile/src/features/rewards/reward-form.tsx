import { type CreateRewardInput, createRewardSchema, type Reward } from '@foyer/contracts/rewards';
import { FormScreen } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { createIntegerTextSchema } from '../../forms/integer-text-schema';
import { useModalForm } from '../../forms/use-modal-form';

const rewardFormSchema = createRewardSchema.extend({
  pointsCost: createIntegerTextSchema(createRewardSchema.shape.pointsCost),
  stock: createIntegerTextSchema(createRewardSchema.shape.stock),
});

interface RewardFormProps {
  /** Omitted for a new reward. */
  reward?: Reward;
  onSubmit: (
    input: CreateRewardInput,
    changes: Partial<CreateRewardInput> | undefined,
  ) => Promise<unknown>;
}

export function RewardForm({ reward, onSubmit }: RewardFormProps): ReactElement {
  const { form, screenProps } = useModalForm({
    schema: rewardFormSchema,
    defaultValues: {
      title: reward?.title ?? '',
      pointsCost: String(reward?.pointsCost ?? ''),
      stock: String(reward?.stock ?? ''),
    },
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
    </FormScreen>
  );
}

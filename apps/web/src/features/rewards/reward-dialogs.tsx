import {
  matchesRewardInput,
  type RewardSubmitHandler,
  useCreateReward,
  useReward,
  useSaveReward,
} from '@foyer/api-client/rewards';
import { getRewardFormValues, rewardFormSchema } from '@foyer/contracts/perk-forms';
import type { Reward } from '@foyer/contracts/rewards';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { RecordDialog } from '../../components/record-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { PictureField } from '../photos/picture-field';
import { useCommunity } from '../portal/community-context';

interface RewardDialogProps {
  /** Omitted for a new reward. */
  reward?: Reward;
  onSubmit: RewardSubmitHandler;
  onClose: () => void;
}

function RewardDialog({ reward, onSubmit, onClose }: RewardDialogProps): ReactElement {
  const { form, formProps, registerField } = useApiForm({
    schema: rewardFormSchema,
    defaultValues: getRewardFormValues(reward),
    onSubmit: async (input, changes) => {
      await onSubmit(input, changes);
      toast.success('Reward saved');
      onClose();
    },
  });

  return (
    <FormDialog
      title={reward ? 'Edit reward' : 'New reward'}
      submitLabel={reward ? 'Save' : 'Add reward'}
      onClose={onClose}
      {...formProps}
    >
      <TextField
        label="Reward"
        placeholder="Guest parking for a weekend"
        {...registerField('title')}
      />
      <TextField label="Cost in points" inputMode="numeric" {...registerField('pointsCost')} />
      <TextField
        label="Stock"
        hint="How many can still be redeemed."
        inputMode="numeric"
        {...registerField('stock')}
      />
      <Controller
        control={form.control}
        name="pictureId"
        render={({ field, fieldState }) => (
          <PictureField
            initialPicture={reward?.picture}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormDialog>
  );
}

export function NewRewardDialog({ onClose }: { onClose: () => void }): ReactElement {
  const createReward = useIdempotentRequest({
    sendRequest: useCreateReward(useCommunity().id).mutateAsync,
    matchesInput: matchesRewardInput,
  });
  return <RewardDialog onSubmit={createReward} onClose={onClose} />;
}

function LoadedRewardDialog({
  reward,
  onClose,
}: {
  reward: Reward;
  onClose: () => void;
}): ReactElement {
  return <RewardDialog reward={reward} onSubmit={useSaveReward(reward)} onClose={onClose} />;
}

interface EditRewardDialogProps {
  rewardId: string;
  listedRow: Reward | undefined;
  onClose: () => void;
}

export function EditRewardDialog({
  rewardId,
  listedRow,
  onClose,
}: EditRewardDialogProps): ReactElement {
  const query = useReward(useCommunity().id, rewardId);
  return (
    <RecordDialog title="Edit reward" query={query} listedRow={listedRow} onClose={onClose}>
      {(reward) => <LoadedRewardDialog reward={reward} onClose={onClose} />}
    </RecordDialog>
  );
}

import {
  matchesAdjustmentInput,
  useAdjustPoints,
  useResidentBalance,
} from '@foyer/api-client/points';
import { ADJUSTMENT_DIRECTIONS, adjustmentFormSchema } from '@foyer/contracts/perk-forms';
import { describeAdjustment, getResidentName } from '@foyer/contracts/perk-text';
import { formatPoints, type ResidentBalance } from '@foyer/contracts/points';
import { RadioGroup } from '@foyer/web-ui/radio-group';
import { TextArea } from '@foyer/web-ui/text-area';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { RecordDialog } from '../../components/record-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { useCommunity } from '../portal/community-context';

interface AdjustmentFormProps {
  resident: ResidentBalance;
  onClose: () => void;
}

function AdjustmentForm({ resident, onClose }: AdjustmentFormProps): ReactElement {
  const adjustPoints = useIdempotentRequest({
    sendRequest: useAdjustPoints(useCommunity().id).mutateAsync,
    matchesInput: matchesAdjustmentInput,
  });
  const { formProps, registerField } = useApiForm({
    schema: adjustmentFormSchema,
    defaultValues: { direction: 'credit', pointCount: '', note: '' },
    onSubmit: async ({ delta, note }) => {
      await adjustPoints({ membershipId: resident.id, delta, note });
      toast.success(describeAdjustment(delta));
      onClose();
    },
  });

  return (
    <FormDialog
      title="Adjust points"
      description={`${getResidentName(resident)} has ${formatPoints(resident.pointsBalance)}.`}
      submitLabel="Save"
      onClose={onClose}
      {...formProps}
    >
      <RadioGroup label="Change" options={ADJUSTMENT_DIRECTIONS} {...registerField('direction')} />
      <TextField label="Number of points" inputMode="numeric" {...registerField('pointCount')} />
      <TextArea label="Note" hint="The resident sees this." rows={2} {...registerField('note')} />
    </FormDialog>
  );
}

interface AdjustmentDialogProps {
  membershipId: string;
  listedRow: ResidentBalance | undefined;
  onClose: () => void;
}

export function AdjustmentDialog({
  membershipId,
  listedRow,
  onClose,
}: AdjustmentDialogProps): ReactElement {
  const query = useResidentBalance(useCommunity().id, membershipId);
  return (
    <RecordDialog title="Adjust points" query={query} listedRow={listedRow} onClose={onClose}>
      {(resident) => <AdjustmentForm resident={resident} onClose={onClose} />}
    </RecordDialog>
  );
}

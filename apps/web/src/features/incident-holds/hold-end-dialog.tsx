import { useUpdateIncidentHold } from '@foyer/api-client/incident-holds';
import type { IncidentHold } from '@foyer/contracts/incident-holds';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { formatLocalDateValue } from '../../components/local-time-field';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { createHoldEndSchema, HoldEndField } from './hold-end-field';

interface HoldEndDialogProps {
  hold: IncidentHold;
  onClose: () => void;
}

export function HoldEndDialog({ hold, onClose }: HoldEndDialogProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const updateHold = useUpdateIncidentHold(communityId, hold.id);
  const { formProps, registerField } = useApiForm({
    schema: z.object({ endsAt: createHoldEndSchema(timezone) }),
    defaultValues: { endsAt: formatLocalDateValue(hold.endsAt, timezone) },
    onSubmit: async (input) => {
      await updateHold.mutateAsync(input);
      toast.success('End date saved');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Change the hold’s end"
      description={hold.reason}
      submitLabel="Save"
      onClose={onClose}
      {...formProps}
    >
      <HoldEndField {...registerField('endsAt')} />
    </FormDialog>
  );
}

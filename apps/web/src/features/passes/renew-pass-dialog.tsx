import { useRenewPass } from '@foyer/api-client/passes';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import type { Pass } from '@foyer/contracts/passes';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { LocalTimeField } from '../../components/local-time-field';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

interface RenewPassDialogProps {
  pass: Pass;
  suggestedEnd: Date;
  onClose: () => void;
}

export function RenewPassDialog({
  pass,
  suggestedEnd,
  onClose,
}: RenewPassDialogProps): ReactElement {
  const { timezone } = useCommunity();
  const renewPass = useRenewPass(pass);
  const { formProps, registerField } = useApiForm({
    schema: z.object({ endsAt: createLocalTimeSchema(timezone) }),
    defaultValues: { endsAt: formatLocalTime(suggestedEnd, timezone) },
    onSubmit: async (input) => {
      await renewPass.mutateAsync(input);
      toast.success('Pass renewed');
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Renew the pass for ${pass.holderName}`}
      description="It keeps its link and PIN."
      submitLabel="Renew pass"
      onClose={onClose}
      {...formProps}
    >
      <LocalTimeField label="New end" hint="Up to a year from now." {...registerField('endsAt')} />
    </FormDialog>
  );
}

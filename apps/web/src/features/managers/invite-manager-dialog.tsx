import { useInviteManager } from '@foyer/api-client/invites';
import { inviteManagerSchema } from '@foyer/contracts/invites';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

export function InviteManagerDialog({ onClose }: { onClose: () => void }): ReactElement {
  const inviteManager = useInviteManager(useCommunity().id);
  const { formProps, registerField } = useApiForm({
    schema: inviteManagerSchema,
    defaultValues: { email: '' },
    onSubmit: async (input) => {
      await inviteManager.mutateAsync(input);
      toast.success(`Sending an invite to ${input.email}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Invite a manager"
      description="They get the same rights as you. To promote a resident, open their unit instead."
      submitLabel="Send invite"
      onClose={onClose}
      {...formProps}
    >
      <TextField label="Email" type="email" autoComplete="off" {...registerField('email')} />
    </FormDialog>
  );
}

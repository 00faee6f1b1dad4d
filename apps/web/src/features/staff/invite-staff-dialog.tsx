import { useInviteManager } from '@foyer/api-client/invites';
import { inviteManagerSchema } from '@foyer/contracts/invites';
import { STAFF_ROLES } from '@foyer/contracts/users';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { RoleSelect } from './role-select';

export function InviteStaffDialog({ onClose }: { onClose: () => void }): ReactElement {
  const inviteManager = useInviteManager(useCommunity().id);
  const { form, formProps, registerField } = useApiForm({
    schema: inviteManagerSchema,
    defaultValues: { email: '', role: 'concierge' },
    onSubmit: async (input) => {
      await inviteManager.mutateAsync(input);
      toast.success(`Sending an invite to ${input.email}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Invite staff"
      description="To give a resident a role, open their unit instead."
      submitLabel="Send invite"
      onClose={onClose}
      {...formProps}
    >
      <TextField label="Email" type="email" autoComplete="off" {...registerField('email')} />
      <RoleSelect
        roles={STAFF_ROLES}
        selectedRole={form.watch('role')}
        {...registerField('role')}
      />
    </FormDialog>
  );
}

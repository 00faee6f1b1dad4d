import { useAcceptInvite } from '@foyer/api-client/memberships';
import { acceptInviteSchema } from '@foyer/contracts/invites';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { confirmNavigation } from '../../components/navigation-guard';
import { useApiForm } from '../../components/use-api-form';
import { canUsePortal } from './portal-access';
import { selectCommunity } from './selected-community';

export function JoinCommunityDialog({ onClose }: { onClose: () => void }): ReactElement {
  const acceptInvite = useAcceptInvite();
  const { formProps, registerField } = useApiForm({
    schema: acceptInviteSchema,
    defaultValues: { inviteCode: '' },
    errorField: 'inviteCode',
    onSubmit: async (input) => {
      const membership = await acceptInvite.mutateAsync(input);
      const { id, name } = membership.community;
      onClose();
      if (!canUsePortal(membership)) {
        toast.success(`You joined ${name} as a resident. Its doors are in the Foyer app.`);
        return;
      }
      toast.success(`You joined ${name}`);
      confirmNavigation(() => selectCommunity(id));
    },
  });

  return (
    <FormDialog
      title="Join another community"
      description="Enter the code that one of its managers sent you."
      submitLabel="Join"
      onClose={onClose}
      {...formProps}
    >
      <TextField
        label="Invite code"
        autoComplete="off"
        spellCheck={false}
        {...registerField('inviteCode')}
      />
    </FormDialog>
  );
}

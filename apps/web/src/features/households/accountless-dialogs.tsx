import {
  useCreateAccountlessMembership,
  useUpdateExpectedResident,
} from '@foyer/api-client/households';
import { useInviteResident } from '@foyer/api-client/invites';
import { accountlessMembershipSchema, type SavedResident } from '@foyer/contracts/households';
import { emailSchema } from '@foyer/contracts/users';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { formatPhone } from '../../components/text-format';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { CallPhoneField, DirectoryCheckbox } from './member-fields';

interface ResidentDialogProps {
  resident: SavedResident;
  onClose: () => void;
}

export function AccountlessResidentDialog({
  resident,
  onClose,
}: ResidentDialogProps): ReactElement {
  const createMembership = useCreateAccountlessMembership(useCommunity().id, resident.id);
  const { form, formProps, registerField } = useApiForm({
    schema: accountlessMembershipSchema.unwrap(),
    defaultValues: { callPhone: formatPhone(resident.phone) ?? '', listedInDirectory: false },
    onSubmit: async (input) => {
      await createMembership.mutateAsync(input);
      toast.success(`${resident.displayName} is now a resident`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Add ${resident.displayName} without an account`}
      description="For a child, or someone who doesn’t use the app. Next, give them a personal PIN. You can still invite them later."
      submitLabel="Add as resident"
      onClose={onClose}
      {...formProps}
    >
      <CallPhoneField {...registerField('callPhone')} />
      <DirectoryCheckbox {...form.register('listedInDirectory')} />
    </FormDialog>
  );
}

export function InviteToAppDialog({ resident, onClose }: ResidentDialogProps): ReactElement {
  const community = useCommunity();
  const updateResident = useUpdateExpectedResident(community.id);
  const inviteResident = useInviteResident(community.id, resident.id);
  const { formProps, registerField } = useApiForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: resident.email ?? '' },
    onSubmit: async ({ email }) => {
      await updateResident.mutateAsync({ residentId: resident.id, email });
      await inviteResident.mutateAsync();
      toast.success(`Sending an invite to ${email}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Invite to the app"
      description="When they join, they keep everything they have now."
      submitLabel="Send invite"
      onClose={onClose}
      {...formProps}
    >
      <TextField label="Email" type="email" autoComplete="off" {...registerField('email')} />
    </FormDialog>
  );
}

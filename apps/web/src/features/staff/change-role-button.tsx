import { useUpdateMember } from '@foyer/api-client/members';
import type { Member } from '@foyer/contracts/households';
import { ROLE_LABELS, ROLES, roleSchema, STAFF_ROLES } from '@foyer/contracts/users';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { DialogButton } from '../../components/dialog-button';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { getPersonName } from '../households/person-labels';
import { useCommunity } from '../portal/community-context';
import { ExposedPassesBanner } from './exposed-passes-banner';
import { RoleSelect } from './role-select';

const roleFormSchema = z.object({ role: roleSchema });

interface ChangeRoleProps {
  member: Member;
  /** Only a member with a unit can become a resident. */
  hasUnit: boolean;
}

function ChangeRoleDialog({
  member,
  hasUnit,
  onClose,
}: ChangeRoleProps & { onClose: () => void }): ReactElement {
  const updateMember = useUpdateMember(useCommunity().id, member.id);
  const name = getPersonName(member);
  const { form, formProps, registerField } = useApiForm({
    schema: roleFormSchema,
    defaultValues: { role: member.role },
    onSubmit: async ({ role }) => {
      await updateMember.mutateAsync({ role });
      toast.success(`${name} is now a ${ROLE_LABELS[role].toLowerCase()}`);
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Change the role of ${name}`}
      description="It takes effect at once, on all of their devices."
      submitLabel="Change role"
      onClose={onClose}
      {...formProps}
    >
      <RoleSelect
        roles={hasUnit ? ROLES : STAFF_ROLES}
        selectedRole={form.watch('role')}
        {...registerField('role')}
      />
      <ExposedPassesBanner previousRole={member.role} newRole={form.watch('role')} />
    </FormDialog>
  );
}

export function ChangeRoleButton(props: ChangeRoleProps): ReactElement {
  return (
    <DialogButton renderDialog={(onClose) => <ChangeRoleDialog {...props} onClose={onClose} />}>
      Change role
    </DialogButton>
  );
}

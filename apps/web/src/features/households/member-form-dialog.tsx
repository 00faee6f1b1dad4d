import { useUpdateMember } from '@foyer/api-client/members';
import type { Member } from '@foyer/contracts/households';
import { hasMovedIn } from '@foyer/contracts/membership-period';
import { memberRecordSchema } from '@foyer/contracts/memberships';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { formatLocalDateValue } from '../../components/local-time-field';
import { formatPhone } from '../../components/text-format';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { CallPhoneField, DirectoryCheckbox } from './member-fields';
import { createMoveInSchema, MoveInField } from './move-in-field';

interface MemberFormDialogProps {
  member: Member;
  /** Adds the fields that only a member with a unit has. */
  hasUnit: boolean;
  onClose: () => void;
}

export function MemberFormDialog({
  member,
  hasUnit,
  onClose,
}: MemberFormDialogProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const updateMember = useUpdateMember(communityId, member.id);
  const { form, formProps, registerField } = useApiForm({
    schema: memberRecordSchema.extend({ startsAt: createMoveInSchema(timezone) }),
    defaultValues: {
      nameOnRecord: member.displayName,
      callPhone: formatPhone(member.callPhone) ?? '',
      listedInDirectory: member.listedInDirectory,
      startsAt: formatLocalDateValue(member.startsAt, timezone),
    },
    onSubmit: async (_input, changes) => {
      if (changes) await updateMember.mutateAsync(changes);
      onClose();
    },
  });

  return (
    <FormDialog title="Edit details" submitLabel="Save" onClose={onClose} {...formProps}>
      <TextField
        label="Name on record"
        hint="Staff and the access log use this name. Only a manager can change it."
        autoComplete="off"
        {...registerField('nameOnRecord')}
      />
      {hasUnit && <CallPhoneField {...registerField('callPhone')} />}
      {!hasMovedIn(member, new Date()) && <MoveInField {...registerField('startsAt')} />}
      {!member.hasAccount && <DirectoryCheckbox {...form.register('listedInDirectory')} />}
    </FormDialog>
  );
}

import { useAddExpectedResident, useUpdateExpectedResident } from '@foyer/api-client/households';
import { type ExpectedResident, expectedResidentInputSchema } from '@foyer/contracts/households';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { formatLocalDateValue } from '../../components/local-time-field';
import { useApiForm } from '../../components/use-api-form';
import { LOCALE_OPTIONS } from '../languages/locale-options';
import { useCommunity } from '../portal/community-context';
import { createMoveInSchema, MoveInField } from './move-in-field';

interface ResidentFormDialogProps {
  unitId: string;
  /** Omitted for a new resident. */
  resident?: ExpectedResident;
  onClose: () => void;
}

export function ResidentFormDialog({
  unitId,
  resident,
  onClose,
}: ResidentFormDialogProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const addResident = useAddExpectedResident(communityId, unitId);
  const updateResident = useUpdateExpectedResident(communityId);
  const { formProps, registerField } = useApiForm({
    schema: expectedResidentInputSchema.extend({ startsAt: createMoveInSchema(timezone) }),
    defaultValues: {
      displayName: resident?.displayName ?? '',
      email: resident?.email ?? '',
      phone: resident?.phone ?? '',
      locale: resident?.locale ?? null,
      startsAt: formatLocalDateValue(resident?.startsAt, timezone),
    },
    onSubmit: async (input, changes) => {
      if (!resident) await addResident.mutateAsync(input);
      else if (changes) await updateResident.mutateAsync({ residentId: resident.id, ...changes });
      onClose();
    },
  });

  return (
    <FormDialog
      title={resident ? 'Edit resident' : 'Add a resident'}
      description={
        resident
          ? 'Changing the email revokes an invite sent to the old address.'
          : 'Nothing is sent until you invite them.'
      }
      submitLabel={resident ? 'Save' : 'Add resident'}
      onClose={onClose}
      {...formProps}
    >
      <TextField label="Name" autoComplete="off" {...registerField('displayName')} />
      <TextField
        label="Email (optional)"
        type="email"
        autoComplete="off"
        {...registerField('email')}
      />
      <TextField
        label="Phone (optional)"
        type="tel"
        autoComplete="off"
        {...registerField('phone')}
      />
      <Select
        label="Language"
        hint="For their invite, letter, PIN card, notices and calls until they use the app."
        options={[{ value: '', label: 'Same as the community' }, ...LOCALE_OPTIONS]}
        {...registerField('locale', { setValueAs: (value) => value || null })}
      />
      <MoveInField {...registerField('startsAt')} />
    </FormDialog>
  );
}

import { useCreateKiosk, useUpdateKiosk } from '@foyer/api-client/kiosk-management';
import type { Door } from '@foyer/contracts/doors';
import { createKioskSchema, type Kiosk, kioskSettingsSchema } from '@foyer/contracts/kiosks';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { toRecordOption } from '../../components/options';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { DuplicateNameWarning } from './duplicate-name-warning';

const NAME_FIELD_PROPS = {
  label: 'Name',
  hint: 'Residents see it when a visitor calls.',
  placeholder: 'Front gate',
  autoComplete: 'off',
};

const PHONE_FIELD_PROPS = {
  label: 'After-hours number (optional)',
  hint: 'Visitors see it when they call the office.',
  type: 'tel',
  autoComplete: 'off',
};

const KEYPAD_ONLY_LABEL = 'Keypad only: takes PINs, with no directory or calls';

interface AddKioskDialogProps {
  /** The doors that have no kiosk. */
  doors: Door[];
  onCreated: (kiosk: Kiosk) => void;
  onClose: () => void;
}

export function AddKioskDialog({ doors, onCreated, onClose }: AddKioskDialogProps): ReactElement {
  const createKiosk = useCreateKiosk(useCommunity().id);
  const { form, formProps, registerField } = useApiForm({
    schema: createKioskSchema,
    defaultValues: { name: '', doorId: doors[0]?.id, afterHoursPhone: '', isKeypadOnly: false },
    onSubmit: async (input) => {
      onCreated(await createKiosk.mutateAsync(input));
      onClose();
    },
  });
  const kioskName = useWatch({ control: form.control, name: 'name' });

  return (
    <FormDialog title="Add a kiosk" submitLabel="Add kiosk" onClose={onClose} {...formProps}>
      <TextField {...NAME_FIELD_PROPS} {...registerField('name')} />
      <DuplicateNameWarning list="kiosks" name={kioskName} />
      <Select
        label="Door"
        hint="Residents open this door during a call."
        options={doors.map(toRecordOption)}
        {...registerField('doorId')}
      />
      <TextField {...PHONE_FIELD_PROPS} {...registerField('afterHoursPhone')} />
      <Checkbox label={KEYPAD_ONLY_LABEL} {...form.register('isKeypadOnly')} />
    </FormDialog>
  );
}

interface EditKioskDialogProps {
  kiosk: Kiosk;
  onClose: () => void;
}

export function EditKioskDialog({ kiosk, onClose }: EditKioskDialogProps): ReactElement {
  const updateKiosk = useUpdateKiosk(kiosk);
  const { form, formProps, registerField } = useApiForm({
    schema: kioskSettingsSchema,
    defaultValues: {
      name: kiosk.name,
      afterHoursPhone: kiosk.afterHoursPhone,
      isKeypadOnly: kiosk.isKeypadOnly,
    },
    onSubmit: async (_input, changes) => {
      if (changes) await updateKiosk.mutateAsync(changes);
      toast.success('Kiosk saved. Its tablet follows within a minute.');
      onClose();
    },
  });
  const kioskName = useWatch({ control: form.control, name: 'name' });

  return (
    <FormDialog title="Edit kiosk" submitLabel="Save" onClose={onClose} {...formProps}>
      <TextField {...NAME_FIELD_PROPS} {...registerField('name')} />
      <DuplicateNameWarning list="kiosks" deviceId={kiosk.id} name={kioskName} />
      <TextField {...PHONE_FIELD_PROPS} {...registerField('afterHoursPhone')} />
      <Checkbox label={KEYPAD_ONLY_LABEL} {...form.register('isKeypadOnly')} />
    </FormDialog>
  );
}

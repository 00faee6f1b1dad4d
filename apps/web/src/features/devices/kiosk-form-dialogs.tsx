import { useCreateKiosk, useUpdateKiosk } from '@foyer/api-client/kiosk-management';
import type { Door } from '@foyer/contracts/doors';
import { createKioskSchema, type Kiosk, updateKioskSchema } from '@foyer/contracts/kiosks';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { DuplicateNameWarning } from './duplicate-name-warning';

const NAME_FIELD_PROPS = {
  label: 'Name',
  hint: 'Residents see it when a visitor calls.',
  placeholder: 'Front gate',
  autoComplete: 'off',
};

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
    defaultValues: { name: '', doorId: doors[0]?.id },
    onSubmit: async (input) => onCreated(await createKiosk.mutateAsync(input)),
  });
  const kioskName = useWatch({ control: form.control, name: 'name' });

  return (
    <FormDialog title="Add a kiosk" submitLabel="Add kiosk" onClose={onClose} {...formProps}>
      <TextField {...NAME_FIELD_PROPS} {...registerField('name')} />
      <DuplicateNameWarning list="kiosks" name={kioskName} />
      <Select
        label="Door"
        hint="Residents open this door during a call."
        options={doors.map(({ id, name }) => ({ value: id, label: name }))}
        {...registerField('doorId')}
      />
    </FormDialog>
  );
}

interface RenameKioskDialogProps {
  kiosk: Kiosk;
  onClose: () => void;
}

export function RenameKioskDialog({ kiosk, onClose }: RenameKioskDialogProps): ReactElement {
  const updateKiosk = useUpdateKiosk(kiosk);
  const { form, formProps, registerField } = useApiForm({
    schema: updateKioskSchema,
    defaultValues: { name: kiosk.name },
    onSubmit: async (input) => {
      await updateKiosk.mutateAsync(input);
      toast.success('Kiosk renamed');
      onClose();
    },
  });
  const kioskName = useWatch({ control: form.control, name: 'name' });

  return (
    <FormDialog title="Rename kiosk" submitLabel="Save" onClose={onClose} {...formProps}>
      <TextField {...NAME_FIELD_PROPS} {...registerField('name')} />
      <DuplicateNameWarning list="kiosks" deviceId={kiosk.id} name={kioskName} />
    </FormDialog>
  );
}

import { DOOR_AUDIENCES } from '@foyer/contracts/door-access';
import { type CreateDoorInput, createDoorSchema, type Door } from '@foyer/contracts/doors';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { BuildingField } from '../buildings/building-field';
import { AUDIENCE_LABELS } from './door-audience';

const AUDIENCE_OPTIONS = DOOR_AUDIENCES.map((value) => ({ value, label: AUDIENCE_LABELS[value] }));

interface DoorFormDialogProps {
  /** Omitted for a new door. */
  door?: Door;
  onSubmit: (input: CreateDoorInput) => Promise<void>;
  onClose: () => void;
}

export function DoorFormDialog({ door, onSubmit, onClose }: DoorFormDialogProps): ReactElement {
  const { form, formProps, registerField } = useApiForm({
    schema: createDoorSchema,
    defaultValues: {
      name: door?.name ?? '',
      audience: door?.audience ?? 'all_residents',
      building: door?.building ?? '',
    },
    // An unchanged name is not sent, because someone may have renamed the building meanwhile.
    onSubmit: (input): Promise<void> =>
      onSubmit({ ...input, building: buildingState.isDirty ? input.building : undefined }),
  });
  const { field: buildingField, fieldState: buildingState } = useController({
    control: form.control,
    name: 'building',
  });
  const audience = useWatch({ control: form.control, name: 'audience' });

  return (
    <FormDialog
      title={door ? 'Edit door' : 'Add a door'}
      submitLabel={door ? 'Save' : 'Add door'}
      onClose={onClose}
      {...formProps}
    >
      <TextField
        label="Name"
        hint="Residents see it on their door tiles."
        placeholder="Main entrance"
        autoComplete="off"
        {...registerField('name')}
      />
      <Select
        label="Who may open it"
        hint={
          door
            ? 'A change also applies to keys already shared and to Bluetooth unlocking.'
            : 'Managers may open every door.'
        }
        options={AUDIENCE_OPTIONS}
        {...registerField('audience')}
      />
      {audience === 'building' && (
        <BuildingField
          emptyLabel="Choose a building"
          newBuildingHint="No resident can open this door until the building has units."
          value={buildingField.value ?? ''}
          error={buildingState.error?.message}
          controlRef={buildingField.ref}
          onChange={(name) => buildingField.onChange(name)}
        />
      )}
    </FormDialog>
  );
}

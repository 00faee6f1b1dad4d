import { DOOR_KINDS } from '@foyer/contracts/door-settings';
import {
  type CreateDoorInput,
  createDoorSchema,
  type Door,
  type UpdateDoorInput,
} from '@foyer/contracts/doors';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { toOptions } from '../../components/options';
import { useApiForm } from '../../components/use-api-form';
import { BuildingField } from '../buildings/building-field';
import { AUDIENCE_LABELS } from './door-audience';
import { DOOR_KIND_APPEARANCES } from './door-kinds';
import { DuplicateNameWarning } from './duplicate-name-warning';

const KIND_OPTIONS = DOOR_KINDS.map((value) => ({
  value,
  label: DOOR_KIND_APPEARANCES[value].label,
}));

interface DoorFormDialogProps {
  /** Omitted for a new door. */
  door?: Door;
  onSubmit: (input: CreateDoorInput, changes: UpdateDoorInput | undefined) => Promise<void>;
  onClose: () => void;
}

export function DoorFormDialog({ door, onSubmit, onClose }: DoorFormDialogProps): ReactElement {
  const { form, formProps, registerField } = useApiForm({
    schema: createDoorSchema,
    defaultValues: {
      name: door?.name ?? '',
      kind: door?.kind ?? 'entrance',
      isShareable: door?.isShareable ?? true,
      audience: door?.audience ?? 'all_residents',
      building: door?.building ?? '',
    },
    onSubmit: (input, changes) => onSubmit(input, changes).then(onClose),
  });
  const { field: buildingField, fieldState: buildingState } = useController({
    control: form.control,
    name: 'building',
  });
  const [doorName, audience] = useWatch({ control: form.control, name: ['name', 'audience'] });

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
      <DuplicateNameWarning list="doors" deviceId={door?.id} name={doorName} />
      <Select
        label="Kind"
        hint="It sets the icon. Entrances and gates count as ways home."
        options={KIND_OPTIONS}
        {...registerField('kind')}
      />
      <Select
        label="Who may open it"
        hint={
          door
            ? 'A change also applies to keys already shared and to Bluetooth unlocking.'
            : 'Managers may open every door.'
        }
        options={toOptions(AUDIENCE_LABELS)}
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
      <Checkbox label="Residents may share it with guests" {...form.register('isShareable')} />
    </FormDialog>
  );
}

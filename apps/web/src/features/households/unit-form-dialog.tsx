import { useCreateUnit, useUpdateUnit } from '@foyer/api-client/households';
import { type Unit, unitFormSchema } from '@foyer/contracts/units';
import { TextArea } from '@foyer/web-ui/text-area';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { BuildingField } from '../buildings/building-field';
import { useCommunity } from '../portal/community-context';

interface UnitFormDialogProps {
  /** Omitted for a new unit. */
  unit?: Unit;
  onCreated?: (unit: Unit) => void;
  onClose: () => void;
}

/** react-hook-form passes the default value through this too. */
function parseFloor(value: string | number | null): number | null {
  return String(value ?? '').trim() === '' ? null : Number(value);
}

export function UnitFormDialog({ unit, onCreated, onClose }: UnitFormDialogProps): ReactElement {
  const communityId = useCommunity().id;
  const createUnit = useCreateUnit(communityId);
  const updateUnit = useUpdateUnit(communityId);
  const { form, formProps, registerField } = useApiForm({
    schema: unitFormSchema,
    defaultValues: unit ?? { label: '', building: '', floor: null, directionsText: '' },
    onSubmit: async (input, changes) => {
      if (!unit) {
        const newUnit = await createUnit.mutateAsync(input);
        onCreated?.(newUnit);
      } else if (changes) {
        await updateUnit.mutateAsync({ unitId: unit.id, ...changes });
      }
      onClose();
    },
  });
  const { field: buildingField, fieldState: buildingState } = useController({
    control: form.control,
    name: 'building',
  });

  function setBuilding(name: string, isNewBuilding: boolean): void {
    form.setValue('isNewBuilding', isNewBuilding || undefined);
    buildingField.onChange(name);
  }

  return (
    <FormDialog
      title={unit ? 'Edit unit' : 'Add a unit'}
      submitLabel={unit ? 'Save' : 'Add unit'}
      onClose={onClose}
      {...formProps}
    >
      <div className="grid items-start gap-4 sm:grid-cols-2">
        <TextField label="Unit number" autoComplete="off" {...registerField('label')} />
        <TextField
          label="Floor (optional)"
          autoComplete="off"
          {...registerField('floor', { setValueAs: parseFloor })}
        />
      </div>
      <BuildingField
        emptyLabel="No building"
        hint="Decides which building’s doors the residents may open."
        newBuildingHint={
          unit?.building &&
          `This unit will lose the doors of ${unit.building}. To rename a building, use Buildings instead.`
        }
        value={buildingField.value ?? ''}
        error={buildingState.error?.message}
        controlRef={buildingField.ref}
        onChange={setBuilding}
      />
      <TextArea
        label="Directions for guests (optional)"
        hint="One step per line. Residents can change them; a move-out brings yours back."
        {...registerField('directionsText')}
      />
    </FormDialog>
  );
}

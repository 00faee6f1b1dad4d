import { useSaveUnit } from '@foyer/api-client/households';
import { createUnitSchema, type Unit } from '@foyer/contracts/units';
import { TextArea } from '@foyer/web-ui/text-area';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';

interface UnitFormDialogProps {
  /** Omitted for a new unit. */
  unit?: Unit;
  onSaved: (unit: Unit) => void;
  onClose: () => void;
}

/** react-hook-form passes the default value through this too. */
function parseFloor(value: string | number | null): number | null {
  return String(value ?? '').trim() === '' ? null : Number(value);
}

export function UnitFormDialog({ unit, onSaved, onClose }: UnitFormDialogProps): ReactElement {
  const saveUnit = useSaveUnit(useCommunity().id, unit?.id);
  const { formProps, registerField } = useApiForm({
    schema: createUnitSchema,
    defaultValues: unit ?? { label: '', building: '', floor: null, directionsText: '' },
    onSubmit: async (input) => onSaved(await saveUnit.mutateAsync(input)),
  });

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
      <TextField
        label="Building (optional)"
        hint="Decides which building’s doors the residents may open."
        autoComplete="off"
        {...registerField('building')}
      />
      <TextArea
        label="Directions for guests (optional)"
        hint="One step per line. Residents can change them; a move-out brings yours back."
        {...registerField('directionsText')}
      />
    </FormDialog>
  );
}

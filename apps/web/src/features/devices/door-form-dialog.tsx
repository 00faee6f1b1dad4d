import { useBuildings } from '@foyer/api-client/buildings';
import { DOOR_AUDIENCES } from '@foyer/contracts/door-access';
import { type CreateDoorInput, createDoorSchema, type Door } from '@foyer/contracts/doors';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { QueryView } from '../../components/query-view';
import { useApiForm } from '../../components/use-api-form';
import { useCommunity } from '../portal/community-context';
import { AUDIENCE_LABELS } from './door-audience';

const AUDIENCE_OPTIONS = DOOR_AUDIENCES.map((value) => ({ value, label: AUDIENCE_LABELS[value] }));

interface DoorFormDialogProps {
  /** Omitted for a new door. */
  door?: Door;
  onSubmit: (input: CreateDoorInput) => Promise<void>;
  onClose: () => void;
}

/** Keeps the door's building selectable after its last unit has moved to another building. */
function getBuildingOptions(buildings: string[], door?: Door): { value: string; label: string }[] {
  const names = new Set(['', ...buildings, door?.building ?? '']);
  return [...names].map((name) => ({ value: name, label: name || 'Choose a building' }));
}

export function DoorFormDialog({ door, onSubmit, onClose }: DoorFormDialogProps): ReactElement {
  const buildingsQuery = useBuildings(useCommunity().id);
  const { form, formProps, registerField } = useApiForm({
    schema: createDoorSchema,
    defaultValues: {
      name: door?.name ?? '',
      audience: door?.audience ?? 'all_residents',
      building: door?.building ?? '',
    },
    onSubmit,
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
        <QueryView query={buildingsQuery}>
          {(buildings) => (
            <Select
              label="Building"
              hint={
                buildings.length === 0
                  ? 'Buildings appear here once their units are added.'
                  : undefined
              }
              options={getBuildingOptions(buildings, door)}
              {...registerField('building')}
            />
          )}
        </QueryView>
      )}
    </FormDialog>
  );
}

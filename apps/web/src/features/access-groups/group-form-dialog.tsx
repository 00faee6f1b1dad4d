import {
  type AccessGroup,
  type CreateAccessGroupInput,
  createAccessGroupSchema,
  type UpdateAccessGroupInput,
} from '@foyer/contracts/access-groups';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';

interface GroupFormDialogProps {
  /** Omitted for a new group. */
  group?: AccessGroup;
  doors: Door[];
  onSubmit: (
    input: CreateAccessGroupInput,
    changes: UpdateAccessGroupInput | undefined,
  ) => Promise<void>;
  onClose: () => void;
}

export function GroupFormDialog({
  group,
  doors,
  onSubmit,
  onClose,
}: GroupFormDialogProps): ReactElement {
  const { form, formProps, registerField } = useApiForm({
    schema: createAccessGroupSchema,
    defaultValues: { name: group?.name ?? '', doorIds: group?.doorIds ?? [] },
    onSubmit,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'doorIds' });
  const sharedDoor = doors.find(
    ({ id, audience }) => field.value.includes(id) && audience === 'all_residents',
  );

  function setDoorSelected(doorId: string, isSelected: boolean): void {
    field.onChange(
      isSelected ? [...field.value, doorId] : field.value.filter((id) => id !== doorId),
    );
  }

  return (
    <FormDialog
      title={group ? 'Edit group' : 'Add a group'}
      submitLabel={group ? 'Save' : 'Add group'}
      onClose={onClose}
      {...formProps}
    >
      <TextField
        label="Name"
        placeholder="Paid parking"
        autoComplete="off"
        {...registerField('name')}
      />
      <fieldset className="min-w-0 text-sm">
        <legend className="font-semibold">Doors</legend>
        {doors.length === 0 && (
          <p className="mt-2 text-text-muted">Add doors under Doors and kiosks first.</p>
        )}
        {doors.map(({ id, name }) => (
          <Checkbox
            key={id}
            label={name}
            checked={field.value.includes(id)}
            onChange={(event) => setDoorSelected(id, event.target.checked)}
          />
        ))}
      </fieldset>
      {fieldState.error && <Banner tone="danger">{fieldState.error.message}</Banner>}
      {sharedDoor && (
        <Banner tone="warning" title={`All residents can already open ${sharedDoor.name}`}>
          To keep it for this group, edit the door and choose “Managers and access groups only”.
        </Banner>
      )}
    </FormDialog>
  );
}

import {
  type AccessGroup,
  type CreateAccessGroupInput,
  createAccessGroupSchema,
  type UpdateAccessGroupInput,
} from '@foyer/contracts/access-groups';
import type { Door } from '@foyer/contracts/doors';
import { Banner } from '@foyer/web-ui/banner';
import { CheckboxGroup } from '@foyer/web-ui/checkbox-group';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FormDialog } from '../../components/form-dialog';
import { toRecordOption } from '../../components/options';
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
    onSubmit: (input, changes) => onSubmit(input, changes).then(onClose),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'doorIds' });
  const sharedDoor = doors.find(
    ({ id, audience }) => field.value.includes(id) && audience === 'all_residents',
  );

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
      <CheckboxGroup
        label="Doors"
        hint={doors.length === 0 ? 'Add doors under Doors and kiosks first.' : undefined}
        error={fieldState.error?.message}
        options={doors.map(toRecordOption)}
        value={field.value}
        onChange={field.onChange}
      />
      {sharedDoor && (
        <Banner tone="warning" title={`All residents can already open ${sharedDoor.name}`}>
          To keep it for this group, edit the door and choose “Managers and access groups only”.
        </Banner>
      )}
    </FormDialog>
  );
}

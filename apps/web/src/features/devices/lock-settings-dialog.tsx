import { createDoorSchema, type Door } from '@foyer/contracts/doors';
import { Switch } from '@foyer/web-ui/switch';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { useApiForm } from '../../components/use-api-form';
import { useSaveDoor } from './use-save-door';

const { pulseDurationMs, maxOpenSeconds } = createDoorSchema.shape;
const secondsSchema = z.string().transform((text) => Number(text.replace(',', '.')));

/** Both times are typed in seconds. */
const lockFormSchema = z.object({
  pulseDurationMs: secondsSchema
    .transform((seconds) => Math.round(seconds * 1000))
    .pipe(pulseDurationMs.unwrap()),
  isContinuousDuty: z.boolean(),
  hasSensor: z.boolean(),
  maxOpenSeconds: secondsSchema.pipe(maxOpenSeconds.unwrap()),
});

interface LockSettingsDialogProps {
  door: Door;
  onClose: () => void;
}

export function LockSettingsDialog({ door, onClose }: LockSettingsDialogProps): ReactElement {
  const saveDoor = useSaveDoor(door);
  const { form, formProps, registerField } = useApiForm({
    schema: lockFormSchema,
    defaultValues: {
      pulseDurationMs: String(door.pulseDurationMs / 1000),
      isContinuousDuty: door.isContinuousDuty,
      hasSensor: door.hasSensor,
      maxOpenSeconds: String(door.maxOpenSeconds),
    },
    onSubmit: (_input, changes) => saveDoor(changes).then(onClose),
  });
  const { errors } = form.formState;
  const { field: dutyField } = useController({ control: form.control, name: 'isContinuousDuty' });
  const { field: sensorField } = useController({ control: form.control, name: 'hasSensor' });

  return (
    <FormDialog title="Edit lock" submitLabel="Save" onClose={onClose} {...formProps}>
      <TextField
        label="Release time in seconds"
        hint="From 0.2 to 30. A gate or garage opener needs a short contact, and a wheelchair user more than 5 seconds."
        inputMode="decimal"
        autoComplete="off"
        {...registerField('pulseDurationMs')}
      />
      <Switch
        label="Rated for continuous duty"
        hint="Needed to hold the door open. Ask your installer: any other lock overheats. Turning this off removes the door’s holds."
        checked={dutyField.value}
        onCheckedChange={dutyField.onChange}
      />
      <Switch
        label="Door sensor"
        hint="A contact on the relay’s input tells whether the door is open."
        checked={sensorField.value}
        onCheckedChange={sensorField.onChange}
      />
      {(sensorField.value || errors.maxOpenSeconds) && (
        <TextField
          label="Seconds open before staff are alerted"
          inputMode="numeric"
          autoComplete="off"
          {...registerField('maxOpenSeconds')}
        />
      )}
    </FormDialog>
  );
}

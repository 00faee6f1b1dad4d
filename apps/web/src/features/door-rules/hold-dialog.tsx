import { useSetDoorMode } from '@foyer/api-client/door-modes';
import type { Door } from '@foyer/contracts/doors';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { addHours } from 'date-fns/addHours';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { LocalTimeField } from '../../components/local-time-field';
import { useApiForm } from '../../components/use-api-form';
import { formatTimeZoneNote } from '../portal/time-zone-note';

export function HoldDialog({ door, onClose }: { door: Door; onClose: () => void }): ReactElement {
  const setDoorMode = useSetDoorMode(door.communityId);
  const { formProps, registerField } = useApiForm({
    schema: z.object({ endsAt: createLocalTimeSchema(door.timeZone) }),
    defaultValues: { endsAt: formatLocalTime(addHours(new Date(), 1), door.timeZone) },
    onSubmit: async ({ endsAt }) => {
      await setDoorMode.mutateAsync({
        doorId: door.id,
        mode: 'held_open',
        expectedMode: 'normal',
        endsAt,
      });
      onClose();
    },
  });

  return (
    <FormDialog
      title={`Hold ${door.name} open`}
      description="Anyone can walk in, and the access log won’t show who did."
      submitLabel="Hold open"
      onClose={onClose}
      {...formProps}
    >
      <LocalTimeField
        label="Locks again at"
        hint={formatTimeZoneNote(door.timeZone)}
        {...registerField('endsAt')}
      />
    </FormDialog>
  );
}

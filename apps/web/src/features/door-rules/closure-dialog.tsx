import { useSetDoorMode } from '@foyer/api-client/door-modes';
import { type Door, setDoorModeSchema } from '@foyer/contracts/doors';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { Banner } from '@foyer/web-ui/banner';
import { TextArea } from '@foyer/web-ui/text-area';
import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { LocalTimeField } from '../../components/local-time-field';
import { useApiForm } from '../../components/use-api-form';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { useEntranceWarning } from './use-entrance-warning';

export function ClosureDialog({
  door,
  onClose,
}: {
  door: Door;
  onClose: () => void;
}): ReactElement {
  const setDoorMode = useSetDoorMode(door.communityId);
  const endsAtSchema = createLocalTimeSchema(door.timeZone);
  const { form, formProps, registerField } = useApiForm({
    schema: z.object({ endsAt: endsAtSchema, note: setDoorModeSchema.shape.note }),
    defaultValues: { endsAt: formatLocalTime(addDays(new Date(), 1), door.timeZone), note: '' },
    onSubmit: async (closure) => {
      await setDoorMode.mutateAsync({
        doorId: door.id,
        mode: 'closed',
        expectedMode: 'normal',
        ...closure,
      });
      onClose();
    },
  });
  const typedEnd = endsAtSchema.safeParse(useWatch({ control: form.control, name: 'endsAt' }));
  const warning = useEntranceWarning({
    ...door,
    closure: { endsAt: typedEnd.data ?? null, note: null },
  });

  return (
    <FormDialog
      title={`Close ${door.name}`}
      description="Residents and their guests can’t open it until it reopens. Staff still can."
      submitLabel={warning ? 'Close anyway' : 'Close door'}
      onClose={onClose}
      {...formProps}
    >
      {warning && <Banner tone="warning">{warning}</Banner>}
      <LocalTimeField
        label="Reopens at"
        hint={formatTimeZoneNote(door.timeZone)}
        {...registerField('endsAt')}
      />
      <TextArea
        label="Note"
        hint="Residents see it on the door’s tile, and visitors on its kiosk."
        rows={2}
        {...registerField('note')}
      />
    </FormDialog>
  );
}

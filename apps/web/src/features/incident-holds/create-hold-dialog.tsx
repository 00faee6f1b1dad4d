import { useAccessLogOptions } from '@foyer/api-client/access-log';
import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { useCreateIncidentHold } from '@foyer/api-client/incident-holds';
import {
  type CreateIncidentHoldInput,
  createIncidentHoldSchema,
  MAX_HOLD_RANGE_DAYS,
} from '@foyer/contracts/incident-holds';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import { addMinutes } from 'date-fns/addMinutes';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { formatLocalDateValue, LocalTimeField } from '../../components/local-time-field';
import { toRecordOption } from '../../components/options';
import { QueryView } from '../../components/query-view';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';
import { createHoldEndSchema, HoldEndField } from './hold-end-field';

export type HoldScope = Partial<Pick<CreateIncidentHoldInput, 'doorId' | 'from' | 'to'>>;

type FormValues = Omit<CreateIncidentHoldInput, 'requestId'>;

function createFormSchema(timeZone: string): z.ZodType<FormValues, FormValues> {
  return z
    .object({
      doorId: z.string(),
      from: createLocalTimeSchema(timeZone),
      to: createLocalTimeSchema(timeZone),
      reason: z.string(),
      endsAt: createHoldEndSchema(timeZone),
    })
    .pipe(createIncidentHoldSchema);
}

interface CreateHoldDialogProps {
  initialScope: HoldScope;
  onClose: () => void;
}

export function CreateHoldDialog({ initialScope, onClose }: CreateHoldDialogProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const optionsQuery = useAccessLogOptions(communityId);
  const createHold = useIdempotentRequest({
    sendRequest: useCreateIncidentHold(communityId).mutateAsync,
    matchesInput: hasFieldValues,
  });
  const [now] = useState(() => new Date());
  const { formProps, registerField } = useApiForm({
    schema: createFormSchema(timezone),
    defaultValues: {
      doorId: initialScope.doorId ?? '',
      from: formatLocalTime(initialScope.from ?? subDays(now, 1), timezone),
      to: formatLocalTime(initialScope.to ?? addMinutes(now, 1), timezone),
      reason: '',
      endsAt: formatLocalDateValue(addYears(now, 1), timezone),
    },
    onSubmit: async (input) => {
      await createHold(input);
      toast.success('Records held. You can download them under Privacy.');
      onClose();
    },
  });

  return (
    <FormDialog
      title="Hold records for an incident"
      description={`A hold covers one door for up to ${MAX_HOLD_RANGE_DAYS} days. ${formatTimeZoneNote(timezone)}`}
      submitLabel="Create hold"
      onClose={onClose}
      {...formProps}
    >
      <QueryView query={optionsQuery}>
        {({ doors }) => (
          <Select
            label="Door"
            options={[{ value: '', label: 'Choose a door' }, ...doors.map(toRecordOption)]}
            {...registerField('doorId')}
          />
        )}
      </QueryView>
      <LocalTimeField label="From" {...registerField('from')} />
      <LocalTimeField label="Until" {...registerField('to')} />
      <TextField
        label="Reason"
        hint="The audit log keeps it, so give a case number rather than a name."
        autoComplete="off"
        {...registerField('reason')}
      />
      <HoldEndField {...registerField('endsAt')} />
    </FormDialog>
  );
}

import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { useCreatePass } from '@foyer/api-client/passes';
import type { Door } from '@foyer/contracts/doors';
import { getPresetWindow, toIsoWindow } from '@foyer/contracts/key-presets';
import { createLocalTimeSchema, formatLocalTime } from '@foyer/contracts/local-time';
import {
  DEFAULT_PASS_HOURS,
  listPresetDoorIds,
  PASS_PRESETS,
  PASS_PURPOSE_OPTIONS,
} from '@foyer/contracts/pass-presets';
import { type CreatePassInput, createPassSchema, type PassPurpose } from '@foyer/contracts/passes';
import { Checkbox } from '@foyer/web-ui/checkbox';
import { CheckboxGroup } from '@foyer/web-ui/checkbox-group';
import { FieldMessage } from '@foyer/web-ui/field';
import { Select } from '@foyer/web-ui/select';
import { TextField } from '@foyer/web-ui/text-field';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '../../components/form-dialog';
import { LocalTimeField } from '../../components/local-time-field';
import { toRecordOption } from '../../components/options';
import { useApiForm } from '../../components/use-api-form';
import { useIdempotentRequest } from '../../components/use-idempotent-request';
import { WeeklyHoursFields } from '../../components/weekly-hours-fields';
import { useCommunity } from '../portal/community-context';
import { formatTimeZoneNote } from '../portal/time-zone-note';

function getPresetValues(purpose: PassPurpose, doors: Door[], timeZone: string): CreatePassInput {
  const { duration, weeklyHours } = PASS_PRESETS[purpose];
  const { startsAt, endsAt } = getPresetWindow(duration, timeZone, new Date());
  return {
    purpose,
    holderName: '',
    doorIds: listPresetDoorIds(purpose, doors),
    startsAt: formatLocalTime(startsAt, timeZone),
    endsAt: formatLocalTime(endsAt, timeZone),
    singleUse: false,
    weeklyHours,
  };
}

interface IssuePassDialogProps {
  doors: Door[];
  onIssued: (passId: string) => void;
  onClose: () => void;
}

export function IssuePassDialog({ doors, onIssued, onClose }: IssuePassDialogProps): ReactElement {
  const { id: communityId, timezone } = useCommunity();
  const [hasEditedWindow, setHasEditedWindow] = useState(false);

  /** An unedited window counts from `issuedAt`, not from when the form was opened. */
  function resolveWindow(input: CreatePassInput, issuedAt: Date): CreatePassInput {
    if (hasEditedWindow) return input;
    const { duration } = PASS_PRESETS[input.purpose];
    return { ...input, ...toIsoWindow(getPresetWindow(duration, timezone, issuedAt)) };
  }

  const createPass = useIdempotentRequest({
    sendRequest: useCreatePass(communityId).mutateAsync,
    matchesInput: (pass, input) =>
      hasFieldValues(pass, resolveWindow(input, new Date(pass.startsAt))),
  });
  const { form, formProps, registerField } = useApiForm({
    schema: z.object({
      ...createPassSchema.shape,
      startsAt: createLocalTimeSchema(timezone),
      endsAt: createLocalTimeSchema(timezone),
    }),
    defaultValues: getPresetValues('carrier', doors, timezone),
    onSubmit: async (input) => {
      const pass = await createPass(resolveWindow(input, new Date()));
      onClose();
      onIssued(pass.id);
    },
  });
  const { control } = form;
  const { errors } = form.formState;
  const purpose = useWatch({ control, name: 'purpose' });
  const doorIds = useController({ control, name: 'doorIds' }).field;
  const weeklyHours = useController({ control, name: 'weeklyHours' }).field;
  const windowOptions = { onChange: () => setHasEditedWindow(true) };

  function applyPreset(newPurpose: PassPurpose): void {
    const holderName = form.getValues('holderName');
    form.reset(
      { ...getPresetValues(newPurpose, doors, timezone), holderName },
      { keepDefaultValues: true },
    );
    setHasEditedWindow(false);
  }

  return (
    <FormDialog title="Issue a pass" submitLabel="Issue pass" onClose={onClose} {...formProps}>
      <Select
        label="Kind"
        hint={purpose && PASS_PRESETS[purpose].description}
        options={PASS_PURPOSE_OPTIONS}
        {...registerField('purpose', { onChange: ({ target }) => applyPreset(target.value) })}
      />
      <TextField
        label="Who is it for?"
        placeholder="Person or company"
        autoComplete="off"
        {...registerField('holderName')}
      />
      <CheckboxGroup
        label="Doors"
        isInline
        hint={doors.length === 0 ? 'There are no doors to choose from yet.' : undefined}
        error={errors.doorIds?.message}
        options={doors.map(toRecordOption)}
        value={doorIds.value}
        onChange={doorIds.onChange}
      />
      <LocalTimeField
        label="Starts"
        hint={formatTimeZoneNote(timezone)}
        {...registerField('startsAt', windowOptions)}
      />
      <LocalTimeField
        label="Ends"
        hint="Up to a year after the start."
        {...registerField('endsAt', windowOptions)}
      />
      <div className="space-y-2">
        <Checkbox
          label="Only on certain days and hours"
          checked={Boolean(weeklyHours.value)}
          onChange={({ target }) =>
            weeklyHours.onChange(target.checked ? DEFAULT_PASS_HOURS : null)
          }
        />
        {weeklyHours.value && (
          <WeeklyHoursFields
            period={weeklyHours.value}
            onChange={weeklyHours.onChange}
            errors={errors.weeklyHours}
          />
        )}
        <FieldMessage error={errors.weeklyHours?.message} />
      </div>
    </FormDialog>
  );
}

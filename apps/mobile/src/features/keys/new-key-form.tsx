import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { useCreateKey } from '@foyer/api-client/keys';
import type { Door } from '@foyer/contracts/doors';
import { DELIVERY_DURATION_MINUTES } from '@foyer/contracts/key-state';
import { findKeyWindowError, getLatestKeyEnd, type KeyWindow } from '@foyer/contracts/key-window';
import { createKeySchema } from '@foyer/contracts/keys';
import { findWeeklyHoursError, type WeeklyHours } from '@foyer/contracts/weekly-hours';
import { FormScreen, MultiChipGroup, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';
import { shareKeyLink } from './key-link-actions';
import { getPresetWindow, type KeyPreset } from './key-presets';
import { KeyWindowFields } from './key-window-fields';
import { WeeklyHoursFields } from './weekly-hours-fields';

const INITIAL_PRESET: KeyPreset = 'two_hours';
const INITIAL_WEEKLY_HOURS: WeeklyHours = { weekdays: [], startTime: '09:00', endTime: '17:00' };

function parseWindow(startsAt: string, endsAt: string): KeyWindow {
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

function createFormSchema(timeZone: string): typeof createKeySchema {
  return createKeySchema.superRefine(({ startsAt, endsAt, weeklyHours }, context) => {
    const keyWindow = parseWindow(startsAt, endsAt);
    const messageByField = {
      endsAt: findKeyWindowError(keyWindow, timeZone, new Date()),
      weeklyHours: findWeeklyHoursError(weeklyHours, keyWindow, timeZone, new Date()),
    };
    for (const [fieldName, message] of Object.entries(messageByField)) {
      if (message) context.addIssue({ code: 'custom', path: [fieldName], message });
    }
  });
}

export function NewKeyForm({ doors }: { doors: Door[] }): ReactElement {
  const { community } = useCurrentMembership();
  const createKey = useIdempotentRequest({
    sendRequest: useCreateKey(community.id).mutateAsync,
    matchesInput: hasFieldValues,
  });
  const [preset, setPreset] = useState<KeyPreset | null>(INITIAL_PRESET);
  const [initialWindow] = useState(() =>
    getPresetWindow(INITIAL_PRESET, community.timezone, new Date()),
  );
  const { form, screenProps } = useModalForm({
    schema: createFormSchema(community.timezone),
    defaultValues: {
      holderName: '',
      doorIds: doors.slice(0, 1).map((door) => door.id),
      startsAt: initialWindow.startsAt.toISOString(),
      endsAt: initialWindow.endsAt.toISOString(),
      singleUse: false,
    },
    onSubmit: async (input) => {
      const sharedKey = await createKey(input);
      // iOS presents the share sheet from this modal, and closing the modal would dismiss both.
      await shareKeyLink(sharedKey, community);
    },
  });
  const { control } = form;
  const doorIds = useController({ control, name: 'doorIds' });
  const startsAt = useController({ control, name: 'startsAt' });
  const endsAt = useController({ control, name: 'endsAt' });
  const singleUse = useController({ control, name: 'singleUse' });
  const delivery = useController({ control, name: 'delivery' });
  const weeklyHours = useController({ control, name: 'weeklyHours' });
  const keyWindow = parseWindow(startsAt.field.value, endsAt.field.value);

  function changeWindow(newWindow: KeyWindow, newPreset: KeyPreset | null): void {
    setPreset(newPreset);
    startsAt.field.onChange(newWindow.startsAt.toISOString());
    endsAt.field.onChange(newWindow.endsAt.toISOString());
  }

  function toggleSingleUse(isOn: boolean): void {
    if (delivery.field.value) delivery.field.onChange(false);
    singleUse.field.onChange(isOn);
  }

  function toggleDelivery(isOn: boolean): void {
    if (singleUse.field.value) singleUse.field.onChange(false);
    delivery.field.onChange(isOn);
  }

  function toggleWeeklyHours(isOn: boolean): void {
    weeklyHours.field.onChange(isOn ? INITIAL_WEEKLY_HOURS : null);
    if (!preset) return;
    // No preset lasts a week, so weekly hours extend its window for as long as they are on.
    const presetWindow = getPresetWindow(preset, community.timezone, new Date());
    const latestEnd = getLatestKeyEnd(presetWindow.startsAt, community.timezone);
    changeWindow(isOn ? { ...presetWindow, endsAt: latestEnd } : presetWindow, preset);
  }

  return (
    <FormScreen {...screenProps} submitLabel="Create and share">
      <FormTextField
        control={control}
        name="holderName"
        label="Who is it for?"
        placeholder="Guest or company name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <MultiChipGroup
        label="Doors"
        options={doors.map((door) => ({ value: door.id, label: door.name }))}
        values={doorIds.field.value}
        onChange={doorIds.field.onChange}
        error={doorIds.fieldState.error?.message}
      />
      <KeyWindowFields
        value={keyWindow}
        onChange={changeWindow}
        preset={preset}
        hasPresets={!weeklyHours.field.value}
        error={endsAt.fieldState.error?.message}
      />
      <RowGroup>
        <SwitchRow
          title="Weekly hours"
          subtitle="Works only on the days and hours you choose"
          icon="repeat-outline"
          value={Boolean(weeklyHours.field.value)}
          onValueChange={toggleWeeklyHours}
        />
      </RowGroup>
      {weeklyHours.field.value && (
        <WeeklyHoursFields
          value={weeklyHours.field.value}
          onChange={weeklyHours.field.onChange}
          error={weeklyHours.fieldState.error?.message}
        />
      )}
      <RowGroup>
        <SwitchRow
          title="Single use"
          subtitle="Opens one door, one time"
          icon="flash-outline"
          value={singleUse.field.value ?? false}
          onValueChange={toggleSingleUse}
        />
        <SwitchRow
          title="Delivery"
          subtitle={`Ends ${DELIVERY_DURATION_MINUTES} minutes after the first door opens`}
          icon="cube-outline"
          value={delivery.field.value ?? false}
          onValueChange={toggleDelivery}
        />
      </RowGroup>
    </FormScreen>
  );
}

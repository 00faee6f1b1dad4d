import { hasFieldValues } from '@foyer/api-client/has-field-values';
import { getPresetWindow, toIsoWindow, type WindowPreset } from '@foyer/contracts/key-presets';
import type { KeyWindow, WindowLimit } from '@foyer/contracts/key-window';
import { type CreateKeyInput, createKeySchema, type SharedKey } from '@foyer/contracts/keys';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';
import { useIdempotentRequest } from '../../api/use-idempotent-request';
import type { ApiForm } from '../../forms/use-api-form';
import { useModalForm } from '../../forms/use-modal-form';
import { useTimeZone } from '../memberships/current-membership';
import type { KeyWindowControls } from './key-window-fields';
import { createScheduleCheck } from './schedule-check';

export type KeyFormValues = z.input<typeof createKeySchema>;

interface KeyFormOptions {
  initialValues: Omit<CreateKeyInput, keyof KeyWindow>;
  initialPreset: WindowPreset;
  limit: WindowLimit;
  sendRequest: (input: CreateKeyInput) => Promise<SharedKey>;
  onSaved: (sharedKey: SharedKey) => void;
}

interface KeyForm extends ApiForm<KeyFormValues, CreateKeyInput> {
  windowControls: KeyWindowControls;
}

/** The form of a new key or pass. A preset window counts from the submission. */
export function useKeyForm({
  initialValues,
  initialPreset,
  limit,
  sendRequest,
  onSaved,
}: KeyFormOptions): KeyForm {
  const timeZone = useTimeZone();
  const [preset, setPreset] = useState<WindowPreset | null>(initialPreset);
  const createKey = useIdempotentRequest({
    sendRequest,
    // A retry has a later preset window than the first attempt had, which is not an edit.
    matchesInput: (savedKey, input) =>
      hasFieldValues(savedKey, {
        ...input,
        ...(preset && toIsoWindow(getPresetWindow(preset, timeZone, new Date(savedKey.startsAt)))),
      }),
  });
  const { form, screenProps } = useModalForm({
    schema: createKeySchema.superRefine(createScheduleCheck(timeZone, limit)),
    defaultValues: {
      ...initialValues,
      ...toIsoWindow(getPresetWindow(initialPreset, timeZone, new Date())),
    },
    onSubmit: (input) => createKey(input),
    onSaved,
  });
  const startsAt = useController({ control: form.control, name: 'startsAt' });
  const endsAt = useController({ control: form.control, name: 'endsAt' });

  function setWindow(window: KeyWindow, newPreset: WindowPreset | null = null): void {
    setPreset(newPreset);
    startsAt.field.onChange(window.startsAt.toISOString());
    endsAt.field.onChange(window.endsAt.toISOString());
  }

  function applyPreset(newPreset: WindowPreset): void {
    setWindow(getPresetWindow(newPreset, timeZone, new Date()), newPreset);
  }

  function submitForm(): Promise<void> {
    if (preset) applyPreset(preset);
    return screenProps.onSubmit();
  }

  return {
    form,
    screenProps: { ...screenProps, onSubmit: submitForm },
    windowControls: {
      value: { startsAt: new Date(startsAt.field.value), endsAt: new Date(endsAt.field.value) },
      preset,
      limit,
      error: endsAt.fieldState.error?.message,
      setWindow,
      applyPreset,
    },
  };
}

import { useCreateKey } from '@foyer/api-client/keys';
import type { Door } from '@foyer/contracts/doors';
import { findKeyWindowError, type KeyWindow } from '@foyer/contracts/key-window';
import { createKeySchema } from '@foyer/contracts/keys';
import { FormScreen, MultiChipGroup, RowGroup, SwitchRow } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { useCurrentMembership } from '../memberships/current-membership';
import { shareKeyLink } from './key-link-actions';
import { getPresetWindow, type KeyPreset } from './key-presets';
import { KeyWindowFields } from './key-window-fields';

const INITIAL_PRESET: KeyPreset = 'two_hours';

function parseWindow(startsAt: string, endsAt: string): KeyWindow {
  return { startsAt: new Date(startsAt), endsAt: new Date(endsAt) };
}

function createFormSchema(timeZone: string): typeof createKeySchema {
  return createKeySchema.superRefine(({ startsAt, endsAt }, context) => {
    const message = findKeyWindowError(parseWindow(startsAt, endsAt), timeZone, new Date());
    if (message) context.addIssue({ code: 'custom', path: ['endsAt'], message });
  });
}

export function NewKeyForm({ doors }: { doors: Door[] }): ReactElement {
  const { community } = useCurrentMembership();
  const createKey = useCreateKey(community.id);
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
      const sharedKey = await createKey.mutateAsync(input);
      // iOS presents the share sheet from this modal, and closing the modal would dismiss both.
      await shareKeyLink(sharedKey, community);
    },
  });
  const { control } = form;
  const doorIds = useController({ control, name: 'doorIds' });
  const startsAt = useController({ control, name: 'startsAt' });
  const endsAt = useController({ control, name: 'endsAt' });
  const singleUse = useController({ control, name: 'singleUse' });

  function changeWindow(keyWindow: KeyWindow): void {
    startsAt.field.onChange(keyWindow.startsAt.toISOString());
    endsAt.field.onChange(keyWindow.endsAt.toISOString());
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
        value={parseWindow(startsAt.field.value, endsAt.field.value)}
        onChange={changeWindow}
        initialPreset={INITIAL_PRESET}
        error={endsAt.fieldState.error?.message}
      />
      <RowGroup>
        <SwitchRow
          title="Single use"
          subtitle="Opens one door, one time"
          icon="flash-outline"
          value={singleUse.field.value ?? false}
          onValueChange={singleUse.field.onChange}
        />
      </RowGroup>
    </FormScreen>
  );
}

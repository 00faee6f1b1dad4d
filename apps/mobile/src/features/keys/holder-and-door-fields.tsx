import type { Door } from '@foyer/contracts/doors';
import type { CreateKeyInput } from '@foyer/contracts/keys';
import { MultiChipGroup } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';
import type { KeyFormValues } from './use-key-form';

interface HolderAndDoorFieldsProps {
  control: Control<KeyFormValues, unknown, CreateKeyInput>;
  doors: Door[];
}

export function HolderAndDoorFields({ control, doors }: HolderAndDoorFieldsProps): ReactElement {
  const { i18n } = useLingui();
  const { field, fieldState } = useController({ control, name: 'doorIds' });
  return (
    <>
      <FormTextField
        control={control}
        name="holderName"
        label={i18n.t('Who is it for?')}
        placeholder={i18n.t('Person or company')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <MultiChipGroup
        label={i18n.t('Doors')}
        options={doors.map((door) => ({ value: door.id, label: door.name }))}
        values={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}

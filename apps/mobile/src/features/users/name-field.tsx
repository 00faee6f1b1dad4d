import type { UpdateUserInput } from '@foyer/contracts/users';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';

interface NameFieldProps {
  control: Control<UpdateUserInput>;
  onSubmit: () => void;
}

export function NameField({ control, onSubmit }: NameFieldProps): ReactElement {
  const { i18n } = useLingui();

  return (
    <FormTextField
      control={control}
      name="displayName"
      label={i18n.t('Full name')}
      hint={i18n.t('Your manager and your guests see this name.')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}

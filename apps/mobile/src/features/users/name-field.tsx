import type { UpdateUserInput } from '@foyer/contracts/users';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../forms/form-text-field';

interface NameFieldProps {
  control: Control<UpdateUserInput>;
  onSubmit: () => void;
}

export function NameField({ control, onSubmit }: NameFieldProps): ReactElement {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label="Full name"
      hint="Your manager and your guests see this name."
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      autoFocus
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}

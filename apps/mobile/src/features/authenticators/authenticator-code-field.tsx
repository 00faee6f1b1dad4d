import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormTextField, type FormTextFieldProps } from '../../forms/form-text-field';

interface AuthenticatorCodeFieldProps<Input extends FieldValues, Output>
  extends Omit<FormTextFieldProps<Input, Output>, 'label'> {
  label?: string;
}

/** Keeps the full keyboard, because a recovery code has letters. */
export function AuthenticatorCodeField<Input extends FieldValues, Output>({
  label,
  ...fieldProps
}: AuthenticatorCodeFieldProps<Input, Output>): ReactElement {
  const { i18n } = useLingui();

  return (
    <FormTextField
      {...fieldProps}
      label={label ?? i18n.t('Authenticator code')}
      hint={i18n.t('If you don’t have the app, enter one of your recovery codes.')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
}

import { TextField } from '@foyer/web-ui/text-field';
import { useLingui } from '@lingui/react';
import type { ComponentProps, ReactElement } from 'react';

export function AuthenticatorCodeField(
  props: Partial<ComponentProps<typeof TextField>>,
): ReactElement {
  const { i18n } = useLingui();
  return (
    <TextField
      label={i18n.t('Authenticator code')}
      hint={i18n.t('If you don’t have the app, enter one of your recovery codes.')}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      spellCheck={false}
      {...props}
    />
  );
}

import { TextField } from '@foyer/web-ui/text-field';
import type { ComponentProps, ReactElement } from 'react';

export function AuthenticatorCodeField(
  props: Partial<ComponentProps<typeof TextField>>,
): ReactElement {
  return (
    <TextField
      label="Authenticator code"
      hint="If you don’t have the app, enter one of your recovery codes."
      autoComplete="one-time-code"
      autoCapitalize="characters"
      spellCheck={false}
      {...props}
    />
  );
}

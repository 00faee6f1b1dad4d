import { useRemoveAuthenticator } from '@foyer/api-client/authenticators';
import { authenticatorProofSchema } from '@foyer/contracts/authenticators';
import { FormScreen, Text } from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useModalForm } from '../../forms/use-modal-form';
import { AUTHENTICATOR_CODE_PROPS } from './authenticator-code-props';

export function RemoveAuthenticatorScreen(): ReactElement {
  const removeAuthenticator = useRemoveAuthenticator();
  const { form, screenProps } = useModalForm({
    schema: authenticatorProofSchema,
    defaultValues: { authenticatorCode: '' },
    onSubmit: (input) => removeAuthenticator.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel="Remove authenticator">
      <Stack.Screen options={{ title: 'Remove authenticator' }} />
      <Text color="textMuted">The code that we send you will be enough to sign in.</Text>
      <FormTextField {...AUTHENTICATOR_CODE_PROPS} control={form.control} autoFocus />
    </FormScreen>
  );
}

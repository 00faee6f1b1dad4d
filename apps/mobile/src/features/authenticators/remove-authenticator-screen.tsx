import { useRemoveAuthenticator } from '@foyer/api-client/authenticators';
import { authenticatorProofSchema } from '@foyer/contracts/authenticators';
import { FormScreen, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useModalForm } from '../../forms/use-modal-form';
import { AuthenticatorCodeField } from './authenticator-code-field';

export function RemoveAuthenticatorScreen(): ReactElement {
  const { i18n } = useLingui();
  const removeAuthenticator = useRemoveAuthenticator();
  const { form, screenProps } = useModalForm({
    schema: authenticatorProofSchema,
    defaultValues: { authenticatorCode: '' },
    onSubmit: (input) => removeAuthenticator.mutateAsync(input),
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Remove authenticator')}>
      <Stack.Screen options={{ title: i18n.t('Remove authenticator') }} />
      <Text color="textMuted">
        {i18n.t('The code that we send you will be enough to sign in.')}
      </Text>
      <AuthenticatorCodeField control={form.control} name="authenticatorCode" autoFocus />
    </FormScreen>
  );
}

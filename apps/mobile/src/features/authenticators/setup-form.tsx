import { useConfirmAuthenticator } from '@foyer/api-client/authenticators';
import {
  type AuthenticatorSetup,
  confirmAuthenticatorSchema,
  type RecoveryCodes,
} from '@foyer/contracts/authenticators';
import { Banner, Button, Card, DetailScreen, FormScreen, showToast, Text } from '@foyer/mobile-ui';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { AUTHENTICATOR_CODE_PROPS } from './authenticator-code-props';

// Native errors are discarded: their messages can quote the secret, and would reach the crash reporter.

async function copySecret(text: string): Promise<void> {
  const wasCopied = await setStringAsync(text).catch(() => false);
  if (wasCopied) showToast('success', 'Copied');
  else showToast('error', 'That couldn’t be copied. Write it down instead.');
}

async function openAuthenticatorApp(uri: string): Promise<void> {
  try {
    await openURL(uri);
  } catch {
    showToast('error', 'No authenticator app opened. Install one, or copy the key into yours.');
  }
}

function RecoveryCodesView({
  recoveryCodes,
  onDone,
}: RecoveryCodes & { onDone: () => void }): ReactElement {
  const text = recoveryCodes.join('\n');
  return (
    <DetailScreen footer={<Button label="Copy codes" onPress={() => copySecret(text)} />}>
      <Banner
        tone="success"
        title="Save your recovery codes"
        message="Each one signs you in once if you lose your authenticator app. They aren’t shown again, so keep them somewhere other than this phone or your mailbox."
      />
      <Card>
        <Text variant="label" align="center" selectable>
          {text}
        </Text>
      </Card>
      {/* Not in the footer, where a double tap on the form's button would dismiss the codes. */}
      <Button label="I saved them" variant="secondary" onPress={onDone} />
    </DetailScreen>
  );
}

interface SetupFormProps {
  setup: AuthenticatorSetup;
  isReplacement: boolean;
  onDone: () => void;
}

export function SetupForm({ setup, isReplacement, onDone }: SetupFormProps): ReactElement {
  const confirmSetup = useConfirmAuthenticator();
  const { form, screenProps } = useApiForm({
    schema: confirmAuthenticatorSchema,
    defaultValues: { setupCode: '', authenticatorCode: isReplacement ? '' : undefined },
    onSubmit: (input) => confirmSetup.mutateAsync(input),
  });

  if (confirmSetup.data) return <RecoveryCodesView {...confirmSetup.data} onDone={onDone} />;
  return (
    <FormScreen {...screenProps} submitLabel="Turn on">
      <Text color="textMuted">
        Add Foyer to any authenticator app, then enter the code that it shows. Your other devices
        will be signed out.
      </Text>
      <Card>
        <Button
          label="Open authenticator app"
          variant="tonal"
          onPress={() => openAuthenticatorApp(setup.uri)}
        />
        <Text variant="caption" align="center" selectable>
          {setup.secret}
        </Text>
        <Button label="Copy key" variant="secondary" onPress={() => copySecret(setup.secret)} />
      </Card>
      <FormTextField
        control={form.control}
        name="setupCode"
        label="6-digit code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={CODE_INPUT_STYLE}
      />
      {isReplacement && (
        <FormTextField
          {...AUTHENTICATOR_CODE_PROPS}
          control={form.control}
          label="Code from your previous app"
        />
      )}
    </FormScreen>
  );
}

import { useConfirmAuthenticator } from '@foyer/api-client/authenticators';
import {
  type AuthenticatorSetup,
  confirmAuthenticatorSchema,
  type RecoveryCodes,
} from '@foyer/contracts/authenticators';
import {
  Banner,
  Button,
  Card,
  DetailScreen,
  FormScreen,
  openLink,
  showToast,
  Text,
} from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { AuthenticatorCodeField } from './authenticator-code-field';

// Native errors are discarded: their messages can quote the secret, and would reach the crash reporter.

async function copySecret(i18n: I18n, text: string): Promise<void> {
  const wasCopied = await setStringAsync(text).catch(() => false);
  if (wasCopied) showToast('success', i18n.t('Copied'));
  else showToast('error', i18n.t('That couldn’t be copied. Write it down instead.'));
}

function openAuthenticatorApp(i18n: I18n, uri: string): Promise<void> {
  return openLink(
    uri,
    i18n.t('No authenticator app opened. Install one, or copy the key into yours.'),
  );
}

function RecoveryCodesView({
  recoveryCodes,
  onDone,
}: RecoveryCodes & { onDone: () => void }): ReactElement {
  const { i18n } = useLingui();
  const text = recoveryCodes.join('\n');
  return (
    <DetailScreen
      footer={<Button label={i18n.t('Copy codes')} onPress={() => copySecret(i18n, text)} />}
    >
      <Banner
        tone="success"
        title={i18n.t('Save your recovery codes')}
        message={i18n.t(
          'Each one signs you in once if you lose your authenticator app. They aren’t shown again, so keep them somewhere other than this phone or your mailbox.',
        )}
      />
      <Card>
        <Text variant="label" align="center" selectable>
          {text}
        </Text>
      </Card>
      {/* Not in the footer, where a double tap on the form's button would dismiss the codes. */}
      <Button label={i18n.t('I saved them')} variant="secondary" onPress={onDone} />
    </DetailScreen>
  );
}

interface SetupFormProps {
  setup: AuthenticatorSetup;
  isReplacement: boolean;
  onDone: () => void;
}

export function SetupForm({ setup, isReplacement, onDone }: SetupFormProps): ReactElement {
  const { i18n } = useLingui();
  const confirmSetup = useConfirmAuthenticator();
  const { form, screenProps } = useApiForm({
    schema: confirmAuthenticatorSchema,
    defaultValues: { setupCode: '', authenticatorCode: isReplacement ? '' : undefined },
    onSubmit: (input) => confirmSetup.mutateAsync(input),
  });

  if (confirmSetup.data) return <RecoveryCodesView {...confirmSetup.data} onDone={onDone} />;
  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Turn on')}>
      <Text color="textMuted">
        {i18n.t(
          'Add Foyer to any authenticator app, then enter the code that it shows. Your other devices will be signed out.',
        )}
      </Text>
      <Card>
        <Button
          label={i18n.t('Open authenticator app')}
          variant="tonal"
          onPress={() => openAuthenticatorApp(i18n, setup.uri)}
        />
        <Text variant="caption" align="center" selectable>
          {setup.secret}
        </Text>
        <Button
          label={i18n.t({ id: 'authenticator.copy_secret', message: 'Copy key' })}
          variant="secondary"
          onPress={() => copySecret(i18n, setup.secret)}
        />
      </Card>
      <FormTextField
        control={form.control}
        name="setupCode"
        label={i18n.t('6-digit code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        style={CODE_INPUT_STYLE}
      />
      {isReplacement && (
        <AuthenticatorCodeField
          control={form.control}
          name="authenticatorCode"
          label={i18n.t('Code from your previous app')}
        />
      )}
    </FormScreen>
  );
}

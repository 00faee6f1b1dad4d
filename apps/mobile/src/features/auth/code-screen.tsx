import { hasErrorCode } from '@foyer/api-client/api-error';
import { useCreateSession, useRequestCode } from '@foyer/api-client/auth';
import { findChallenge } from '@foyer/api-client/authenticators';
import {
  type CodeDelivery,
  createSessionSchema,
  longCodeFormSchema,
  MAX_DEVICE_NAME_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@foyer/contracts/auth';
import { Button, FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { modelName } from 'expo-device';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { AuthHeader } from './auth-header';
import { BackButton } from './back-button';
import { ChallengeForm } from './challenge-form';
import { ResendCodeButton } from './resend-code-button';
import { useStartSession } from './session';

const codeFormSchema = createSessionSchema.pick({ code: true });

export function CodeScreen(): ReactElement {
  const { i18n } = useLingui();
  const { identifier } = useLocalSearchParams<CodeDelivery>();
  const deviceName = modelName?.slice(0, MAX_DEVICE_NAME_LENGTH);
  const createSession = useCreateSession();
  const requestCode = useRequestCode();
  const startSession = useStartSession();
  const [usesLongCode, setUsesLongCode] = useState(false);
  const schema = usesLongCode ? longCodeFormSchema : codeFormSchema;
  const { form, screenProps } = useApiForm({
    schema,
    defaultValues: { code: '' },
    errorField: 'code',
    onSubmit: async ({ code }) => {
      await startSession(await createSession.mutateAsync({ identifier, code, deviceName }));
    },
  });

  function submitCompleteCode(code: string): void {
    if (schema.safeParse({ code }).success) void screenProps.onSubmit();
  }

  function toggleLongCode(): void {
    setUsesLongCode(!usesLongCode);
    form.reset();
  }

  if (!identifier) return <Redirect href="/sign-in" />;
  const challenge = findChallenge(createSession.error);
  if (challenge) return <ChallengeForm challenge={challenge} deviceName={deviceName} />;

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Sign in')} hasNativeHeader={false}>
      <AuthHeader
        title={
          identifier.includes('@') ? i18n.t('Check your email') : i18n.t('Check your messages')
        }
        subtitle={i18n.t('We sent a code to {identifier}.', { identifier })}
        action={<BackButton />}
      />
      <FormTextField
        control={form.control}
        name="code"
        label={
          usesLongCode
            ? i18n.t('Long code')
            : i18n.t('{length}-digit code', { length: SIGN_IN_CODE_LENGTH })
        }
        hint={i18n.t('It works for {minuteCount} minutes.', {
          minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES,
        })}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitCompleteCode}
        style={usesLongCode ? undefined : CODE_INPUT_STYLE}
      />
      {hasErrorCode(createSession.error, 'invalid_code') && (
        <Button
          label={usesLongCode ? i18n.t('Use the short code') : i18n.t('Use the long code')}
          variant="ghost"
          onPress={toggleLongCode}
        />
      )}
      <ResendCodeButton
        requestCode={() => requestCode.mutateAsync({ identifier })}
        onSent={() => form.reset()}
      />
    </FormScreen>
  );
}

import { useCreateSession } from '@foyer/api-client/auth';
import {
  type CodeDelivery,
  createSessionSchema,
  MAX_DEVICE_NAME_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@foyer/contracts/auth';
import { Button, FormScreen } from '@foyer/mobile-ui';
import { modelName } from 'expo-device';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CODE_INPUT_STYLE } from '../../forms/code-input-style';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { AuthHeader } from './auth-header';
import { ResendCodeButton } from './resend-code-button';
import { useStartSession } from './session';

const codeFormSchema = createSessionSchema.pick({ code: true });

export function CodeScreen(): ReactElement {
  const { identifier, channel } = useLocalSearchParams<CodeDelivery>();
  const createSession = useCreateSession();
  const startSession = useStartSession();
  const { form, screenProps } = useApiForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorField: 'code',
    onSubmit: async ({ code }) => {
      const deviceName = modelName?.slice(0, MAX_DEVICE_NAME_LENGTH);
      await startSession(await createSession.mutateAsync({ identifier, code, deviceName }));
    },
  });

  function submitCompleteCode(code: string): void {
    if (codeFormSchema.safeParse({ code }).success) void screenProps.onSubmit();
  }

  if (!identifier) return <Redirect href="/sign-in" />;

  return (
    <FormScreen {...screenProps} submitLabel="Sign in" hasNativeHeader={false}>
      <AuthHeader
        title={channel === 'phone' ? 'Check your messages' : 'Check your email'}
        subtitle={`We sent a code to ${identifier}.`}
        action={
          <Button label="Back" variant="secondary" size="small" onPress={() => router.back()} />
        }
      />
      <FormTextField
        control={form.control}
        name="code"
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        hint={`It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={submitCompleteCode}
        style={CODE_INPUT_STYLE}
      />
      <ResendCodeButton identifier={identifier} onSent={() => form.reset()} />
    </FormScreen>
  );
}

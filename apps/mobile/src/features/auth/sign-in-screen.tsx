import { hasErrorCode } from '@foyer/api-client/api-error';
import { useRequestCode } from '@foyer/api-client/auth';
import { requestCodeSchema, SIGN_IN_CODE_LENGTH } from '@foyer/contracts/auth';
import { Banner, Button, FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormTextField } from '../../forms/form-text-field';
import { useApiForm } from '../../forms/use-api-form';
import { ServerRow } from '../servers/server-row';
import { AuthHeader } from './auth-header';
import { useSessionStore } from './session-store';
import { WelcomeIllustration } from './welcome-illustration';

export function SignInScreen(): ReactElement {
  const { i18n } = useLingui();
  const wasEndedRemotely = useSessionStore((state) => state.wasEndedRemotely);
  const requestCode = useRequestCode();
  const { form, screenProps } = useApiForm({
    schema: requestCodeSchema,
    defaultValues: { identifier: '' },
    errorField: 'identifier',
    onSubmit: async (input) => {
      const delivery = await requestCode.mutateAsync(input);
      router.push({ pathname: '/code', params: delivery });
    },
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Continue')} hasNativeHeader={false}>
      <AuthHeader
        illustration={<WelcomeIllustration />}
        title={i18n.t('Welcome to Foyer')}
        subtitle={i18n.t('Your doors, guests and building, all on your phone.')}
      />
      {wasEndedRemotely && (
        <Banner
          tone="info"
          title={i18n.t('You were signed out')}
          message={i18n.t(
            'This phone was signed out from another device or by a manager, or its sign-in expired. Sign in again to continue.',
          )}
        />
      )}
      <FormTextField
        control={form.control}
        name="identifier"
        label={i18n.t('Email or phone number')}
        hint={i18n.t('We’ll send you a {length}-digit code. No password needed.', {
          length: SIGN_IN_CODE_LENGTH,
        })}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={screenProps.onSubmit}
      />
      {hasErrorCode(requestCode.error, 'rate_limited') && (
        <Button
          label={i18n.t('Enter the last code we sent')}
          variant="ghost"
          onPress={() => router.push({ pathname: '/code', params: requestCode.variables })}
        />
      )}
      <ServerRow />
    </FormScreen>
  );
}

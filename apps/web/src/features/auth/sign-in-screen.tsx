import { hasErrorCode } from '@foyer/api-client/api-error';
import { useRequestCode } from '@foyer/api-client/auth';
import { requestCodeSchema } from '@foyer/contracts/auth';
import { Banner } from '@foyer/web-ui/banner';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { Form } from '../../components/form';
import { useApiForm } from '../../components/use-api-form';
import { AuthLayout } from './auth-layout';
import { CodeScreen } from './code-screen';

interface SignInScreenProps {
  /** Whether the API, and not the user in this tab, ended the last session. */
  wasEndedRemotely: boolean;
  onSignedIn: () => void;
}

export function SignInScreen({ wasEndedRemotely, onSignedIn }: SignInScreenProps): ReactElement {
  const { i18n } = useLingui();
  const requestCode = useRequestCode();
  const [identifier, setIdentifier] = useState<string>();
  const { formProps, registerField } = useApiForm({
    schema: requestCodeSchema,
    defaultValues: { identifier: '' },
    errorField: 'identifier',
    onSubmit: async (input) => setIdentifier((await requestCode.mutateAsync(input)).identifier),
  });

  if (identifier) {
    return (
      <CodeScreen
        identifier={identifier}
        onSignedIn={onSignedIn}
        onBack={() => setIdentifier(undefined)}
      />
    );
  }
  return (
    <AuthLayout
      title={i18n.t('Sign in')}
      message={i18n.t('We’ll send you a code. There’s no password to remember.')}
    >
      {wasEndedRemotely && (
        <Banner tone="info" title={i18n.t('You were signed out')}>
          {i18n.t(
            'Your sign-in expired, or was ended in another tab, on another device or by a manager.',
          )}
        </Banner>
      )}
      <Form {...formProps}>
        <TextField
          label={i18n.t('Email or phone number')}
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
          autoFocus
          {...registerField('identifier')}
        />
        <Button type="submit" size="large" isLoading={formProps.isSubmitting}>
          {i18n.t('Send code')}
        </Button>
      </Form>
      {hasErrorCode(requestCode.error, 'rate_limited') && (
        <Button variant="ghost" onClick={() => setIdentifier(requestCode.variables?.identifier)}>
          {i18n.t('Enter the last code we sent')}
        </Button>
      )}
    </AuthLayout>
  );
}

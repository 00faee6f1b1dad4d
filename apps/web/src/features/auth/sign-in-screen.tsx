import { useRequestCode } from '@foyer/api-client/auth';
import { requestCodeSchema } from '@foyer/contracts/auth';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import type { ReactElement } from 'react';
import { Form } from '../../components/form';
import { useApiForm } from '../../components/use-api-form';
import { AuthLayout } from './auth-layout';
import { CodeScreen } from './code-screen';

export function SignInScreen({ onSignedIn }: { onSignedIn: () => void }): ReactElement {
  const requestCode = useRequestCode();
  const { formProps, registerField } = useApiForm({
    schema: requestCodeSchema,
    defaultValues: { identifier: '' },
    errorField: 'identifier',
    onSubmit: requestCode.mutateAsync,
  });

  if (requestCode.data) {
    return (
      <CodeScreen
        identifier={requestCode.data.identifier}
        onSignedIn={onSignedIn}
        onBack={requestCode.reset}
      />
    );
  }
  return (
    <AuthLayout title="Sign in" message="We’ll send you a code. There’s no password to remember.">
      <Form {...formProps}>
        <TextField
          label="Email or phone number"
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
          autoFocus
          {...registerField('identifier')}
        />
        <Button type="submit" size="large" isLoading={formProps.isSubmitting}>
          Send code
        </Button>
      </Form>
    </AuthLayout>
  );
}

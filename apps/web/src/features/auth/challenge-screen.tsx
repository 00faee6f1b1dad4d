import { useAnswerCookieChallenge } from '@foyer/api-client/authenticators';
import { authenticatorProofSchema } from '@foyer/contracts/authenticators';
import { Button } from '@foyer/web-ui/button';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { Form } from '../../components/form';
import { useApiForm } from '../../components/use-api-form';
import { AuthenticatorCodeField } from '../authenticators/authenticator-code-field';
import { AuthLayout } from './auth-layout';

interface ChallengeScreenProps {
  challenge: string;
  deviceName: string;
  onSignedIn: () => void;
  onBack: () => void;
}

export function ChallengeScreen({
  challenge,
  deviceName,
  onSignedIn,
  onBack,
}: ChallengeScreenProps): ReactElement {
  const { i18n } = useLingui();
  const answerChallenge = useAnswerCookieChallenge();
  const { formProps, registerField } = useApiForm({
    schema: authenticatorProofSchema,
    defaultValues: { authenticatorCode: '' },
    errorField: 'authenticatorCode',
    onSubmit: async ({ authenticatorCode }) => {
      await answerChallenge.mutateAsync({ challenge, authenticatorCode, deviceName });
      onSignedIn();
    },
  });

  return (
    <AuthLayout
      title={i18n.t('One more step')}
      message={i18n.t('Enter the code for Foyer from your authenticator app.')}
    >
      <Form {...formProps}>
        <AuthenticatorCodeField
          autoFocus
          inputClassName="min-h-13 font-bold text-xl"
          {...registerField('authenticatorCode')}
        />
        <Button type="submit" size="large" isLoading={formProps.isSubmitting}>
          {i18n.t('Sign in')}
        </Button>
      </Form>
      <Button variant="ghost" className="-my-2" onClick={onBack}>
        {i18n.t('Start again')}
      </Button>
    </AuthLayout>
  );
}

import { useAnswerChallenge } from '@foyer/api-client/authenticators';
import { authenticatorProofSchema } from '@foyer/contracts/authenticators';
import { FormScreen } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import { useApiForm } from '../../forms/use-api-form';
import { AuthenticatorCodeField } from '../authenticators/authenticator-code-field';
import { AuthHeader } from './auth-header';
import { BackButton } from './back-button';
import { useStartSession } from './session';

interface ChallengeFormProps {
  challenge: string;
  deviceName: string | undefined;
}

export function ChallengeForm({ challenge, deviceName }: ChallengeFormProps): ReactElement {
  const { i18n } = useLingui();
  const answerChallenge = useAnswerChallenge();
  const startSession = useStartSession();
  const { form, screenProps } = useApiForm({
    schema: authenticatorProofSchema,
    defaultValues: { authenticatorCode: '' },
    errorField: 'authenticatorCode',
    onSubmit: async ({ authenticatorCode }) => {
      await startSession(
        await answerChallenge.mutateAsync({ challenge, authenticatorCode, deviceName }),
      );
    },
  });

  return (
    <FormScreen {...screenProps} submitLabel={i18n.t('Sign in')} hasNativeHeader={false}>
      <AuthHeader
        title={i18n.t('One more step')}
        subtitle={i18n.t('Enter the code for Foyer from your authenticator app.')}
        action={<BackButton />}
      />
      <AuthenticatorCodeField
        control={form.control}
        name="authenticatorCode"
        autoFocus
        onSubmitEditing={screenProps.onSubmit}
      />
    </FormScreen>
  );
}

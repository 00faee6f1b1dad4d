import { getErrorReason, hasErrorCode } from '@foyer/api-client/api-error';
import { useRequestCode } from '@foyer/api-client/auth';
import { findChallenge } from '@foyer/api-client/authenticators';
import { useCreateCookieSession } from '@foyer/api-client/cookie-sessions';
import {
  createSessionSchema,
  longCodeFormSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@foyer/contracts/auth';
import { Button } from '@foyer/web-ui/button';
import { TextField } from '@foyer/web-ui/text-field';
import { toast } from '@foyer/web-ui/toaster';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { Form } from '../../components/form';
import { useApiForm } from '../../components/use-api-form';
import { AuthLayout } from './auth-layout';
import { ChallengeScreen } from './challenge-screen';

const DEVICE_NAME = 'Management portal';
const codeFormSchema = createSessionSchema.pick({ code: true });

interface CodeScreenProps {
  identifier: string;
  onSignedIn: () => void;
  onBack: () => void;
}

export function CodeScreen({ identifier, onSignedIn, onBack }: CodeScreenProps): ReactElement {
  const { i18n } = useLingui();
  const createSession = useCreateCookieSession();
  const requestCode = useRequestCode();
  const [usesLongCode, setUsesLongCode] = useState(false);
  const { form, formProps, registerField } = useApiForm({
    schema: usesLongCode ? longCodeFormSchema : codeFormSchema,
    defaultValues: { code: '' },
    errorField: 'code',
    onSubmit: async ({ code }) => {
      await createSession.mutateAsync({ identifier, code, deviceName: DEVICE_NAME });
      onSignedIn();
    },
  });

  function toggleLongCode(): void {
    setUsesLongCode(!usesLongCode);
    form.resetField('code');
    form.setFocus('code');
  }

  function resendCode(): void {
    requestCode.mutate(
      { identifier },
      {
        onSuccess: () => toast.success(i18n.t('We sent a new code')),
        onError: (error) => toast.error(getErrorReason(error)),
      },
    );
  }

  const challenge = findChallenge(createSession.error);
  if (challenge) {
    return (
      <ChallengeScreen
        challenge={challenge}
        deviceName={DEVICE_NAME}
        onSignedIn={onSignedIn}
        onBack={onBack}
      />
    );
  }
  return (
    <AuthLayout
      title={i18n.t('Enter your code')}
      message={i18n.t('We sent it to {identifier}. It works for {minuteCount} minutes.', {
        identifier,
        minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES,
      })}
    >
      <Form {...formProps}>
        <TextField
          label={
            usesLongCode
              ? i18n.t('Long code')
              : i18n.t('{length}-digit code', { length: SIGN_IN_CODE_LENGTH })
          }
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          inputClassName={
            usesLongCode
              ? 'min-h-13 font-bold text-xl'
              : 'min-h-13 font-bold text-xl tracking-[0.3em]'
          }
          {...registerField('code')}
        />
        <Button type="submit" size="large" isLoading={formProps.isSubmitting}>
          {i18n.t('Sign in')}
        </Button>
      </Form>
      <div className="-my-2 flex flex-wrap justify-center gap-2">
        {hasErrorCode(createSession.error, 'invalid_code') && (
          <Button variant="ghost" onClick={toggleLongCode}>
            {usesLongCode ? i18n.t('Use the short code') : i18n.t('Use the long code')}
          </Button>
        )}
        <Button variant="ghost" isLoading={requestCode.isPending} onClick={resendCode}>
          {i18n.t('Send a new code')}
        </Button>
        <Button variant="ghost" onClick={onBack}>
          {i18n.t('Use another account')}
        </Button>
      </div>
    </AuthLayout>
  );
}

import {
  useAuthenticatorStatus,
  useStartAuthenticatorSetup,
} from '@foyer/api-client/authenticators';
import type { AuthenticatorStatus } from '@foyer/contracts/authenticators';
import { Button, Card, CardHeader, DetailScreen, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { SetupForm } from './setup-form';

function AuthenticatorDetails({ isEnabled, recoveryCodeCount }: AuthenticatorStatus): ReactElement {
  const { i18n } = useLingui();
  const { community } = useCurrentMembership();
  const startSetup = useStartAuthenticatorSetup();
  if (startSetup.data) {
    return (
      <SetupForm setup={startSetup.data} isReplacement={isEnabled} onDone={startSetup.reset} />
    );
  }
  return (
    <DetailScreen>
      <Card>
        <CardHeader
          icon="shield-checkmark-outline"
          title={i18n.t('Two-step sign-in')}
          chip={
            isEnabled
              ? { label: i18n.t({ id: 'authenticator_state.on', message: 'On' }), tone: 'success' }
              : {
                  label: i18n.t({ id: 'authenticator_state.off', message: 'Off' }),
                  tone: 'neutral',
                }
          }
        />
        <Text color="textMuted">
          {isEnabled
            ? i18n.t(
                'Recovery codes left: {recoveryCodeCount}. Replacing the app gives you new ones.',
                { recoveryCodeCount },
              )
            : i18n.t(
                'Signing in will also take a code from an authenticator app, so someone who gets into your mailbox can’t open the doors.',
              )}
        </Text>
        <Button
          label={
            isEnabled
              ? i18n.t({ id: 'authenticator.replace', message: 'Replace' })
              : i18n.t('Set up')
          }
          variant={isEnabled ? 'secondary' : 'primary'}
          isLoading={startSetup.isPending}
          onPress={() => startSetup.mutate()}
        />
        {isEnabled && !community.requiresAuthenticator && (
          <Button
            label={i18n.t('Remove')}
            variant="danger"
            onPress={() => router.navigate('/remove-authenticator')}
          />
        )}
      </Card>
    </DetailScreen>
  );
}

export function AuthenticatorScreen(): ReactElement {
  const { i18n } = useLingui();

  return (
    <ScreenLoader
      title={i18n.t('Authenticator app')}
      query={useAuthenticatorStatus()}
      notFoundTitle={i18n.t('This isn’t available')}
    >
      {(status) => <AuthenticatorDetails {...status} />}
    </ScreenLoader>
  );
}

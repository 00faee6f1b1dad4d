import {
  useAuthenticatorStatus,
  useStartAuthenticatorSetup,
} from '@foyer/api-client/authenticators';
import type { AuthenticatorStatus } from '@foyer/contracts/authenticators';
import { Button, Card, CardHeader, DetailScreen, Text } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScreenLoader } from '../../navigation/screen-loader';
import { useCurrentMembership } from '../memberships/current-membership';
import { SetupForm } from './setup-form';

function AuthenticatorDetails({ isEnabled, recoveryCodeCount }: AuthenticatorStatus): ReactElement {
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
          title="Two-step sign-in"
          chip={isEnabled ? { label: 'On', tone: 'success' } : { label: 'Off', tone: 'neutral' }}
        />
        <Text color="textMuted">
          {isEnabled
            ? `Recovery codes left: ${recoveryCodeCount}. Replacing the app gives you new ones.`
            : 'Signing in will also take a code from an authenticator app, so someone who gets into your mailbox can’t open the doors.'}
        </Text>
        <Button
          label={isEnabled ? 'Replace' : 'Set up'}
          variant={isEnabled ? 'secondary' : 'primary'}
          isLoading={startSetup.isPending}
          onPress={() => startSetup.mutate()}
        />
        {isEnabled && !community.requiresAuthenticator && (
          <Button
            label="Remove"
            variant="danger"
            onPress={() => router.navigate('/remove-authenticator')}
          />
        )}
      </Card>
    </DetailScreen>
  );
}

export function AuthenticatorScreen(): ReactElement {
  return (
    <ScreenLoader
      title="Authenticator app"
      query={useAuthenticatorStatus()}
      notFoundTitle="This isn’t available"
    >
      {(status) => <AuthenticatorDetails {...status} />}
    </ScreenLoader>
  );
}

import { useRevokeSession, useSessions } from '@foyer/api-client/sessions';
import type { Session } from '@foyer/contracts/auth';
import { formatDate, formatTimeAgo } from '@foyer/contracts/time-format';
import {
  Button,
  Card,
  CardHeader,
  confirmAction,
  PagedList,
  showToast,
  Text,
} from '@foyer/mobile-ui';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';

function getDeviceName({ deviceName }: Session): string {
  return deviceName ?? 'Unknown device';
}

export function DevicesScreen(): ReactElement {
  const timeZone = useTimeZone();
  const query = useSessions();
  const revokeSession = useRevokeSession();

  async function signOutDevice(session: Session): Promise<void> {
    const name = getDeviceName(session);
    const isConfirmed = await confirmAction({
      title: `Sign out ${name}?`,
      message: 'It will stop opening doors and receiving calls.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    revokeSession.mutate(session.id, {
      onSuccess: () => showToast('success', `${name} was signed out`),
    });
  }

  return (
    <>
      <Stack.Screen options={{ title: 'Signed-in devices' }} />
      <PagedList
        query={query}
        header={
          <Text color="textMuted">
            These devices can open your doors. Sign out any that you’ve lost or don’t recognize.
          </Text>
        }
        empty={{ icon: 'phone-portrait-outline', title: 'No devices' }}
        renderItem={(session) => (
          <Card>
            <CardHeader
              icon="phone-portrait-outline"
              title={getDeviceName(session)}
              subtitle={`Last active: ${formatTimeAgo(session.lastUsedAt, timeZone)}\nSigned in: ${formatDate(session.createdAt, timeZone)}`}
              chip={session.isCurrent ? { label: 'This device', tone: 'success' } : undefined}
            />
            {!session.isCurrent && (
              <Button
                label="Sign out"
                accessibilityLabel={`Sign out ${getDeviceName(session)}`}
                variant="danger"
                size="small"
                isLoading={revokeSession.isPending && revokeSession.variables === session.id}
                onPress={() => signOutDevice(session)}
              />
            )}
          </Card>
        )}
      />
    </>
  );
}

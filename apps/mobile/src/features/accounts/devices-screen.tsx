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
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useTimeZone } from '../memberships/current-membership';

function getDeviceName(i18n: I18n, { deviceName }: Session): string {
  return deviceName ?? i18n.t('Unknown device');
}

export function DevicesScreen(): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const query = useSessions();
  const revokeSession = useRevokeSession();

  async function signOutDevice(session: Session): Promise<void> {
    const name = getDeviceName(i18n, session);
    const isConfirmed = await confirmAction({
      title: i18n.t('Sign out {name}?', { name }),
      message: i18n.t('It will stop opening doors and receiving calls.'),
      confirmLabel: i18n.t('Sign out'),
    });
    if (!isConfirmed) return;
    revokeSession.mutate(session.id, {
      onSuccess: () => showToast('success', i18n.t('{name} was signed out', { name })),
    });
  }

  return (
    <>
      <Stack.Screen options={{ title: i18n.t('Signed-in devices') }} />
      <PagedList
        query={query}
        header={
          <Text color="textMuted">
            {i18n.t(
              'These devices can open your doors. Sign out any that you’ve lost or don’t recognize.',
            )}
          </Text>
        }
        empty={{ icon: 'phone-portrait-outline', title: i18n.t('No devices') }}
        renderItem={(session) => (
          <Card>
            <CardHeader
              icon="phone-portrait-outline"
              title={getDeviceName(i18n, session)}
              subtitle={[
                i18n.t('Last active: {time}', {
                  time: formatTimeAgo(session.lastUsedAt, timeZone),
                }),
                i18n.t('Signed in: {date}', { date: formatDate(session.createdAt, timeZone) }),
              ].join('\n')}
              chip={
                session.isCurrent ? { label: i18n.t('This device'), tone: 'success' } : undefined
              }
            />
            {!session.isCurrent && (
              <Button
                label={i18n.t('Sign out')}
                accessibilityLabel={i18n.t('Sign out {name}', {
                  name: getDeviceName(i18n, session),
                })}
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

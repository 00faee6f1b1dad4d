import { usePersonalPin } from '@foyer/api-client/pins';
import { formatPin } from '@foyer/contracts/key-pin';
import { formatList } from '@foyer/contracts/list-format';
import { formatDateTime } from '@foyer/contracts/time-format';
import {
  Banner,
  Button,
  Card,
  CardHeader,
  CodePanel,
  confirmAction,
  DetailScreen,
  IconText,
  QueryState,
  Row,
  RowGroup,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityLinkRow } from '../activity/activity-link-row';
import { useCurrentMembership, useHasMovedIn } from '../memberships/current-membership';

export function PersonalPinScreen(): ReactElement {
  const { i18n } = useLingui();
  const { id: membershipId, community } = useCurrentMembership();
  const hasMovedIn = useHasMovedIn();
  const { statusQuery, newPin, createPin, removePin } = usePersonalPin(community.id, membershipId);
  const isPending = createPin.isPending || removePin.isPending;

  async function requestReplacement(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('Replace your PIN?'),
      message: i18n.t('Your current PIN stops working at once.'),
      confirmLabel: i18n.t('Replace'),
    });
    if (isConfirmed) createPin.mutate();
  }

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('Remove your PIN?'),
      message: i18n.t('You’ll need your phone to get in.'),
      confirmLabel: i18n.t('Remove'),
    });
    if (isConfirmed) removePin.mutate();
  }

  return (
    <DetailScreen onRefresh={statusQuery.refetch}>
      <Stack.Screen options={{ title: i18n.t('Personal PIN') }} />
      <Text color="textMuted">
        {i18n.t(
          'Type it on a kiosk when your phone is dead or at home. The kiosk takes a photo each time. For a guest, share a key instead.',
        )}
      </Text>
      <QueryState query={statusQuery}>
        {({ createdAt, doorNames }) => (
          <>
            <Card>
              <CardHeader
                title={i18n.t('Your PIN')}
                chip={
                  createdAt
                    ? { label: i18n.t('On'), tone: 'success' }
                    : { label: i18n.t('Off'), tone: 'neutral' }
                }
              />
              <IconText
                icon="lock-open-outline"
                text={formatList(doorNames) || i18n.t('None of your doors has a kiosk yet')}
              />
              {createdAt && (
                <IconText
                  icon="time-outline"
                  text={i18n.t('Created: {time}', {
                    time: formatDateTime(createdAt, community.timezone),
                  })}
                />
              )}
              {newPin && <CodePanel label={i18n.t('Your new PIN')} code={formatPin(newPin.pin)} />}
            </Card>
            {newPin && (
              <Banner
                message={i18n.t(
                  'Memorize it, or write it down somewhere other than this phone. It isn’t shown again.',
                )}
              />
            )}
            {createdAt ? (
              <RowGroup>
                <Row
                  title={i18n.t('Replace PIN')}
                  subtitle={i18n.t('If you forgot it, or someone saw it')}
                  icon="refresh-outline"
                  trailing={null}
                  disabled={isPending}
                  onPress={requestReplacement}
                />
                {hasMovedIn && <ActivityLinkRow />}
                <Row
                  title={i18n.t('Remove PIN')}
                  icon="close-circle-outline"
                  tone="danger"
                  trailing={null}
                  disabled={isPending}
                  onPress={requestRemoval}
                />
              </RowGroup>
            ) : (
              <Button
                label={i18n.t('Create my PIN')}
                isLoading={isPending}
                onPress={() => createPin.mutate()}
              />
            )}
          </>
        )}
      </QueryState>
    </DetailScreen>
  );
}

import { usePersonalPin } from '@foyer/api-client/pins';
import { formatPin } from '@foyer/contracts/key-pin';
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
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ActivityLinkRow } from '../activity/activity-link-row';
import { useCurrentMembership } from '../memberships/current-membership';
import { useHasMovedIn } from '../memberships/use-has-moved-in';

const ON_CHIP = { label: 'On', tone: 'success' } as const;
const OFF_CHIP = { label: 'Off', tone: 'neutral' } as const;

export function PersonalPinScreen(): ReactElement {
  const { id: membershipId, community } = useCurrentMembership();
  const hasMovedIn = useHasMovedIn();
  const { statusQuery, newPin, createPin, removePin } = usePersonalPin(community.id, membershipId);
  const isPending = createPin.isPending || removePin.isPending;

  async function requestReplacement(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Replace your PIN?',
      message: 'Your current PIN stops working at once.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed) createPin.mutate();
  }

  async function requestRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Remove your PIN?',
      message: 'You’ll need your phone to get in.',
      confirmLabel: 'Remove',
    });
    if (isConfirmed) removePin.mutate();
  }

  return (
    <DetailScreen onRefresh={statusQuery.refetch}>
      <Stack.Screen options={{ title: 'Personal PIN' }} />
      <Text color="textMuted">
        Type it on a kiosk when your phone is dead or at home. The kiosk takes a photo each time.
        For a guest, share a key instead.
      </Text>
      <QueryState query={statusQuery}>
        {({ createdAt, doorNames }) => (
          <>
            <Card>
              <CardHeader title="Your PIN" chip={createdAt ? ON_CHIP : OFF_CHIP} />
              <IconText
                icon="lock-open-outline"
                text={doorNames.join(', ') || 'None of your doors has a kiosk yet'}
              />
              {createdAt && (
                <IconText
                  icon="time-outline"
                  text={`Created: ${formatDateTime(createdAt, community.timezone)}`}
                />
              )}
              {newPin && <CodePanel label="Your new PIN" code={formatPin(newPin.pin)} />}
            </Card>
            {newPin && (
              <Banner message="Memorize it, or write it down somewhere other than this phone. It isn’t shown again." />
            )}
            {createdAt ? (
              <RowGroup>
                <Row
                  title="Replace PIN"
                  subtitle="If you forgot it, or someone saw it"
                  icon="refresh-outline"
                  trailing={null}
                  disabled={isPending}
                  onPress={requestReplacement}
                />
                {hasMovedIn && <ActivityLinkRow />}
                <Row
                  title="Remove PIN"
                  icon="close-circle-outline"
                  tone="danger"
                  trailing={null}
                  disabled={isPending}
                  onPress={requestRemoval}
                />
              </RowGroup>
            ) : (
              <Button
                label="Create my PIN"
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

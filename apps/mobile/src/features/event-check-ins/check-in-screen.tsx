import { getErrorReason } from '@foyer/api-client/api-error';
import { useCreateCheckIn } from '@foyer/api-client/event-check-ins';
import { EVENT_CHECK_IN_POINTS, parseCheckInCode } from '@foyer/contracts/event-check-ins';
import { formatPoints } from '@foyer/contracts/points';
import { DetailScreen, EmptyState } from '@foyer/mobile-ui';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { ScannerPanel } from '../qr-codes/scanner-panel';

export function CheckInScreen(): ReactElement {
  const { id: noticeId } = useLocalSearchParams<{ id: string }>();
  const createCheckIn = useCreateCheckIn(useCurrentMembership().communityId, noticeId);

  return (
    <DetailScreen>
      <Stack.Screen options={{ title: 'Check in' }} />
      {createCheckIn.isIdle && (
        <ScannerPanel
          instruction="Point the camera at the event’s QR code."
          parseCode={parseCheckInCode}
          mismatchMessage="That QR code isn’t a check-in code."
          onCode={(code) => createCheckIn.mutate({ code })}
        />
      )}
      {createCheckIn.isPending && <EmptyState icon="qr-code-outline" title="Checking you in…" />}
      {createCheckIn.isError && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="That didn’t work"
          message={getErrorReason(createCheckIn.error)}
          action={{ label: 'Scan again', onPress: createCheckIn.reset }}
        />
      )}
      {createCheckIn.isSuccess && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title="Enjoy the event"
          message={`You’re checked in and earned ${formatPoints(EVENT_CHECK_IN_POINTS)}.`}
          action={{ label: 'Done', onPress: () => router.back() }}
        />
      )}
    </DetailScreen>
  );
}

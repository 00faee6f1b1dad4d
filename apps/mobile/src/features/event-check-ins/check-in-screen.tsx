import { getErrorReason } from '@foyer/api-client/api-error';
import { useCreateCheckIn } from '@foyer/api-client/event-check-ins';
import { EVENT_CHECK_IN_POINTS, parseCheckInCode } from '@foyer/contracts/event-check-ins';
import { formatPoints } from '@foyer/contracts/points';
import { DetailScreen, EmptyState } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { ScannerPanel } from '../qr-codes/scanner-panel';

export function CheckInScreen(): ReactElement {
  const { i18n } = useLingui();
  const { id: noticeId } = useLocalSearchParams<{ id: string }>();
  const createCheckIn = useCreateCheckIn(useCurrentMembership().communityId, noticeId);

  return (
    <DetailScreen>
      <Stack.Screen options={{ title: i18n.t('Check in') }} />
      {createCheckIn.isIdle && (
        <ScannerPanel
          instruction={i18n.t('Point the camera at the event’s QR code.')}
          parseCode={parseCheckInCode}
          mismatchMessage={i18n.t('That QR code isn’t a check-in code.')}
          onCode={(code) => createCheckIn.mutate({ code })}
        />
      )}
      {createCheckIn.isPending && (
        <EmptyState icon="qr-code-outline" title={i18n.t('Checking you in…')} />
      )}
      {createCheckIn.isError && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={i18n.t('That didn’t work')}
          message={getErrorReason(createCheckIn.error)}
          action={{ label: i18n.t('Scan again'), onPress: createCheckIn.reset }}
        />
      )}
      {createCheckIn.isSuccess && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={i18n.t('Enjoy the event')}
          message={i18n.t('You’re checked in and earned {points}.', {
            points: formatPoints(EVENT_CHECK_IN_POINTS),
          })}
          action={{ label: i18n.t('Done'), onPress: () => router.back() }}
        />
      )}
    </DetailScreen>
  );
}

import { useCheckInStatus } from '@foyer/api-client/event-check-ins';
import { formatCheckInWindow } from '@foyer/contracts/check-in-text';
import { type CheckInStatus, EVENT_CHECK_IN_POINTS } from '@foyer/contracts/event-check-ins';
import { formatPoints } from '@foyer/contracts/points';
import { formatDateTime } from '@foyer/contracts/time-format';
import { Button, Card, CardHeader, QueryState, SkeletonCards, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';

interface StatusContentProps {
  noticeId: string;
  status: CheckInStatus;
}

function StatusContent({ noticeId, status }: StatusContentProps): ReactElement {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const pointsLabel = `+${formatPoints(EVENT_CHECK_IN_POINTS)}`;
  const windowText = formatCheckInWindow(status, timeZone);

  if (status.checkedInAt) {
    return (
      <CardHeader
        title={i18n.t('You’re checked in')}
        subtitle={formatDateTime(status.checkedInAt, timeZone)}
        chip={{ label: pointsLabel, tone: 'success', icon: 'checkmark' }}
      />
    );
  }
  if (status.state === 'closed')
    return <CardHeader title={i18n.t('Check-in')} subtitle={windowText} />;
  return (
    <>
      <CardHeader
        title={i18n.t('Check-in')}
        subtitle={windowText}
        chip={{ label: pointsLabel, tone: 'info' }}
      />
      <Text variant="secondary">
        {i18n.t('Scan the QR code that your manager shows at the event.')}
      </Text>
      <Button
        icon="qr-code-outline"
        label={i18n.t('Scan to check in')}
        disabled={status.state === 'upcoming'}
        onPress={() => router.navigate(`/check-in/${noticeId}`)}
      />
    </>
  );
}

export function CheckInStatusCard({ noticeId }: { noticeId: string }): ReactElement {
  const query = useCheckInStatus(useCurrentMembership().communityId, noticeId);
  return (
    <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
      {(status) => (
        <Card>
          <StatusContent noticeId={noticeId} status={status} />
        </Card>
      )}
    </QueryState>
  );
}

import { useCheckInCode } from '@foyer/api-client/event-check-ins';
import { formatCheckInWindow } from '@foyer/contracts/check-in-text';
import { EVENT_CHECK_IN_POINTS } from '@foyer/contracts/event-check-ins';
import { formatPoints } from '@foyer/contracts/points';
import {
  Card,
  CardHeader,
  InsetPanel,
  QueryState,
  SkeletonCards,
  SPACING,
  Text,
} from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentMembership, useTimeZone } from '../memberships/current-membership';
import { QrCode } from '../qr-codes/qr-code';

const QR_CODE_SIZE = 208;

export function CheckInCodeCard({ noticeId }: { noticeId: string }): ReactElement {
  const timeZone = useTimeZone();
  const query = useCheckInCode(useCurrentMembership().communityId, noticeId);
  return (
    <QueryState query={query} skeleton={<SkeletonCards count={1} />}>
      {(checkIn) => (
        <Card>
          <CardHeader
            title="Check-in"
            subtitle={formatCheckInWindow(checkIn, timeZone)}
            chip={{
              label: `${checkIn.checkInCount} checked in`,
              tone: checkIn.state === 'open' ? 'success' : 'neutral',
            }}
          />
          {checkIn.state !== 'closed' && (
            <InsetPanel style={styles.panel}>
              <QrCode
                value={checkIn.code}
                size={QR_CODE_SIZE}
                accessibilityLabel="Check-in QR code"
              />
              <Text variant="secondary" color="textMuted" align="center">
                {`Show this at the event. Residents scan it to earn ${formatPoints(EVENT_CHECK_IN_POINTS)}.`}
              </Text>
            </InsetPanel>
          )}
        </Card>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.sm },
});

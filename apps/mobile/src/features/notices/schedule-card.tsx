import { isScheduled, type Notice } from '@foyer/contracts/notices';
import { formatDateTime, formatTime } from '@foyer/contracts/time-format';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { Card, SPACING, Text } from '@foyer/mobile-ui';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { AddToCalendarButton } from './add-to-calendar-button';
import { DateBadge } from './date-badge';

function formatTimes(startsAt: string, endsAt: string | null, timeZone: string): string {
  const startTime = formatTime(startsAt, timeZone);
  if (!endsAt) return `From ${startTime}`;
  const endsOnSameDay = isSameDay(toWallClock(startsAt, timeZone), toWallClock(endsAt, timeZone));
  const formatEnd = endsOnSameDay ? formatTime : formatDateTime;
  return `${startTime} – ${formatEnd(endsAt, timeZone)}`;
}

export function ScheduleCard({ notice }: { notice: Notice }): ReactElement | null {
  const timeZone = useTimeZone();
  const { startsAt, endsAt, location } = notice;
  if (!startsAt && !location) return null;
  return (
    <Card>
      {startsAt !== null && (
        <View style={styles.dateRow}>
          <DateBadge instant={startsAt} />
          <View style={styles.dateText}>
            <Text variant="bodyStrong">
              {format(toWallClock(startsAt, timeZone), 'EEEE, MMMM d')}
            </Text>
            <Text variant="secondary" color="textMuted">
              {formatTimes(startsAt, endsAt, timeZone)}
            </Text>
          </View>
        </View>
      )}
      {location !== '' && <Text>{`Place: ${location}`}</Text>}
      {startsAt !== null && isScheduled(notice, new Date()) && (
        <AddToCalendarButton notice={{ ...notice, startsAt }} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dateText: { flex: 1, gap: 2 },
});

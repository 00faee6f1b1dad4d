import { isScheduled, type Notice } from '@foyer/contracts/notices';
import { formatDateTime, formatInstant, formatTime } from '@foyer/contracts/time-format';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { Card, SPACING, Text } from '@foyer/mobile-ui';
import type { I18n } from '@lingui/core';
import { useLingui } from '@lingui/react';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { AddToCalendarButton } from './add-to-calendar-button';
import { DateBadge } from './date-badge';

function formatTimes(
  i18n: I18n,
  startsAt: string,
  endsAt: string | null,
  timeZone: string,
): string {
  const startTime = formatTime(startsAt, timeZone);
  if (!endsAt) return i18n.t('From {startTime}', { startTime });
  const endsOnSameDay = isSameDay(toWallClock(startsAt, timeZone), toWallClock(endsAt, timeZone));
  const formatEnd = endsOnSameDay ? formatTime : formatDateTime;
  return `${startTime} – ${formatEnd(endsAt, timeZone)}`;
}

export function ScheduleCard({ notice }: { notice: Notice }): ReactElement | null {
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const { startsAt, endsAt, location } = notice;
  if (!startsAt && !location) return null;
  return (
    <Card>
      {startsAt !== null && (
        <View style={styles.dateRow}>
          <DateBadge instant={startsAt} />
          <View style={styles.dateText}>
            <Text variant="bodyStrong">{formatInstant(startsAt, timeZone, 'longWeekdayDate')}</Text>
            <Text variant="secondary" color="textMuted">
              {formatTimes(i18n, startsAt, endsAt, timeZone)}
            </Text>
          </View>
        </View>
      )}
      {location !== '' && <Text>{i18n.t('Place: {location}', { location })}</Text>}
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

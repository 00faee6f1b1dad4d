import type { Notice } from '@foyer/contracts/notices';
import { formatDateTime, formatTimeAgo } from '@foyer/contracts/time-format';
import { Card, SPACING, Text } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { Picture } from '../photos/picture';
import { DateBadge } from './date-badge';
import { NoticeChips } from './notice-chips';

interface NoticeCardProps {
  notice: Notice;
  /** For a list whose items all have the same kind. */
  isKindHidden?: boolean;
}

export function NoticeCard({ notice, isKindHidden = false }: NoticeCardProps): ReactElement {
  const timeZone = useTimeZone();
  const { startsAt } = notice;
  return (
    <Card onPress={() => router.navigate(`/notices/${notice.id}`)}>
      <Picture picture={notice.picture} />
      {isKindHidden ? (
        <NoticeChips notice={notice} isKindHidden />
      ) : (
        <View style={styles.kindRow}>
          <NoticeChips notice={notice} />
          <Text variant="caption" color="textMuted">
            {formatTimeAgo(notice.createdAt, timeZone)}
          </Text>
        </View>
      )}
      <View style={styles.titleRow}>
        {notice.kind === 'event' && startsAt !== null && <DateBadge instant={startsAt} />}
        <View style={styles.titles}>
          <Text variant="bodyStrong">{notice.title}</Text>
          {startsAt !== null && (
            <Text variant="label" color="info">
              {formatDateTime(startsAt, timeZone)}
            </Text>
          )}
          {notice.location ? <Text variant="secondary">{notice.location}</Text> : null}
        </View>
      </View>
      <Text variant="secondary" color="textMuted" numberOfLines={2} style={styles.body}>
        {notice.body.replace(/\s+/g, ' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  kindRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, gap: 2 },
  body: { marginTop: -SPACING.xxs },
});

import { useNotice } from '@foyer/api-client/notices';
import type { Notice } from '@foyer/contracts/notices';
import { formatDateTime, formatTime } from '@foyer/contracts/time-format';
import { toWallClock } from '@foyer/contracts/wall-clock';
import { Card, DetailScreen, LinkedText, SPACING, StateChip, Text } from '@foyer/mobile-ui';
import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenLoader } from '../../navigation/screen-loader';
import { EventCheckInCard } from '../event-check-ins/event-check-in-card';
import {
  useCurrentMembership,
  useHasStaffPermission,
  useTimeZone,
} from '../memberships/current-membership';
import { useReadReceipt } from '../notifications/use-read-receipt';
import { DateBadge } from './date-badge';
import { NoticeActions } from './notice-actions';
import { NOTICE_KIND_CHIPS } from './notice-kinds';

/** A longer title would fill half of a small screen in the large style. */
const MAX_LARGE_TITLE_LENGTH = 50;

function StartCard({ startsAt }: { startsAt: string }): ReactElement {
  const timeZone = useTimeZone();
  return (
    <Card style={styles.startCard}>
      <DateBadge instant={startsAt} />
      <View style={styles.startText}>
        <Text variant="bodyStrong">{format(toWallClock(startsAt, timeZone), 'EEEE, MMMM d')}</Text>
        <Text variant="secondary" color="textMuted">
          From {formatTime(startsAt, timeZone)}
        </Text>
      </View>
    </Card>
  );
}

function NoticeDetails({ notice }: { notice: Notice }): ReactElement {
  const timeZone = useTimeZone();
  const canEditNotice = useHasStaffPermission('notices.post');
  return (
    <DetailScreen>
      <View style={styles.heading}>
        {notice.kind !== 'event' && <StateChip {...NOTICE_KIND_CHIPS[notice.kind]} />}
        <Text
          role="heading"
          variant={notice.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {notice.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {`${notice.editedAt ? 'Edited' : 'Posted'} · ${formatDateTime(notice.editedAt ?? notice.createdAt, timeZone)}`}
        </Text>
      </View>
      {notice.startsAt !== null && <StartCard startsAt={notice.startsAt} />}
      <LinkedText>{notice.body}</LinkedText>
      {notice.kind === 'event' && <EventCheckInCard noticeId={notice.id} />}
      {canEditNotice && <NoticeActions notice={notice} />}
    </DetailScreen>
  );
}

export function NoticeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice({ id, communityId: useCurrentMembership().communityId });
  useReadReceipt(query.data?.id);
  return (
    <ScreenLoader
      title={query.data?.kind === 'event' ? 'Event' : 'Notice'}
      notFoundTitle="This post was removed"
      query={query}
    >
      {(notice) => <NoticeDetails notice={notice} />}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  startCard: { flexDirection: 'row', alignItems: 'center' },
  startText: { flex: 1, gap: 2 },
});

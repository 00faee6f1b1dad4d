import { useNotice } from '@foyer/api-client/notices';
import { describeAudience } from '@foyer/contracts/notice-text';
import type { Notice } from '@foyer/contracts/notices';
import { formatDateTime } from '@foyer/contracts/time-format';
import { DetailScreen, LinkedText, SPACING, Text } from '@foyer/mobile-ui';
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
import { Picture } from '../photos/picture';
import { NoticeActions } from './notice-actions';
import { NoticeChips } from './notice-chips';
import { ReachSection } from './reach-section';
import { ScheduleCard } from './schedule-card';

/** A longer title would fill half of a small screen in the large style. */
const MAX_LARGE_TITLE_LENGTH = 50;

function NoticeDetails({ notice }: { notice: Notice }): ReactElement {
  const timeZone = useTimeZone();
  const canEditNotice = useHasStaffPermission('notices.post');
  return (
    <DetailScreen>
      <Picture picture={notice.picture} />
      <View style={styles.heading}>
        <NoticeChips notice={notice} isKindHidden={notice.kind === 'event'} />
        <Text
          role="heading"
          variant={notice.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {notice.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {`${notice.editedAt ? 'Edited' : 'Posted'} · ${formatDateTime(notice.editedAt ?? notice.createdAt, timeZone)}`}
        </Text>
        {!notice.isCommunityWide && (
          <Text variant="secondary" color="textMuted">{`For: ${describeAudience(notice)}`}</Text>
        )}
      </View>
      <ScheduleCard notice={notice} />
      <LinkedText>{notice.body}</LinkedText>
      {notice.kind === 'event' && !notice.cancelledAt && <EventCheckInCard noticeId={notice.id} />}
      {canEditNotice && <ReachSection notice={notice} />}
      {canEditNotice && <NoticeActions notice={notice} />}
    </DetailScreen>
  );
}

export function NoticeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice({ id, communityId: useCurrentMembership().communityId });
  // The author's read count includes residents who got no notification.
  useReadReceipt(query.data?.id, { isAlwaysSent: true });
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
});

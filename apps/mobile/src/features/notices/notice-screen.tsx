import { useNotice } from '@foyer/api-client/notices';
import { describeAudience } from '@foyer/contracts/notice-text';
import type { Notice } from '@foyer/contracts/notices';
import { formatDateTime } from '@foyer/contracts/time-format';
import { DetailScreen, LinkedText, SPACING, Text } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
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
  const { i18n } = useLingui();
  const timeZone = useTimeZone();
  const canEditNotice = useHasStaffPermission('notices.post');
  const dateTime = formatDateTime(notice.editedAt ?? notice.createdAt, timeZone);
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
          {notice.editedAt
            ? i18n.t('Edited · {dateTime}', { dateTime })
            : i18n.t('Posted · {dateTime}', { dateTime })}
        </Text>
        {!notice.isCommunityWide && (
          <Text variant="secondary" color="textMuted">
            {i18n.t('For: {audience}', { audience: describeAudience(notice) })}
          </Text>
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
  const { i18n } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNotice({ id, communityId: useCurrentMembership().communityId });
  // The author's read count includes residents who got no notification.
  useReadReceipt(query.data?.id, { isAlwaysSent: true });
  return (
    <ScreenLoader
      title={query.data?.kind === 'event' ? i18n.t('Event') : i18n.t('Notice')}
      notFoundTitle={i18n.t('This post was removed')}
      query={query}
    >
      {(notice) => <NoticeDetails notice={notice} />}
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});

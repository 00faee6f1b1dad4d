import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import {
  SegmentedTabScreen,
  type SegmentLayout,
  type Segments,
} from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { MediaCenter } from '../videos/media-center';
import { NoticeList } from './notice-list';

function NoticesSegment(layout: SegmentLayout): ReactElement {
  return <NoticeList {...layout} section="notices" />;
}

function EventsSegment(layout: SegmentLayout): ReactElement {
  return <NoticeList {...layout} section="upcoming_events" />;
}

export function CommunityScreen(): ReactElement {
  const { i18n } = useLingui();
  const { community } = useCurrentMembership();
  const segments: Segments = [
    { value: 'notices', label: i18n.t('Notices'), List: NoticesSegment },
    { value: 'events', label: i18n.t('Events'), List: EventsSegment },
    { value: 'videos', label: i18n.t('Media Center'), List: MediaCenter },
  ];
  return (
    <SegmentedTabScreen label={community.name} title={i18n.t('Community')} segments={segments} />
  );
}

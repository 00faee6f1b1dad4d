import type { ReactElement } from 'react';
import { SegmentedTabScreen, type Segments } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { MediaCenter } from '../videos/media-center';
import { NoticeList } from './notice-list';

const SEGMENTS: Segments = [
  {
    value: 'notices',
    label: 'Notices',
    List: (layout) => <NoticeList {...layout} section="notices" />,
  },
  {
    value: 'events',
    label: 'Events',
    List: (layout) => <NoticeList {...layout} section="upcoming_events" />,
  },
  { value: 'videos', label: 'Media Center', List: MediaCenter },
];

export function CommunityScreen(): ReactElement {
  const { community } = useCurrentMembership();
  return <SegmentedTabScreen label={community.name} title="Community" segments={SEGMENTS} />;
}

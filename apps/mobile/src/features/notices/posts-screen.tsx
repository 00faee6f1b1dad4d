import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SegmentedTabScreen, type Segments } from '../../navigation/segmented-tab-screen';
import { useHasStaffPermission } from '../memberships/current-membership';
import { ManagerVideoList } from '../videos/manager-video-list';
import { NoticeList } from './notice-list';

const NOTICE_SEGMENTS: Segments = [
  {
    value: 'notices',
    label: 'Notices',
    List: (layout) => (
      <NoticeList
        {...layout}
        section="notices"
        createAction={{ label: 'New notice', onPress: () => router.navigate('/new-post') }}
      />
    ),
  },
  {
    value: 'events',
    label: 'Events',
    List: (layout) => (
      <NoticeList
        {...layout}
        section="upcoming_events"
        createAction={{
          label: 'New event',
          onPress: () => router.navigate('/new-post?kind=event'),
        }}
      />
    ),
  },
];

const ALL_SEGMENTS: Segments = [
  ...NOTICE_SEGMENTS,
  { value: 'videos', label: 'Videos', List: ManagerVideoList },
];

export function PostsScreen(): ReactElement {
  const segments = useHasStaffPermission('videos.manage') ? ALL_SEGMENTS : NOTICE_SEGMENTS;
  return <SegmentedTabScreen label="Community" title="Posts" segments={segments} />;
}

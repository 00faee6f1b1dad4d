import { type ButtonAction, IconButton, SegmentedControl } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { ManagerVideoList } from '../videos/manager-video-list';
import { NoticeList, type NoticeSection } from './notice-list';

type Segment = NoticeSection | 'videos';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'notices', label: 'Notices' },
  { value: 'upcoming_events', label: 'Events' },
  { value: 'videos', label: 'Videos' },
];

const CREATE_ACTIONS: Record<Segment, ButtonAction> = {
  notices: { label: 'New notice', onPress: () => router.navigate('/new-post') },
  upcoming_events: { label: 'New event', onPress: () => router.navigate('/new-post?kind=event') },
  videos: { label: 'New video', onPress: () => router.navigate('/new-video') },
};

export function PostsScreen(): ReactElement {
  const { community } = useCurrentMembership();
  const [segment, setSegment] = useState<Segment>('notices');
  const createAction = CREATE_ACTIONS[segment];
  const headerProps = {
    tabHeader: {
      label: community.name,
      title: 'Posts',
      action: (
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={createAction.label}
          onPress={createAction.onPress}
        />
      ),
    },
    header: <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />,
  };

  if (segment === 'videos') return <ManagerVideoList {...headerProps} />;
  return (
    <NoticeList
      {...headerProps}
      section={segment}
      emptyAction={{ ...createAction, label: 'Write a post' }}
    />
  );
}

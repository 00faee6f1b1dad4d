import { type ButtonAction, IconButton, SegmentedControl } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { NoticeList, type NoticeSection } from './notice-list';

type Segment = NoticeSection;

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'notices', label: 'Notices' },
  { value: 'upcoming_events', label: 'Events' },
];

const CREATE_ACTIONS: Record<Segment, ButtonAction> = {
  notices: { label: 'New notice', onPress: () => router.navigate('/new-post') },
  upcoming_events: { label: 'New event', onPress: () => router.navigate('/new-post?kind=event') },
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

  return (
    <NoticeList
      {...headerProps}
      section={segment}
      emptyAction={{ ...createAction, label: 'Write a post' }}
    />
  );
}

import { SegmentedControl } from '@foyer/mobile-ui';
import { type ReactElement, useState } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { MediaCenter } from '../videos/media-center';
import { NoticeList, type NoticeSection } from './notice-list';

type Segment = NoticeSection | 'videos';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'notices', label: 'Notices' },
  { value: 'upcoming_events', label: 'Events' },
  { value: 'videos', label: 'Media Center' },
];

export function CommunityScreen(): ReactElement {
  const { community } = useCurrentMembership();
  const [segment, setSegment] = useState<Segment>('notices');
  const headerProps = {
    tabHeader: { label: community.name, title: 'Community' },
    header: <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />,
  };

  if (segment === 'videos') return <MediaCenter {...headerProps} />;
  return <NoticeList {...headerProps} section={segment} />;
}

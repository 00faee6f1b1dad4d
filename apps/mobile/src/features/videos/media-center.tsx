import { useVideos } from '@foyer/api-client/videos';
import { PagedList } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { VideoCard, VideoCardSkeleton } from './video-card';

export function MediaCenter(layout: SegmentLayout): ReactElement {
  const { i18n } = useLingui();
  const videos = useVideos(useCurrentMembership().communityId);

  return (
    <PagedList
      {...layout}
      query={videos}
      renderItem={(video) => <VideoCard video={video} />}
      skeleton={<VideoCardSkeleton />}
      empty={{
        icon: 'play-circle-outline',
        title: i18n.t('No videos yet'),
        message: i18n.t('Video updates from your manager appear here in the Media Center.'),
      }}
    />
  );
}

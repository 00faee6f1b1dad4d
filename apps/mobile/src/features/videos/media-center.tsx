import { useVideos } from '@foyer/api-client/videos';
import { PagedList, type ScreenHeaderProps } from '@foyer/mobile-ui';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import { VideoCard, VideoCardSkeleton } from './video-card';

export interface VideoListProps {
  tabHeader: ScreenHeaderProps;
  header: ReactNode;
}

export function MediaCenter(listProps: VideoListProps): ReactElement {
  const videos = useVideos(useCurrentMembership().communityId);

  return (
    <PagedList
      {...listProps}
      query={videos}
      renderItem={(video) => <VideoCard video={video} />}
      skeleton={<VideoCardSkeleton />}
      empty={{
        icon: 'play-circle-outline',
        title: 'No videos yet',
        message: 'Video updates from your manager appear here in the Media Center.',
      }}
    />
  );
}

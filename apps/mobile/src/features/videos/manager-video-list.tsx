import { useDeleteVideo, useVideoUploads } from '@foyer/api-client/videos';
import type { Video } from '@foyer/contracts/videos';
import { confirmAction, PagedList, showToast } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useCurrentMembership } from '../memberships/current-membership';
import type { VideoListProps } from './media-center';
import { VideoUploadCard } from './video-upload-card';

export function ManagerVideoList(listProps: VideoListProps): ReactElement {
  const { communityId } = useCurrentMembership();
  const videos = useVideoUploads(communityId);
  const deleteVideo = useDeleteVideo(communityId);

  async function confirmDeletion({ id, title }: Video): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this video?',
      message: `“${title}” will be removed for everyone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    deleteVideo.mutate(id, { onSuccess: () => showToast('success', 'Video deleted') });
  }

  return (
    <PagedList
      {...listProps}
      query={videos}
      renderItem={(video) => (
        <VideoUploadCard video={video} onDelete={() => confirmDeletion(video)} />
      )}
      empty={{
        icon: 'videocam-outline',
        title: 'No videos yet',
        message: 'Share a tour, a how-to or an update in the residents’ Media Center.',
        action: { label: 'Upload a video', onPress: () => router.navigate('/new-video') },
      }}
    />
  );
}

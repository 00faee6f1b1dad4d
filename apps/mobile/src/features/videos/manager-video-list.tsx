import { useDeleteVideo, useVideoUploads } from '@foyer/api-client/videos';
import type { Video } from '@foyer/contracts/videos';
import { Button, confirmAction, PagedList, showToast } from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { SegmentLayout } from '../../navigation/segmented-tab-screen';
import { useCurrentMembership } from '../memberships/current-membership';
import { VideoUploadCard } from './video-upload-card';

function openNewVideo(): void {
  router.navigate('/new-video');
}

export function ManagerVideoList({ tabHeader, header }: SegmentLayout): ReactElement {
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
      tabHeader={{
        ...tabHeader,
        action: <Button size="small" label="New video" onPress={openNewVideo} />,
      }}
      header={header}
      query={videos}
      renderItem={(video) => (
        <VideoUploadCard video={video} onDelete={() => confirmDeletion(video)} />
      )}
      empty={{
        icon: 'videocam-outline',
        title: 'No videos yet',
        message: 'Share a tour, a how-to or an update in the residents’ Media Center.',
        action: { label: 'Upload a video', onPress: openNewVideo },
      }}
    />
  );
}

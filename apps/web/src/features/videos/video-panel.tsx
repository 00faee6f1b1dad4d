import { useDeleteVideo } from '@foyer/api-client/videos';
import { getVideoNote, VIDEO_STATE_CHIPS } from '@foyer/contracts/video-text';
import type { Video } from '@foyer/contracts/videos';
import { Banner } from '@foyer/web-ui/banner';
import { DetailPanel } from '@foyer/web-ui/detail-panel';
import dynamic from 'next/dynamic';
import type { ReactElement } from 'react';
import { ConfirmedActionButton } from '../../components/confirmed-action-button';

// hls.js is large, so it loads only when a video is opened.
const VideoPlayer = dynamic(() => import('./video-player').then(({ VideoPlayer }) => VideoPlayer), {
  ssr: false,
});

export function VideoPanel({
  video,
  onClose,
}: {
  video: Video;
  onClose: () => void;
}): ReactElement {
  const deleteVideo = useDeleteVideo(video.communityId);
  const { label, tone } = VIDEO_STATE_CHIPS[video.state];
  return (
    <DetailPanel
      title={video.title}
      onClose={onClose}
      footer={
        <ConfirmedActionButton
          label="Delete"
          buttonProps={{ variant: 'danger' }}
          title="Delete this video?"
          description={`“${video.title}” will be removed for everyone.`}
          successMessage="Video deleted"
          onConfirm={() => deleteVideo.mutateAsync(video.id).then(onClose)}
        />
      }
    >
      {video.state === 'ready' ? (
        <VideoPlayer video={video} />
      ) : (
        <Banner tone={tone} title={label}>
          {getVideoNote(video)}
        </Banner>
      )}
    </DetailPanel>
  );
}

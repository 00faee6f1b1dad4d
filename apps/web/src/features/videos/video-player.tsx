import { usePlayableVideo } from '@foyer/api-client/videos';
import type { PlayableVideo, Video } from '@foyer/contracts/videos';
import { Banner } from '@foyer/web-ui/banner';
import Hls from 'hls.js';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { QueryView } from '../../components/query-view';

function HlsVideo({ video: { playbackUrl, posterUrl } }: { video: PlayableVideo }): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!videoRef.current || !Hls.isSupported()) return;
    const hls = new Hls();
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
      if (fatal) setHasFailed(true);
    });
    hls.loadSource(playbackUrl);
    hls.attachMedia(videoRef.current);
    return () => hls.destroy();
  }, [playbackUrl]);

  if (hasFailed)
    return <Banner tone="danger">This video didn’t play. Close it and try again.</Banner>;
  return (
    // biome-ignore lint/a11y/useMediaCaption: uploaded videos have no caption track.
    <video
      ref={videoRef}
      controls
      playsInline
      // Safari without Media Source Extensions plays HLS itself.
      src={Hls.isSupported() ? undefined : playbackUrl}
      poster={posterUrl ?? undefined}
      className="aspect-video w-full rounded-panel bg-surface-muted"
    />
  );
}

export function VideoPlayer({ video }: { video: Video }): ReactElement {
  const query = usePlayableVideo(video.communityId, video.id);
  return (
    <QueryView query={query}>{(playableVideo) => <HlsVideo video={playableVideo} />}</QueryView>
  );
}

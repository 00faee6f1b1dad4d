import type { VideoPlayerProps } from '@foyer/mobile/src/adapters/video-player';
import Hls from 'hls.js';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';

export function BrowserVideoPlayer({
  url,
  startPositionS,
  isInterrupted,
  onLoad,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    // startLevel -1 measures the bandwidth first. The default starts at the lowest quality.
    const hls = new Hls({ startLevel: -1, startPosition: startPositionS, enableWorker: false });
    hls.on(Hls.Events.ERROR, (_event, { fatal }) => {
      if (fatal) handleError();
    });
    hls.loadSource(url);
    if (videoRef.current) hls.attachMedia(videoRef.current);
    return () => hls.destroy();
  }, [url, startPositionS]);

  useEffect(() => {
    const video = videoRef.current;
    if (!isInterrupted || !video) return;
    video.pause();
    // play() rejects once the element has been removed.
    return () => void video.play().catch(() => {});
  }, [isInterrupted]);

  return (
    // biome-ignore lint/a11y/useMediaCaption: uploaded videos have no caption track.
    <video
      ref={videoRef}
      autoPlay
      controls
      playsInline
      onLoadedData={onLoad}
      onTimeUpdate={({ currentTarget }) => onProgress(currentTarget.currentTime)}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}

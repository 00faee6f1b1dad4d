import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

/** The player fills its parent and starts at once. A new `url` or `startPositionS` restarts it. */
export interface VideoPlayerProps {
  /** An HLS master playlist, from which the player picks a quality that suits the network. */
  url: string;
  startPositionS: number;
  /** Pauses playback and leaves full screen. */
  isInterrupted: boolean;
  onFullScreenChange: (isFullScreen: boolean) => void;
  onLoad: () => void;
  onProgress: (positionS: number) => void;
  onError: () => void;
}

export function NativeVideoPlayer({
  url,
  startPositionS,
  isInterrupted,
  onFullScreenChange,
  onLoad,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const source = useMemo(
    () => ({ uri: url, startPosition: Math.round(startPositionS * 1000) }),
    [url, startPositionS],
  );

  useEffect(() => {
    if (isInterrupted) videoRef.current?.setFullScreen(false);
  }, [isInterrupted]);

  return (
    <Video
      ref={videoRef}
      source={source}
      controls
      paused={isInterrupted}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={onLoad}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onError={onError}
      onFullscreenPlayerWillPresent={() => onFullScreenChange(true)}
      onFullscreenPlayerDidDismiss={() => onFullScreenChange(false)}
      style={StyleSheet.absoluteFill}
    />
  );
}

import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';

/** The player fills its parent and starts at once. A new `url` or `startPositionS` restarts it. */
export interface VideoPlayerProps {
  /** An HLS master playlist, from which the player picks a quality that suits the network. */
  url: string;
  startPositionS: number;
  /** Pauses playback and releases the audio session. On Android it also leaves full screen. */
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
      // On iOS, setFullScreen cannot close a full screen that the controls opened. A player that
      // stays mounted would restore its playback category and so turn off a call's microphone.
      disableAudioSessionManagement={isInterrupted}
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

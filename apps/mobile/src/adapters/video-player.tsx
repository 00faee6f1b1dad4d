import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

/** The player fills its parent and starts at once. A new `url` or `startPositionS` restarts it. */
export interface VideoPlayerProps {
  /** An HLS master playlist, from which the player picks a quality that suits the network. */
  url: string;
  startPositionS: number;
  onLoad: () => void;
  onProgress: (positionS: number) => void;
  onError: () => void;
}

export function NativeVideoPlayer({
  url,
  startPositionS,
  onLoad,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  const source = useMemo(
    () => ({ uri: url, startPosition: Math.round(startPositionS * 1000) }),
    [url, startPositionS],
  );

  return (
    <Video
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={onLoad}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

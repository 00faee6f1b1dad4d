import type { PlayableVideo } from '@foyer/contracts/videos';
import { COLOR_SCHEMES } from '@foyer/design-tokens';
import { Card, createThemedStyles, ErrorState, SPACING, useTheme } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Stack, useIsFocused } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import type { VideoPlayerProps } from '../../adapters/video-player';
import { useServerOrigin } from '../auth/session-store';
import { SignedImage } from '../photos/signed-image';
import { useIsCallActive } from '../visits/call-store';

const MAX_WINDOW_HEIGHT_FRACTION = 0.65;

interface PlayerSessionProps extends Omit<VideoPlayerProps, 'url' | 'onLoad'> {
  video: PlayableVideo;
}

/** Keeps its first URL and position, so that a refetch with a new signature restarts nothing. */
function PlayerSession({
  video,
  startPositionS,
  ...playerProps
}: PlayerSessionProps): ReactElement {
  const { i18n } = useLingui();
  const { VideoPlayer } = useAdapters();
  const origin = useServerOrigin();
  const { colors } = useTheme();
  const styles = useStyles();
  const [source] = useState({ url: `${origin}${video.playbackUrl}`, startPositionS });
  const [hasLoaded, setHasLoaded] = useState(false);

  return (
    <>
      <VideoPlayer {...source} {...playerProps} onLoad={() => setHasLoaded(true)} />
      {!hasLoaded && video.posterUrl ? (
        <SignedImage path={video.posterUrl} contentFit="contain" style={StyleSheet.absoluteFill} />
      ) : null}
      {!hasLoaded && (
        <View style={styles.loadingOverlay}>
          <ActivityIndicator
            accessibilityLabel={i18n.t('Loading video')}
            size="large"
            color={colors.onOverlay}
          />
        </View>
      )}
    </>
  );
}

interface VideoPlaybackProps {
  video: PlayableVideo;
  /** Renews `playbackUrl`, whose expiry may be why playback failed. */
  refetchVideo: () => Promise<PlayableVideo>;
}

export function VideoPlayback({ video, refetchVideo }: VideoPlaybackProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const isCallActive = useIsCallActive();
  const isFocused = useIsFocused();
  const positionRef = useRef(0);
  const [playedVideo, setPlayedVideo] = useState(video);
  const [hasFailed, setHasFailed] = useState(false);
  const [isFullScreen, setIsFullScreen] = useState(false);

  async function retryPlayback(): Promise<void> {
    setPlayedVideo(await refetchVideo());
    setHasFailed(false);
  }

  const isInterrupted = isCallActive || !isFocused || hasFailed;
  // A call only pauses the player: unmounting it deactivates the iOS audio session, which stops the
  // ringtone. It leaves full screen before it unmounts, or its full-screen window would stay open.
  const isPlayerMounted = (isFocused && !hasFailed) || isFullScreen;
  const height = Math.min(
    windowSize.width / Math.min(video.aspectRatio, 16 / 9),
    windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
  );

  return (
    <>
      <Stack.Screen options={{ orientation: isFullScreen ? 'all' : 'portrait_up' }} />
      {hasFailed && !isPlayerMounted ? (
        <Card>
          <ErrorState title={i18n.t('The video didn’t play')} onRetry={retryPlayback} />
        </Card>
      ) : (
        <View style={[styles.frame, { height }]}>
          {isPlayerMounted && (
            <PlayerSession
              video={playedVideo}
              startPositionS={positionRef.current}
              isInterrupted={isInterrupted}
              onFullScreenChange={setIsFullScreen}
              onProgress={(positionS) => {
                positionRef.current = positionS;
              }}
              onError={() => setHasFailed(true)}
            />
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The negative margins cancel DetailScreen's padding.
  frame: {
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.md,
    backgroundColor: COLOR_SCHEMES.dark.background,
  },
  loadingOverlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
}));

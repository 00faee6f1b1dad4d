import { formatDate } from '@foyer/contracts/time-format';
import { formatVideoDuration, getVideoNote, VIDEO_STATE_CHIPS } from '@foyer/contracts/video-text';
import type { Video, VideoState } from '@foyer/contracts/videos';
import {
  Card,
  createThemedStyles,
  Icon,
  IconButton,
  type IconName,
  RADII,
  SPACING,
  SpringPressable,
  StateChip,
  Text,
  useHasLargeText,
} from '@foyer/mobile-ui';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { SignedImage } from '../photos/signed-image';

const ICON_BY_STATE: Record<VideoState, IconName> = {
  processing: 'hourglass-outline',
  ready: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
};

function VideoSummary({ video }: { video: Video }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const date = formatDate(video.createdAt, useTimeZone());

  return (
    <View style={[styles.summary, !hasLargeText && styles.inlineSummary]}>
      {video.posterUrl ? (
        <SignedImage path={video.posterUrl} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon name="film-outline" color="textMuted" />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {video.title}
        </Text>
        <Text variant="secondary" color="textMuted">
          {video.durationS === null ? date : `${date} · ${formatVideoDuration(video.durationS)}`}
        </Text>
      </View>
    </View>
  );
}

interface VideoUploadCardProps {
  video: Video;
  onDelete: () => void;
}

export function VideoUploadCard({ video, onDelete }: VideoUploadCardProps): ReactElement {
  const styles = useStyles();
  const note = getVideoNote(video);

  return (
    <Card style={styles.card}>
      {video.state === 'ready' ? (
        <SpringPressable
          accessibilityLabel={`Play ${video.title}`}
          onPress={() => router.navigate(`/videos/${video.id}`)}
        >
          <VideoSummary video={video} />
        </SpringPressable>
      ) : (
        <VideoSummary video={video} />
      )}
      {note ? (
        <Text variant="secondary" color="textMuted">
          {note}
        </Text>
      ) : null}
      <View style={styles.footer}>
        <View>
          <StateChip {...VIDEO_STATE_CHIPS[video.state]} icon={ICON_BY_STATE[video.state]} />
        </View>
        <IconButton
          icon="trash-outline"
          variant="ghost"
          accessibilityLabel={`Delete ${video.title}`}
          onPress={onDelete}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: SPACING.xxs },
  summary: { gap: SPACING.sm },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: 88,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flexShrink: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

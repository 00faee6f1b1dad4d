import { formatDate } from '@foyer/contracts/time-format';
import { formatVideoDuration } from '@foyer/contracts/video-text';
import type { Video } from '@foyer/contracts/videos';
import {
  Card,
  CardHeader,
  createThemedStyles,
  Icon,
  RADII,
  Skeleton,
  SPACING,
  Text,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { SignedImage } from '../photos/signed-image';

export function VideoCard({ video }: { video: Video }): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  const date = formatDate(video.createdAt, useTimeZone());
  const duration = formatVideoDuration(video.durationS ?? 0);

  return (
    <Card
      accessibilityLabel={i18n.t('Play {title}, {duration}, {date}', {
        title: video.title,
        duration,
        date,
      })}
      onPress={() => router.navigate(`/videos/${video.id}`)}
      style={styles.card}
    >
      <View style={styles.poster}>
        {video.posterUrl ? (
          <SignedImage path={video.posterUrl} style={StyleSheet.absoluteFill} />
        ) : null}
        <View style={styles.playIcon}>
          <Icon name="play" size={26} color="onOverlay" />
        </View>
        <View style={styles.duration}>
          <Text variant="caption" color="onOverlay">
            {duration}
          </Text>
        </View>
      </View>
      <View style={styles.details}>
        <CardHeader title={video.title} subtitle={date} />
      </View>
    </Card>
  );
}

export function VideoCardSkeleton(): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <Card accessible aria-busy aria-label={i18n.t('Loading')} style={styles.card}>
      <Skeleton height={180} radius={RADII.control} />
      <View style={styles.details}>
        <Skeleton width="70%" />
        <Skeleton width="30%" height={12} />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.xs },
  poster: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    overflow: 'hidden',
  },
  playIcon: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    // A triangle looks centred when it is shifted towards its tip.
    paddingLeft: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.overlay,
  },
  duration: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.small,
    backgroundColor: colors.overlay,
  },
  details: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
}));

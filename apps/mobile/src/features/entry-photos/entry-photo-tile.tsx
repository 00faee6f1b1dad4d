import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { formatTime } from '@foyer/contracts/time-format';
import { formatVisitedName } from '@foyer/contracts/visit-outcome';
import { createThemedStyles, Icon, RADII, SPACING, SpringPressable, Text } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../memberships/current-membership';
import { SignedImage } from '../photos/signed-image';
import { describeVisit } from './entry-photo-text';

interface EntryPhotoTileProps {
  photo: EntryPhoto;
  onPress: () => void;
}

export function EntryPhotoTile({ photo, onPress }: EntryPhotoTileProps): ReactElement {
  const styles = useStyles();
  const timeZone = useTimeZone();
  return (
    <SpringPressable
      accessibilityLabel={describeVisit(photo, timeZone)}
      onPress={onPress}
      style={styles.tile}
    >
      {photo.thumbnailUrl ? (
        <SignedImage path={photo.thumbnailUrl} style={styles.image} />
      ) : (
        <View style={[styles.image, styles.missingImage]}>
          <Icon name="videocam-off-outline" color="textMuted" />
          <Text variant="caption" color="textMuted" align="center">
            No photo
          </Text>
        </View>
      )}
      {photo.openedDoor && (
        <View style={styles.openedBadge}>
          <Icon name="lock-open-outline" size={14} color="onSuccess" />
        </View>
      )}
      <Text variant="label">{formatTime(photo.startedAt, timeZone)}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
        {formatVisitedName(photo)}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { paddingBottom: SPACING.xs },
  image: { aspectRatio: 1, marginBottom: SPACING.xxs, borderRadius: RADII.control },
  missingImage: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    backgroundColor: colors.surfaceMuted,
  },
  openedBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADII.full,
    backgroundColor: colors.success,
  },
}));

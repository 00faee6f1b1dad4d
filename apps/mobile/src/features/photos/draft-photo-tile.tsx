import {
  createThemedStyles,
  Icon,
  IconButton,
  ProgressBar,
  RADII,
  SPACING,
  SpringPressable,
} from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UploadStatus } from './use-photo-uploads';

interface DraftPhotoTileProps {
  uri: string;
  /** Starts at 1. */
  photoNumber: number;
  status: UploadStatus | undefined;
  disabled: boolean;
  onRetry: () => void;
  onRemove: () => void;
}

export function DraftPhotoTile({
  uri,
  photoNumber,
  status,
  disabled,
  onRetry,
  onRemove,
}: DraftPhotoTileProps): ReactElement {
  const { i18n } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.tile, status?.state === 'failed' && styles.failed]}>
      <Image
        accessible
        accessibilityLabel={i18n.t('Photo {photoNumber}', { photoNumber })}
        source={{ uri }}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {status?.state === 'uploading' && (
        <View style={styles.scrim}>
          <ProgressBar
            progress={status.progress}
            accessibilityLabel={i18n.t('Uploading photo {photoNumber}', { photoNumber })}
          />
        </View>
      )}
      {status?.state === 'failed' && (
        <View style={styles.scrim}>
          <IconButton
            variant="primary"
            icon="refresh"
            accessibilityLabel={i18n.t('Retry photo {photoNumber}', { photoNumber })}
            onPress={onRetry}
          />
        </View>
      )}
      <SpringPressable
        accessibilityLabel={i18n.t('Remove photo {photoNumber}', { photoNumber })}
        disabled={disabled}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={18} color="onOverlay" />
        </View>
      </SpringPressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    maxWidth: '32%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  failed: { borderWidth: 1, borderColor: colors.danger },
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: SPACING.xs,
    backgroundColor: colors.scrim,
  },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: SPACING.xs },
  removeIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: RADII.full,
    backgroundColor: colors.overlay,
  },
}));

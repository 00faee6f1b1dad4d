import { RADII, SPACING, SpringPressable } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoViewer } from './photo-viewer';
import { SignedImage } from './signed-image';

interface PhotoThumbnailsProps {
  photos: { url: string; thumbnailUrl?: string }[];
}

/** One row of thumbnails, each of which opens the viewer. */
export function PhotoThumbnails({ photos }: PhotoThumbnailsProps): ReactElement {
  const { i18n } = useLingui();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const aspectRatio = photos.length === 1 ? 16 / 9 : 1;
  return (
    <View style={styles.row}>
      {photos.map((photo, index) => (
        <SpringPressable
          key={photo.url}
          accessibilityLabel={i18n.t('Open photo {photoNumber}', { photoNumber: index + 1 })}
          onPress={() => setOpenIndex(index)}
          style={styles.button}
        >
          {/* A thumbnail has too few pixels to fill the row alone. */}
          <SignedImage
            path={photos.length === 1 ? photo.url : (photo.thumbnailUrl ?? photo.url)}
            style={[styles.image, { aspectRatio }]}
          />
        </SpringPressable>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  button: { flex: 1 },
  image: { borderRadius: RADII.control },
});

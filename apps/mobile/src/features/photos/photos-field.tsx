import { Banner, Button, Field, SPACING, showToast } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import type { LocalFile } from '../../adapters/file-uploader';
import { DraftPhotoTile } from './draft-photo-tile';
import type { DraftPhoto, PhotoUploads } from './use-photo-uploads';

export type PhotoSource = 'camera' | 'library';

interface PhotosFieldProps {
  photos: DraftPhoto[];
  onChange: (photos: DraftPhoto[]) => void;
  /** The picker that is open or still preparing its photos. The form must not submit meanwhile. */
  pendingSource: PhotoSource | null;
  onPendingSourceChange: (source: PhotoSource | null) => void;
  uploads: PhotoUploads;
  maxCount: number;
  disabled: boolean;
}

/** A photo starts uploading as soon as it is added. */
export function PhotosField({
  photos,
  onChange,
  pendingSource,
  onPendingSourceChange,
  uploads,
  maxCount,
  disabled,
}: PhotosFieldProps): ReactElement {
  const { i18n } = useLingui();
  const { mediaPicker, crashReporter } = useAdapters();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const remainingCount = maxCount - photos.length;
  const failure = photos
    .map((photo) => uploads.statusById[photo.id])
    .find((status) => status?.state === 'failed');

  async function pickFiles(source: PhotoSource): Promise<LocalFile[]> {
    if (source === 'library') return mediaPicker.pickPhotos(remainingCount);
    const isGranted = await mediaPicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? mediaPicker.takePhoto() : [];
  }

  async function addPhotos(source: PhotoSource): Promise<void> {
    onPendingSourceChange(source);
    try {
      // Android's older picker ignores the selection limit.
      const files = (await pickFiles(source)).slice(0, remainingCount);
      const addedPhotos = files.map((file) => ({ id: randomUUID(), file }));
      onChange([...photos, ...addedPhotos]);
      for (const photo of addedPhotos) void uploads.uploadPhoto(photo);
    } catch (error) {
      crashReporter.reportError(error);
      showToast('error', i18n.t('That photo couldn’t be opened. Try another one.'));
    } finally {
      onPendingSourceChange(null);
    }
  }

  function removePhoto(removedPhoto: DraftPhoto): void {
    uploads.cancelUpload(removedPhoto);
    onChange(photos.filter((photo) => photo.id !== removedPhoto.id));
  }

  return (
    <Field
      label={i18n.t('Photos')}
      hint={i18n.t('Optional, up to {maxCount}', { maxCount })}
      error={failure && i18n.t('A photo didn’t upload. {reason}', { reason: failure.reason })}
    >
      {photos.length > 0 && (
        <View style={styles.tiles}>
          {photos.map((photo, index) => (
            <DraftPhotoTile
              key={photo.id}
              uri={photo.file.uri}
              photoNumber={index + 1}
              status={uploads.statusById[photo.id]}
              disabled={disabled || pendingSource !== null}
              onRetry={() => void uploads.uploadPhoto(photo)}
              onRemove={() => removePhoto(photo)}
            />
          ))}
        </View>
      )}
      {remainingCount > 0 && (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            size="small"
            icon="camera-outline"
            label={i18n.t('Take photo')}
            isLoading={pendingSource === 'camera'}
            disabled={disabled || pendingSource === 'library'}
            onPress={() => addPhotos('camera')}
            style={styles.button}
          />
          <Button
            variant="secondary"
            size="small"
            icon="images-outline"
            label={i18n.t('Choose photos')}
            isLoading={pendingSource === 'library'}
            disabled={disabled || pendingSource === 'camera'}
            onPress={() => addPhotos('library')}
            style={styles.button}
          />
        </View>
      )}
      {isCameraDenied && (
        <Banner
          tone="warning"
          message={i18n.t(
            'Foyer isn’t allowed to use the camera. Allow it in your phone’s settings, or choose a photo instead.',
          )}
          action={{ label: i18n.t('Open phone settings'), onPress: openSettings }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});

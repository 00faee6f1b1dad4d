import { type PictureFieldProps, usePictureDraft } from '@foyer/api-client/photos';
import type { Photo } from '@foyer/contracts/photos';
import { Button, Field, SPACING } from '@foyer/mobile-ui';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useCurrentMembership } from '../memberships/current-membership';
import { Picture } from './picture';
import { usePhotoUploads } from './use-photo-uploads';

/** The picture of a post, coupon or reward. It uploads as soon as it is chosen. */
export function PictureField(props: PictureFieldProps): ReactElement {
  const { mediaPicker } = useAdapters();
  const { uploadPhoto } = usePhotoUploads(useCurrentMembership().communityId);
  const { picture, isUploading, error, replacePicture, removePicture } = usePictureDraft(props);

  async function pickAndUploadPhoto(): Promise<Photo | undefined> {
    const [file] = await mediaPicker.pickPhotos(1);
    return file && uploadPhoto({ id: randomUUID(), file });
  }

  return (
    <Field label="Picture (optional)" hint="A wide picture fits best." error={error}>
      <Picture picture={picture} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="small"
          icon="images-outline"
          label={picture ? 'Replace picture' : 'Add picture'}
          isLoading={isUploading}
          onPress={() => replacePicture(pickAndUploadPhoto())}
          style={styles.button}
        />
        {picture && (
          <Button
            variant="secondary"
            size="small"
            label="Remove"
            accessibilityLabel="Remove picture"
            disabled={isUploading}
            onPress={removePicture}
            style={styles.button}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
});

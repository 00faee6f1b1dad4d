import { type PictureFieldProps, usePictureDraft, useUploadPhoto } from '@foyer/api-client/photos';
import { Button } from '@foyer/web-ui/button';
import { Field } from '@foyer/web-ui/field';
import type { ReactElement } from 'react';
import { useCommunity } from '../portal/community-context';
import { PhotoPickerButton } from './photo-picker-button';
import { Picture } from './picture';

/** The picture of a post, coupon or reward. It uploads as soon as it is chosen. */
export function PictureField(props: PictureFieldProps): ReactElement {
  const uploadPhoto = useUploadPhoto(useCommunity().id);
  const { picture, isUploading, error, replacePicture, removePicture } = usePictureDraft(props);
  const buttonLabel = picture ? 'Replace picture' : 'Add picture';

  return (
    <Field label="Picture (optional)" hint="A wide picture fits best." error={error}>
      {(controlProps) => (
        <>
          <Picture picture={picture} />
          <div className="flex flex-wrap gap-3">
            <PhotoPickerButton
              {...controlProps}
              aria-label={buttonLabel}
              isLoading={isUploading}
              onPick={(file) => replacePicture(uploadPhoto.mutateAsync(file))}
            >
              {buttonLabel}
            </PhotoPickerButton>
            {picture && (
              <Button variant="ghost" disabled={isUploading} onClick={removePicture}>
                Remove picture
              </Button>
            )}
          </div>
        </>
      )}
    </Field>
  );
}

import { getErrorReason } from '@foyer/api-client/api-error';
import { useUploadPhoto } from '@foyer/api-client/photos';
import type { Photo } from '@foyer/contracts/photos';
import { MAX_TICKET_PHOTOS } from '@foyer/contracts/tickets';
import { Button } from '@foyer/web-ui/button';
import { FieldMessage } from '@foyer/web-ui/field';
import { ImageIcon, X } from 'lucide-react';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { PhotoPickerButton } from '../photos/photo-picker-button';
import { PictureThumbnail } from '../photos/picture';
import { useCommunity } from '../portal/community-context';

interface PhotosValue {
  photos: Photo[];
  isUploading: boolean;
}

export const NO_PHOTOS: PhotosValue = { photos: [], isUploading: false };

/** Turns the value of PhotosField into a request's `photoUrls`. */
export const photosFieldSchema = z
  .custom<PhotosValue>()
  .refine(({ isUploading }) => !isUploading, 'Wait until the photo has uploaded')
  .transform(({ photos }) => photos.map((photo) => photo.url));

export function PhotoLinks({ photos }: { photos: Omit<Photo, 'id'>[] }): ReactElement {
  return (
    <div className="flex flex-wrap gap-2 empty:hidden">
      {photos.map((photo, index) => (
        <a
          key={photo.url}
          href={photo.url}
          target="_blank"
          rel="noreferrer"
          aria-label={`Open photo ${index + 1}`}
          className="rounded-panel"
        >
          <PictureThumbnail picture={photo} icon={ImageIcon} sizeClass="size-24" />
        </a>
      ))}
    </div>
  );
}

interface PhotosFieldProps {
  value: PhotosValue;
  onChange: (value: PhotosValue) => void;
  error: string | undefined;
}

/** A photo uploads as soon as it is chosen. */
export function PhotosField({ value, onChange, error }: PhotosFieldProps): ReactElement {
  const { photos, isUploading } = value;
  const uploadPhoto = useUploadPhoto(useCommunity().id);
  const message = uploadPhoto.error ? getErrorReason(uploadPhoto.error) : error;

  function addPhoto(file: File): void {
    onChange({ photos, isUploading: true });
    uploadPhoto.mutate(file, {
      onSettled: (photo) =>
        onChange({ photos: photo ? [...photos, photo] : photos, isUploading: false }),
    });
  }

  return (
    <div className="space-y-2">
      <div className="flex flex-wrap items-center gap-2">
        {photos.map((photo, index) => (
          <div key={photo.id} className="flex items-center">
            <PictureThumbnail picture={photo} icon={ImageIcon} sizeClass="size-14" />
            <Button
              variant="ghost"
              size="icon"
              aria-label={`Remove photo ${index + 1}`}
              icon={<X aria-hidden />}
              disabled={isUploading}
              onClick={() =>
                onChange({ ...value, photos: photos.filter(({ id }) => id !== photo.id) })
              }
            />
          </div>
        ))}
        {photos.length < MAX_TICKET_PHOTOS && (
          <PhotoPickerButton isLoading={isUploading} onPick={addPhoto}>
            Add photo
          </PhotoPickerButton>
        )}
      </div>
      <FieldMessage error={message} />
    </div>
  );
}

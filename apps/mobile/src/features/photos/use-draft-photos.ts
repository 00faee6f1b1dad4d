import { useState } from 'react';
import * as z from 'zod';
import { useCurrentMembership } from '../memberships/current-membership';
import type { PhotoSource } from './photos-field';
import { type DraftPhoto, type PhotoUploads, usePhotoUploads } from './use-photo-uploads';

export const draftPhotosSchema = z.custom<DraftPhoto[]>();

interface DraftPhotos {
  /** Spread onto PhotosField. */
  fieldProps: {
    uploads: PhotoUploads;
    pendingSource: PhotoSource | null;
    onPendingSourceChange: (source: PhotoSource | null) => void;
  };
  /** The form must not submit meanwhile. */
  isPicking: boolean;
  /** Waits for the uploads, and repeats those that failed. */
  getPhotoUrls: (photos: DraftPhoto[]) => Promise<string[]>;
}

export function useDraftPhotos(): DraftPhotos {
  const uploads = usePhotoUploads(useCurrentMembership().communityId);
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  return {
    fieldProps: { uploads, pendingSource, onPendingSourceChange: setPendingSource },
    isPicking: pendingSource !== null,
    getPhotoUrls: (photos) =>
      Promise.all(photos.map(async (photo) => (await uploads.uploadPhoto(photo)).url)),
  };
}

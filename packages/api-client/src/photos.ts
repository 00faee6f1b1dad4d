import type { Photo } from '@foyer/contracts/photos';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorReason } from './api-error';
import { unwrapResponse } from './client';
import { useApiClient } from './context';

/** A stalled upload must fail, so that it can be tried again. */
export const PHOTO_UPLOAD_TIMEOUT_MS = 180_000;

/** For browsers. The phone sends a file from disk with its own uploader. */
export function useUploadPhoto(communityId: string): UseMutationResult<Photo, Error, Blob> {
  const api = useApiClient();
  return useMutation({
    mutationFn: (file) => {
      const form = new FormData();
      form.append('file', file);
      return unwrapResponse(
        api.POST('/api/v1/communities/{communityId}/photos', {
          params: { path: { communityId } },
          // The generated type of a file part is string, so the serializer supplies the real body.
          body: { file: '' },
          bodySerializer: () => form,
          timeoutMs: PHOTO_UPLOAD_TIMEOUT_MS,
        }),
      );
    },
    meta: { hasInlineError: true },
  });
}

export interface PictureFieldProps {
  /** The picture when the form opened. */
  initialPicture: Photo | null | undefined;
  /** Receives the form's `pictureId`. It is '' during an upload, which pictureIdSchema refuses. */
  onChange: (pictureId: string | null) => void;
  error: string | undefined;
}

interface PictureDraft {
  picture: Photo | null;
  isUploading: boolean;
  error: string | undefined;
  /** If `upload` fails or resolves with undefined, the previous picture stays. */
  replacePicture: (upload: Promise<Photo | undefined>) => Promise<void>;
  removePicture: () => void;
}

/** The state of both apps' PictureField. */
export function usePictureDraft({
  initialPicture,
  onChange,
  error,
}: PictureFieldProps): PictureDraft {
  const [picture, setPicture] = useState(initialPicture ?? null);
  const [isUploading, setIsUploading] = useState(false);
  const [failureReason, setFailureReason] = useState<string>();

  function applyPicture(nextPicture: Photo | null, nextFailureReason?: string): void {
    setPicture(nextPicture);
    setFailureReason(nextFailureReason);
    setIsUploading(false);
    onChange(nextPicture?.id ?? null);
  }

  async function replacePicture(upload: Promise<Photo | undefined>): Promise<void> {
    setFailureReason(undefined);
    setIsUploading(true);
    onChange('');
    try {
      applyPicture((await upload) ?? picture);
    } catch (uploadError) {
      applyPicture(picture, getErrorReason(uploadError));
    }
  }

  return {
    picture,
    isUploading,
    error: failureReason ?? error,
    replacePicture,
    removePicture: () => applyPicture(null),
  };
}

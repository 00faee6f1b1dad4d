import { getErrorReason } from '@foyer/api-client/api-error';
import { PHOTO_UPLOAD_TIMEOUT_MS } from '@foyer/api-client/photos';
import type { Photo } from '@foyer/contracts/photos';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { FileUpload, LocalFile } from '../../adapters/file-uploader';
import { useFileUpload } from '../../api/use-file-upload';

export interface DraftPhoto {
  id: string;
  file: LocalFile;
}

export type UploadStatus =
  | { state: 'uploading'; progress: number }
  | { state: 'uploaded' }
  | { state: 'failed'; reason: string };

export interface PhotoUploads {
  statusById: Record<string, UploadStatus>;
  /** Reuses an upload that is running or has succeeded. */
  uploadPhoto: (photo: DraftPhoto) => Promise<Photo>;
  cancelUpload: (photo: DraftPhoto) => void;
}

interface Upload {
  result: Promise<Photo>;
  controller: AbortController;
}

export function usePhotoUploads(communityId: string): PhotoUploads {
  const uploadFile = useFileUpload();
  const [uploadById] = useState(() => new Map<string, Upload>());
  const [statusById, setStatusById] = useState<Record<string, UploadStatus>>({});
  const { mutateAsync: sendPhoto } = useMutation({
    mutationFn: (upload: Pick<FileUpload, 'file' | 'signal' | 'onProgress'>) =>
      uploadFile<Photo>({
        ...upload,
        path: `/api/v1/communities/${communityId}/photos`,
        encoding: 'multipart',
      }),
    meta: { hasInlineError: true },
  });

  useEffect(
    () => () => {
      for (const { controller } of uploadById.values()) controller.abort();
    },
    [uploadById],
  );

  function setStatus(id: string, status: UploadStatus): void {
    setStatusById((statuses) => ({ ...statuses, [id]: status }));
  }

  function startUpload({ id, file }: DraftPhoto): Promise<Photo> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), PHOTO_UPLOAD_TIMEOUT_MS);
    setStatus(id, { state: 'uploading', progress: 0 });
    const result = sendPhoto({
      file,
      signal: controller.signal,
      onProgress: (progress) => setStatus(id, { state: 'uploading', progress }),
    });
    uploadById.set(id, { result, controller });

    result
      .then(() => setStatus(id, { state: 'uploaded' }))
      .catch((error) => {
        uploadById.delete(id);
        setStatus(id, { state: 'failed', reason: getErrorReason(error) });
      })
      .finally(() => clearTimeout(timer));
    return result;
  }

  return {
    statusById,
    uploadPhoto: (photo) => uploadById.get(photo.id)?.result ?? startUpload(photo),
    cancelUpload: (photo) => uploadById.get(photo.id)?.controller.abort(),
  };
}

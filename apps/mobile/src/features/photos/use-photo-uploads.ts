import { getErrorReason } from '@foyer/api-client/api-error';
import type { Photo } from '@foyer/contracts/photos';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { FileUpload, LocalFile } from '../../adapters/file-uploader';
import { useFileUpload } from '../../api/use-file-upload';

/** A stalled upload must fail, so that its photo offers Retry. */
const UPLOAD_TIMEOUT_MS = 180_000;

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
  /** Resolves with the photo's URL. It reuses an upload that is running or has succeeded. */
  uploadPhoto: (photo: DraftPhoto) => Promise<string>;
  cancelUpload: (photo: DraftPhoto) => void;
}

interface Upload {
  url: Promise<string>;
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

  function startUpload({ id, file }: DraftPhoto): Promise<string> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    setStatus(id, { state: 'uploading', progress: 0 });
    const url = sendPhoto({
      file,
      signal: controller.signal,
      onProgress: (progress) => setStatus(id, { state: 'uploading', progress }),
    }).then((photo) => photo.url);
    uploadById.set(id, { url, controller });

    url
      .then(() => setStatus(id, { state: 'uploaded' }))
      .catch((error) => {
        uploadById.delete(id);
        setStatus(id, { state: 'failed', reason: getErrorReason(error) });
      })
      .finally(() => clearTimeout(timer));
    return url;
  }

  return {
    statusById,
    uploadPhoto: (photo) => uploadById.get(photo.id)?.url ?? startUpload(photo),
    cancelUpload: (photo) => uploadById.get(photo.id)?.controller.abort(),
  };
}

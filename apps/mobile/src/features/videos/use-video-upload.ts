import { ApiError } from '@foyer/api-client/api-error';
import { useInvalidatingMutation } from '@foyer/api-client/invalidation';
import { getVideosQueryKey } from '@foyer/api-client/videos';
import type { IdempotentRequest } from '@foyer/contracts/common';
import type { UploadVideoInput, Video } from '@foyer/contracts/videos';
import { useEffect, useRef, useState } from 'react';
import type { LocalVideo } from '../../adapters/media-picker';
import { useFileUpload } from '../../api/use-file-upload';
import { useIdempotentRequest } from '../../api/use-idempotent-request';

const CANCELLED_UPLOAD = { code: 'upload_cancelled', reason: 'The upload was cancelled.' };

interface VideoUploadInput extends UploadVideoInput {
  file: LocalVideo;
}

interface VideoUpload {
  uploadVideo: (input: VideoUploadInput) => Promise<Video>;
  cancelUpload: () => void;
  /** A fraction from 0 to 1, or null while nothing is being uploaded. */
  progress: number | null;
}

/** Unmounting cancels the upload. */
export function useVideoUpload(communityId: string): VideoUpload {
  const uploadFile = useFileUpload();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);

  async function sendVideo({
    title,
    file,
    requestId,
  }: VideoUploadInput & IdempotentRequest): Promise<Video> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const path = `/api/v1/communities/${communityId}/videos?${new URLSearchParams({ title, requestId })}`;
    setProgress(0);
    try {
      return await uploadFile({ path, file, encoding: 'raw', onProgress: setProgress, signal });
    } catch (error) {
      throw signal.aborted ? new ApiError(CANCELLED_UPLOAD) : error;
    }
  }

  const { mutateAsync, isPending } = useInvalidatingMutation([getVideosQueryKey(communityId)], {
    mutationFn: sendVideo,
    meta: { hasInlineError: true },
  });

  const uploadVideo = useIdempotentRequest({
    sendRequest: mutateAsync,
    matchesInput: (video, { title }) => video.title === title,
    // The picker copies a video to a new uri each time, so its size identifies it better.
    getItemId: ({ file }) => String(file.byteCount),
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    uploadVideo,
    cancelUpload: () => abortControllerRef.current?.abort(),
    progress: isPending ? progress : null,
  };
}

import type { IdempotentRequest } from '@foyer/contracts/common';
import type { Video } from '@foyer/contracts/videos';
import { useEffect, useRef, useState } from 'react';
import { ApiError } from './api-error';
import type { IdempotentRequestOptions } from './idempotent-request';
import { useInvalidatingMutation } from './invalidation';
import { getVideosQueryKey } from './videos';

const CANCELLED_UPLOAD = { code: 'upload_cancelled', reason: 'The upload was cancelled.' };

/** A POST with `file` as its body. Each app sends it itself, because fetch reports no progress. */
export interface VideoTransfer<VideoFile> {
  path: string;
  file: VideoFile;
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

interface VideoInput<VideoFile> {
  title: string;
  file: VideoFile;
}

interface VideoUpload<VideoFile> {
  /** The argument of useIdempotentRequest. */
  requestOptions: IdempotentRequestOptions<VideoInput<VideoFile> & IdempotentRequest, Video>;
  cancelUpload: () => void;
  /** A fraction from 0 to 1, or null while nothing is being uploaded. */
  progress: number | null;
}

/** Unmounting cancels the upload. */
export function useVideoUpload<VideoFile extends { byteCount: number }>(
  communityId: string,
  sendFile: (transfer: VideoTransfer<VideoFile>) => Promise<Video>,
): VideoUpload<VideoFile> {
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);

  async function sendVideo({
    title,
    file,
    requestId,
  }: VideoInput<VideoFile> & IdempotentRequest): Promise<Video> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const path = `/api/v1/communities/${communityId}/videos?${new URLSearchParams({ title, requestId })}`;
    setProgress(0);
    try {
      return await sendFile({ path, file, onProgress: setProgress, signal });
    } catch (error) {
      throw signal.aborted ? new ApiError(CANCELLED_UPLOAD) : error;
    }
  }

  const { mutateAsync, isPending } = useInvalidatingMutation([getVideosQueryKey(communityId)], {
    mutationFn: sendVideo,
    meta: { hasInlineError: true },
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    requestOptions: {
      sendRequest: mutateAsync,
      matchesInput: (video, { title }) => video.title === title,
      // A phone's picker copies a video to a new uri each time, so its size identifies it better.
      getItemId: ({ file }) => String(file.byteCount),
    },
    cancelUpload: () => abortControllerRef.current?.abort(),
    progress: isPending ? progress : null,
  };
}

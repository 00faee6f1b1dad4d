import { MAX_VIDEO_BYTE_COUNT, VIDEO_TOO_LARGE_REASON } from '@foyer/contracts/videos';
import { HttpStatus } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '#platform/errors/api-error';

/** Node's parser ends a body at Content-Length, so checking the header enforces the size limit. */
export function validateUploadHeaders({ headers, mediaType = '' }: FastifyRequest): void {
  const byteCount = Number(headers['content-length'] ?? 0);
  if (byteCount === 0) {
    throw new ApiError(HttpStatus.LENGTH_REQUIRED, {
      code: 'length_required',
      reason: 'This video is empty, or its size is unknown',
    });
  }
  if (byteCount > MAX_VIDEO_BYTE_COUNT) {
    throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, {
      code: 'payload_too_large',
      reason: VIDEO_TOO_LARGE_REASON,
    });
  }
  if (mediaType !== 'application/octet-stream' && !mediaType.startsWith('video/')) {
    throw new ApiError(HttpStatus.UNSUPPORTED_MEDIA_TYPE, {
      code: 'unsupported_media_type',
      reason: 'Send the video file itself as the request body',
    });
  }
}

export function createInterruptedUploadError(): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, {
    code: 'upload_interrupted',
    reason: 'The upload was interrupted. Try again.',
  });
}

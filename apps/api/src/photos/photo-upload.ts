import { promisify } from 'node:util';
import { MAX_PHOTO_MEGABYTES } from '@foyer/contracts/photos';
import { applyDecorators, HttpStatus } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, createFieldError } from '../http/api-error';

const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 8, fieldSize: 1024 } }).single(
    'file',
  ),
);

function createTooLargeError(): ApiError {
  return new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, {
    code: 'photo_too_large',
    reason: `This photo is over ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
  });
}

function createMissingFileError(): ApiError {
  return createFieldError('file', 'The photo did not arrive. Try again.');
}

/** Documents the body that readPhotoUpload reads. */
export function ApiPhotoBody(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    }),
  );
}

/** Reads the multipart part `file`. An excessive Content-Length is refused before any byte is read. */
export async function readPhotoUpload(request: Request, response: Response): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? createTooLargeError() : createMissingFileError();
  }
  if (!request.file) throw createMissingFileError();
  return request.file.buffer;
}

import { once } from 'node:events';
import { rm } from 'node:fs';
import { tmpdir } from 'node:os';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import type { Message } from '@foyer/contracts/messages';
import { applyDecorators, HttpStatus } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import multer, { type FileFilterCallback } from 'multer';
import { ApiError, createFieldError } from '../errors/api-error';

const MAX_FIELD_BYTES = 32 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 2 * MAX_FIELD_BYTES;
const FILE_START_EVENT = Symbol('fileStart');

interface FileReaderOptions {
  maxBytes: number;
  tooLargeResponse: { code: string; reason: Message };
  missingFileReason: string;
}

/** Documents a multipart body with the part `file` and optional text fields. */
export function ApiFileBody(
  textFields: Record<string, { type: 'string'; description: string }> = {},
): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' }, ...textFields },
      },
    }),
  );
}

function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

function announceFile(request: Request, _file: unknown, callback: FileFilterCallback): void {
  request.emit(FILE_START_EVENT);
  callback(null, true);
}

/** During a file reader's call, resolves once `request.body` has the fields that precede the file. */
export async function waitForFileStart(request: Request): Promise<void> {
  await once(request, FILE_START_EVENT);
}

/**
 * The returned function writes the multipart part `file` to a temporary file, so that waiting uploads
 * hold no memory, and returns its path. The file is deleted when the response ends. Text fields go to
 * `request.body`, and an excessive Content-Length is refused before any byte is read.
 */
export function createFileReader({
  maxBytes,
  tooLargeResponse,
  missingFileReason,
}: FileReaderOptions): (request: Request, response: Response) => Promise<string> {
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: MAX_FIELD_BYTES };
  const parseMultipartBody = promisify(
    multer({ dest: tmpdir(), limits, fileFilter: announceFile }).single('file'),
  );

  return async (request, response) => {
    if (Number(request.headers['content-length']) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES) {
      throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, tooLargeResponse);
    }
    try {
      await parseMultipartBody(request, response);
    } catch (error) {
      const isTooLarge = error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
      if (isTooLarge) throw new ApiError(HttpStatus.PAYLOAD_TOO_LARGE, tooLargeResponse);
      if (isFileSystemError(error)) throw error;
      throw createFieldError('file', missingFileReason);
    }
    if (!request.file) throw createFieldError('file', missingFileReason);
    const { path } = request.file;
    // A failed deletion leaves the file to the system's cleanup of its temporary directory.
    finished(response, () => rm(path, () => undefined));
    return path;
  };
}

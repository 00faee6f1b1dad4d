import { once } from 'node:events';
import { rm } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { tmpdir } from 'node:os';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import type { Message } from '@foyer/contracts/messages';
import { applyDecorators, HttpStatus } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { FastifyReply, FastifyRequest } from 'fastify';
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

/** Multer's types name Express, but it needs only Node's request, on which it stores its results. */
interface MulterRequest extends IncomingMessage {
  body?: Record<string, unknown>;
  file?: { path: string };
}

type MulterParser = (request: MulterRequest, response: ServerResponse) => Promise<void>;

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

function announceFile(
  request: IncomingMessage,
  _file: unknown,
  callback: FileFilterCallback,
): void {
  request.emit(FILE_START_EVENT);
  callback(null, true);
}

export function isMultipart(request: FastifyRequest): boolean {
  return request.mediaType === 'multipart/form-data';
}

/** The text fields that a file reader has read so far. */
export function getMultipartFields({ raw }: { raw: MulterRequest }): Record<string, unknown> {
  return raw.body ?? {};
}

/** During a file reader's call, resolves once the fields that precede the file have been read. */
export async function waitForFileStart(request: FastifyRequest): Promise<void> {
  await once(request.raw, FILE_START_EVENT);
}

/**
 * The returned function writes the multipart part `file` to a temporary file, so that waiting uploads
 * hold no memory, and returns its path. The file is deleted when the response ends. An excessive
 * Content-Length is refused before any byte is read.
 */
export function createFileReader({
  maxBytes,
  tooLargeResponse,
  missingFileReason,
}: FileReaderOptions): (request: FastifyRequest, reply: FastifyReply) => Promise<string> {
  const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: MAX_FIELD_BYTES };
  const parseMultipartBody = promisify(
    multer({ dest: tmpdir(), limits, fileFilter: announceFile }).single('file'),
  ) as MulterParser;

  return async ({ raw: request }: { raw: MulterRequest }, { raw: response }) => {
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

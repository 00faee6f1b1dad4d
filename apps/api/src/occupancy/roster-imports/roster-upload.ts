import { readFile } from 'node:fs/promises';
import {
  MAX_ROSTER_BYTES,
  ROSTER_TOO_LARGE_REASON,
  type RosterOptions,
  rosterOptionsSchema,
} from '@foyer/contracts/roster-imports';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createFieldError } from '#platform/errors/api-error';
import { ApiFileBody, createFileReader, getMultipartFields } from '#platform/http/file-upload';

export interface RosterUpload {
  bytes: Buffer;
  options: RosterOptions;
}

const readRosterFile = createFileReader({
  maxBytes: MAX_ROSTER_BYTES,
  tooLargeResponse: { code: 'roster_too_large', reason: ROSTER_TOO_LARGE_REASON },
  missingFileReason: 'The file did not arrive. Choose it again.',
});

/** Documents the body that readRosterUpload reads. */
export function ApiRosterBody(): MethodDecorator {
  return ApiFileBody({
    options: {
      type: 'string',
      description: `JSON with any of ${Object.keys(rosterOptionsSchema.shape).join(', ')}.`,
    },
  });
}

function parseOptions(json: unknown = '{}'): RosterOptions {
  try {
    return rosterOptionsSchema.parse(JSON.parse(String(json)));
  } catch {
    throw createFieldError('options', 'The import’s options could not be read');
  }
}

export async function readRosterUpload(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<RosterUpload> {
  const bytes = await readFile(await readRosterFile(request, reply));
  return { bytes, options: parseOptions(getMultipartFields(request).options) };
}

import type { ErrorResponse } from '@foyer/contracts/common';
import { ApiError } from './api-error';

const INTERRUPTED_ERROR: ErrorResponse = {
  code: 'download_interrupted',
  reason: /* i18n */ 'The connection was lost before the file was complete. Please try again.',
};

/** Reads an attachment that was requested with `parseAs: 'stream'`. It never returns part of one. */
export async function readAttachment(result: Promise<{ response: Response }>): Promise<File> {
  const { response } = await result;
  const disposition = response.headers.get('Content-Disposition') ?? '';
  const fileName = /filename="?([\w.-]+)/.exec(disposition)?.[1];
  if (!fileName) throw new TypeError(`Content-Disposition must name a file, got "${disposition}"`);
  const content = await response.blob().catch(() => {
    throw new ApiError(INTERRUPTED_ERROR);
  });
  return new File([content], fileName, { type: content.type });
}

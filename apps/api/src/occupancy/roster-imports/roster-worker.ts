import type { ErrorResponse } from '@foyer/contracts/common';
import { type ParsedRoster, type ParseRequest, parseRoster } from './parsing/parse-roster';
import { RosterFileError } from './parsing/roster-file-error';

/** An error loses its class between processes, so its response is returned as data. */
export type WorkerResult = { roster: ParsedRoster } | { errorResponse: ErrorResponse };

export default async function runParseTask(request: ParseRequest): Promise<WorkerResult> {
  try {
    return { roster: await parseRoster(request) };
  } catch (error) {
    if (!(error instanceof RosterFileError)) throw error;
    return { errorResponse: { code: error.code, reason: error.message } };
  }
}

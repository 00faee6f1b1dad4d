import { extname } from 'node:path';
import { HttpStatus, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { ApiError, createUnavailableError } from '../http/api-error';
import type { ParsedRoster, ParseRequest } from './parsing/parse-roster';
import { createContentLimitError } from './parsing/roster-file-error';
import type { WorkerResult } from './roster-worker';

// The worker is a sibling of this module, both as TypeScript in src/ and as JavaScript in dist/.
const WORKER_FILE_NAME = `roster-worker${extname(import.meta.url)}`;
const MAX_HEAP_MEGABYTES = 512;
const MAX_QUEUE_LENGTH = 8;
const PARSE_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

function isOutOfMemoryError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_WORKER_OUT_OF_MEMORY';
}

function createBusyError(): ApiError {
  return createUnavailableError(
    'roster_parser_busy',
    'Foyer could not read this file in time. Try again in a minute, or split the file.',
  );
}

/** Parses one file at a time on a worker thread, so that no file can delay an unlock. */
@Injectable()
export class RosterParserService implements OnApplicationShutdown {
  private readonly pool = new Piscina<ParseRequest, WorkerResult>({
    filename: new URL(WORKER_FILE_NAME, import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async parseFile(request: ParseRequest): Promise<ParsedRoster> {
    const result = await this.runWorker(request);
    if ('roster' in result) return result.roster;
    const isTooLarge = result.refusal.code === 'roster_too_large';
    const status = isTooLarge ? HttpStatus.PAYLOAD_TOO_LARGE : HttpStatus.BAD_REQUEST;
    throw new ApiError(status, result.refusal);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }

  private async runWorker(request: ParseRequest): Promise<WorkerResult> {
    if (this.pool.queueSize >= MAX_QUEUE_LENGTH) throw createBusyError();
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    try {
      return await this.pool.run(request, { signal });
    } catch (error) {
      if (signal.aborted) throw createBusyError();
      if (!isOutOfMemoryError(error)) throw error;
      const { code, message } = createContentLimitError();
      return { refusal: { code, reason: message } };
    }
  }
}

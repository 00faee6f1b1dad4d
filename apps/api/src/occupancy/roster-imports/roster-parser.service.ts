import { extname } from 'node:path';
import { HttpStatus, Inject, Injectable, type OnApplicationShutdown } from '@nestjs/common';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { Tinypool } from 'tinypool';
import { ApiError, createUnavailableError } from '#platform/errors/api-error';
import { LOGGER } from '#platform/logging/logger';
import type { ParsedRoster, ParseRequest } from './parsing/parse-roster';
import { createContentLimitError } from './parsing/roster-file-error';
import type { WorkerResult } from './roster-worker';

// The worker is a sibling of this module, both as TypeScript in src/ and as JavaScript in dist/.
const WORKER_FILE_NAME = `roster-worker${extname(import.meta.url)}`;
const MAX_HEAP_MEGABYTES = 384;
const MAX_QUEUE_LENGTH = 8;
const PARSE_TIMEOUT_MS = 60_000;
const IDLE_TIMEOUT_MS = 5 * 60_000;

/** Tinypool's error for a process that exited, as one does at its heap limit, has no code. */
function isWorkerExitError(error: unknown): boolean {
  return error instanceof Error && error.message === 'Worker exited unexpectedly';
}

/**
 * Parses one file at a time in a child process, so that no file can delay an unlock. A worker
 * thread is not enough: one large allocation past its heap limit aborts the whole process.
 */
@Injectable()
export class RosterParserService implements OnApplicationShutdown {
  private readonly pool = new Tinypool({
    filename: new URL(WORKER_FILE_NAME, import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [...process.execArgv, `--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Tinypool replaces an exited worker only for a new task, so tasks wait here, not in its queue.
  private readonly enqueueTask = pLimit(1);

  constructor(@Inject(LOGGER) logger: Logger) {
    this.pool.on('error', (error) => logger.error({ error }, 'Roster worker failed while idle'));
  }

  async parseFile(request: ParseRequest): Promise<ParsedRoster> {
    if (this.enqueueTask.pendingCount >= MAX_QUEUE_LENGTH) {
      throw createUnavailableError(
        'roster_parser_busy',
        'Foyer is reading other files right now. Try again in a minute.',
      );
    }
    const result = await this.enqueueTask(() => this.runWorker(request));
    if ('roster' in result) return result.roster;
    const isTooLarge = result.errorResponse.code === 'roster_too_large';
    const status = isTooLarge ? HttpStatus.PAYLOAD_TOO_LARGE : HttpStatus.BAD_REQUEST;
    throw new ApiError(status, result.errorResponse);
  }

  async onApplicationShutdown(): Promise<void> {
    this.enqueueTask.clearQueue();
    await this.pool.destroy();
  }

  private async runWorker(request: ParseRequest): Promise<WorkerResult> {
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    try {
      return await this.pool.run(request, { signal });
    } catch (error) {
      if (!signal.aborted && !isWorkerExitError(error)) throw error;
      const { code, message } = createContentLimitError();
      return { errorResponse: { code, reason: message } };
    }
  }
}

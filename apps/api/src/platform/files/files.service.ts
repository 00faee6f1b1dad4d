import { Readable } from 'node:stream';
import { Inject, Injectable } from '@nestjs/common';
import type { Logger } from 'pino';
import { type ByteRange, type FileContent, FileStorage } from '../adapters/file-storage';
import { createUnavailableError } from '../errors/api-error';
import { LOGGER } from '../logging/logger';

/** FileStorage's operations, with each storage failure logged and turned into a 503 ApiError. */
@Injectable()
export class FilesService {
  constructor(
    private readonly storage: FileStorage,
    @Inject(LOGGER) private readonly logger: Logger,
  ) {}

  /** An error of the `content` stream is not a storage failure, so it is rethrown unchanged. */
  async writeFile(key: string, content: Readable | Buffer): Promise<void> {
    let contentError: Error | undefined;
    if (content instanceof Readable) {
      content.on('error', (error) => {
        // A consumer that fails while iterating destroys the stream with an AbortError.
        if (error.name !== 'AbortError') contentError = error;
      });
    }
    try {
      await this.storage.writeFile(key, content);
    } catch (error) {
      if (contentError) throw contentError;
      this.throwUnavailableError(error);
    }
  }

  readFile(key: string, range?: ByteRange): Promise<FileContent | undefined> {
    return this.storage.readFile(key, range).catch((error) => this.throwUnavailableError(error));
  }

  findFileSize(key: string): Promise<number | undefined> {
    return this.storage.findFileSize(key).catch((error) => this.throwUnavailableError(error));
  }

  deleteFile(key: string): Promise<void> {
    return this.storage.deleteFile(key).catch((error) => this.throwUnavailableError(error));
  }

  deletePrefix(prefix: string): Promise<void> {
    return this.storage.deletePrefix(prefix).catch((error) => this.throwUnavailableError(error));
  }

  private throwUnavailableError(error: unknown): never {
    this.logger.error({ error }, 'File storage failed');
    throw createUnavailableError(
      'storage_unavailable',
      /* i18n */ 'Photos and videos are unavailable right now. Try again in a moment.',
    );
  }
}

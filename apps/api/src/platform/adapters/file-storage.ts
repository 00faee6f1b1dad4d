import type { Readable } from 'node:stream';

const STORAGE_KEY_PATTERN = /^\w[\w.-]{0,199}(\/\w[\w.-]{0,199}){0,9}$/;

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileContent {
  stream: Readable;
  /** The length of `stream`, which is that of the range when one was requested. */
  byteLength: number;
}

/** Private files by key, such as `videos/<id>/master.m3u8`. Features use it through FilesService. */
export abstract class FileStorage {
  /** Replaces the file atomically: a failed write leaves the previous content, or no file. */
  abstract writeFile(key: string, content: Readable | Buffer): Promise<void>;
  /** Returns undefined for a missing file. `range` must lie within the file. */
  abstract readFile(key: string, range?: ByteRange): Promise<FileContent | undefined>;
  abstract findFileSize(key: string): Promise<number | undefined>;
  /** Lists the files directly under `${prefix}/` whose keys sort after `startKey`, in order. */
  abstract listKeys(prefix: string, startKey?: string): Promise<string[]>;
  /** Succeeds for a missing file. */
  abstract deleteFile(key: string): Promise<void>;
  /** Deletes every file whose key starts with `${prefix}/`. */
  abstract deletePrefix(prefix: string): Promise<void>;
}

/** No segment starts with a dot, so a valid key cannot leave the storage root or a signed prefix. */
export function isStorageKey(key: string): boolean {
  return STORAGE_KEY_PATTERN.test(key);
}

export function validateStorageKey(key: string): string {
  if (!isStorageKey(key)) {
    throw new RangeError(`key must match ${STORAGE_KEY_PATTERN}, got "${key}"`);
  }
  return key;
}

import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import {
  type ByteRange,
  type FileContent,
  type FileStorage,
  isStorageKey,
  validateStorageKey,
} from './file-storage';

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return undefined;
  throw error;
}

export class DirectoryFileStorage implements FileStorage {
  constructor(private readonly rootDirectory: string) {}

  async writeFile(key: string, content: Readable | Buffer): Promise<void> {
    const path = this.getPath(key);
    // The leading dot makes the partial file unreachable by any valid key.
    const temporaryPath = join(dirname(path), `.${randomUUID()}`);
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    try {
      await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
      await rename(temporaryPath, path);
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
  }

  async readFile(key: string, range?: ByteRange): Promise<FileContent | undefined> {
    const fileSize = await this.findFileSize(key);
    if (fileSize === undefined) return undefined;
    const fileHandle = await open(this.getPath(key)).catch(ignoreMissingFile);
    if (!fileHandle) return undefined;
    return {
      stream: fileHandle.createReadStream(range),
      byteLength: range ? range.end - range.start + 1 : fileSize,
    };
  }

  async findFileSize(key: string): Promise<number | undefined> {
    const stats = await stat(this.getPath(key)).catch(ignoreMissingFile);
    return stats?.isFile() ? stats.size : undefined;
  }

  async listKeys(prefix: string, startKey = ''): Promise<string[]> {
    const entries = await readdir(this.getPath(prefix), { withFileTypes: true }).catch(
      ignoreMissingFile,
    );
    return (entries ?? [])
      .filter((entry) => entry.isFile())
      .map((entry) => `${prefix}/${entry.name}`)
      .filter((key) => key > startKey && isStorageKey(key))
      .sort();
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  async deletePrefix(prefix: string): Promise<void> {
    await rm(this.getPath(prefix), { recursive: true, force: true });
  }

  private getPath(key: string): string {
    return join(this.rootDirectory, validateStorageKey(key));
  }
}

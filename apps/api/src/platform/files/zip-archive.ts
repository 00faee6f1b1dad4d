import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { Response } from 'express';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  stream: Readable;
}

export interface ZipArchive {
  fileName: string;
  entries: AsyncIterable<ZipEntry>;
}

/** Opens one entry at a time, at the client's pace. A failure closes the connection. */
export async function sendZipArchive(response: Response, archive: ZipArchive): Promise<void> {
  const zipFile = new ZipFile();
  const connection = new AbortController();
  response.on('close', () => connection.abort());
  response.attachment(archive.fileName);
  zipFile.outputStream.pipe(response);
  try {
    for await (const { path, stream } of archive.entries) {
      zipFile.addReadStream(addAbortSignal(connection.signal, stream), path);
      await finished(stream);
    }
    zipFile.end();
  } catch (error) {
    if (connection.signal.aborted) return;
    response.destroy();
    throw error;
  }
}

import { addAbortSignal, type Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import type { FastifyReply } from 'fastify';
import { ZipFile } from 'yazl';
import { sendStream, setAttachment } from '../http/send-stream';

export interface ZipEntry {
  path: string;
  stream: Readable;
}

export interface ZipArchive {
  fileName: string;
  entries: AsyncIterable<ZipEntry>;
}

async function addEntries(
  zipFile: ZipFile,
  entries: AsyncIterable<ZipEntry>,
  signal: AbortSignal,
): Promise<void> {
  try {
    for await (const { path, stream } of entries) {
      zipFile.addReadStream(addAbortSignal(signal, stream), path);
      await finished(stream);
    }
    zipFile.end();
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

/** Opens one entry at a time, at the client's pace. */
export async function sendZipArchive(reply: FastifyReply, archive: ZipArchive): Promise<void> {
  const zipFile = new ZipFile();
  const connection = new AbortController();
  reply.raw.on('close', () => connection.abort());
  setAttachment(reply, archive.fileName, 'application/zip');
  await Promise.all([
    sendStream(reply, zipFile.outputStream),
    addEntries(zipFile, archive.entries, connection.signal),
  ]);
}

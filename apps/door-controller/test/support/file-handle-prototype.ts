import { type FileHandle, open } from 'node:fs/promises';

/** Node does not export the FileHandle class, so spies on its methods need an instance. */
export async function getFileHandlePrototype(): Promise<FileHandle> {
  const file = await open(import.meta.filename);
  await file.close();
  return Object.getPrototypeOf(file);
}

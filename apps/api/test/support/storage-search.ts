import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

async function listStoredPaths(api) {
  const entries = await readdir(api.config.STORAGE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
}

export async function listStoredPhotoIds(api) {
  const photoPaths = (await listStoredPaths(api)).filter((path) => path.endsWith('.jpg'));
  return [...new Set(photoPaths.map((path) => path.split('/').at(-2)))].sort();
}

/** Searches the path and the content of every stored file, ignoring letter case. */
export async function findFilesContaining(api, texts) {
  const matchingPaths = [];
  for (const path of await listStoredPaths(api)) {
    const content = `${path} ${await readFile(path, 'utf8')}`.toLowerCase();
    if (texts.some((text) => content.includes(text.toLowerCase()))) matchingPaths.push(path);
  }
  return matchingPaths;
}

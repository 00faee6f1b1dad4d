import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const PLATFORM_DIRECTORY = join(import.meta.dirname, '../../src/platform');

function listImportedDirectories(directoryName) {
  const directory = join(PLATFORM_DIRECTORY, directoryName);
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.ts'));
  const sources = fileNames.map((name) => readFileSync(join(directory, name), 'utf8'));
  return [...sources.join().matchAll(/from '\.\.\/([\w-]+)\//g)].map((match) => match[1]);
}

function listTransitiveImports(directoryName) {
  const directoryNames = new Set(listImportedDirectories(directoryName));
  for (const importedName of directoryNames) {
    for (const nextName of listImportedDirectories(importedName)) directoryNames.add(nextName);
  }
  return [...directoryNames];
}

it.each(readdirSync(PLATFORM_DIRECTORY))('platform/%s is part of no import cycle', (name) => {
  expect(listTransitiveImports(name)).not.toContain(name);
});

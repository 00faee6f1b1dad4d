import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

export async function createStateDirectory(): Promise<string> {
  const stateDirectory = await mkdtemp(join(tmpdir(), 'foyer-controller-'));
  onTestFinished(() => rm(stateDirectory, { recursive: true, force: true }));
  return stateDirectory;
}

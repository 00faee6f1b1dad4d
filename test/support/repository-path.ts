import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function getRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

export function assertBuildOutput(relativePath: string): void {
  if (!existsSync(getRepositoryPath(relativePath))) {
    throw new Error(`${relativePath} does not exist; run "npx turbo run build export" in the root`);
  }
}

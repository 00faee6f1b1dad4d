// Bundles main.ts and runs it. A TypeScript loader needs several times as long to load the API.
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { isAbsolute, join } from 'node:path';
import { build } from 'rolldown';

const API_DIRECTORY = join(import.meta.dirname, '../../../apps/api');
/** TypeScript source, and the helpers that its decorators compile to. */
const BUNDLED_SPECIFIER_PATTERN = /^(\.|#|@foyer\/|@oxc-project\/runtime)/;

// The bundle resolves the API's dependencies from here, and reads ../migrations.
const cacheDirectory = join(API_DIRECTORY, 'node_modules/.cache');
mkdirSync(cacheDirectory, { recursive: true });
const buildDirectory = mkdtempSync(join(cacheDirectory, 'test-backend-'));
process.on('exit', () => rmSync(buildDirectory, { recursive: true }));
symlinkSync(join(API_DIRECTORY, 'migrations'), join(buildDirectory, 'migrations'));

await build({
  input: [
    join(import.meta.dirname, 'main.ts'),
    join(API_DIRECTORY, 'src/occupancy/roster-imports/roster-worker.ts'),
  ],
  platform: 'node',
  external: (id) => !isAbsolute(id) && !BUNDLED_SPECIFIER_PATTERN.test(id),
  output: {
    dir: join(buildDirectory, 'dist'),
    entryFileNames: '[name].mjs',
    chunkFileNames: '[name].mjs',
  },
});
await import(join(buildDirectory, 'dist/main.mjs'));

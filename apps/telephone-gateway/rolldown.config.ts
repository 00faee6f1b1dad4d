import { defineConfig } from 'rolldown';

export default defineConfig({
  input: 'src/main.ts',
  platform: 'node',
  // Workspace packages export TypeScript source, so they are the only packages that are bundled.
  external: /^(?!@foyer\/|src\/)[@a-z]/,
  output: { dir: 'dist', format: 'esm', sourcemap: true, cleanDir: true },
});

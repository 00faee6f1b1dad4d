import { defineConfig } from 'rolldown';
import manifest from './package.json' with { type: 'json' };

// Workspace packages are TypeScript source, so they are bundled. Node resolves the rest.
const externalPackages = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@foyer/'),
);

export default defineConfig({
  input: [
    'src/main.ts',
    'src/cli.ts',
    'src/write-openapi.ts',
    'src/occupancy/roster-imports/roster-worker.ts',
  ],
  platform: 'node',
  external: (id) => externalPackages.some((name) => id === name || id.startsWith(`${name}/`)),
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});

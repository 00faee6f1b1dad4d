import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_ADDRESS, PORTS } from '../settings';
import type { Program } from './run-program';

const ROOT_DIRECTORY = fileURLToPath(new URL('../../../..', import.meta.url));

const BACKEND_SOURCE_DIRECTORIES = [
  'apps/api/migrations',
  'apps/api/src',
  'apps/door-controller/src',
  'dev/server/src',
  'packages/ble-protocol/src',
  'packages/contracts/src',
];

// Foyer uses no Expo account or service, and these processes have no terminal for Expo's prompts.
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function listPrograms(lanHost: string): Program[] {
  return [
    {
      name: 'api',
      directory: join(ROOT_DIRECTORY, 'dev/server'),
      command: process.execPath,
      arguments: [
        // Node 20 starts nested watchers when a repeated flag is written as --watch-path=<path>.
        ...BACKEND_SOURCE_DIRECTORIES.flatMap((path) => [
          '--watch-path',
          join(ROOT_DIRECTORY, path),
        ]),
        '--watch-preserve-output',
        '--import=@swc-node/register/esm-register',
        'src/backend-main.ts',
      ],
    },
    {
      name: 'web',
      directory: join(ROOT_DIRECTORY, 'apps/web'),
      command: 'next',
      arguments: ['dev', '--hostname', LOOPBACK_ADDRESS, '--port', `${PORTS.web}`],
      environment: { NEXT_TELEMETRY_DISABLED: '1', ALLOWED_DEV_ORIGINS: lanHost },
    },
    {
      name: 'metro',
      directory: join(ROOT_DIRECTORY, 'apps/mobile'),
      command: 'expo',
      arguments: ['start', '--dev-client', '--scheme', 'foyer-dev', '--port', `${PORTS.metro}`],
      environment: {
        ...EXPO_ENVIRONMENT,
        FOYER_API_URL: `http://${lanHost}:${PORTS.proxy}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
    {
      name: 'preview',
      directory: join(ROOT_DIRECTORY, 'dev/preview'),
      command: 'expo',
      arguments: ['start', '--web', '--localhost', '--port', `${PORTS.preview}`],
      environment: {
        ...EXPO_ENVIRONMENT,
        BROWSER: 'none',
        FOYER_API_URL: `http://localhost:${PORTS.proxy}`,
      },
    },
  ];
}

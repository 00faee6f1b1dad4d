import { execFile } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { getRepositoryPath } from '../support/repository-path';

const EXPO_DIRECTORY = getRepositoryPath('node_modules/expo');
const projectDirectory = await mkdtemp(join(tmpdir(), 'foyer-prebuild-'));

let infoPlist: string;
let androidManifest: string;

// `expo prebuild` writes into its project, so it runs on a copy.
beforeAll(async () => {
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins']) {
    await cp(getRepositoryPath(`apps/mobile/${name}`), join(projectDirectory, name), {
      recursive: true,
    });
  }
  await symlink(getRepositoryPath('node_modules'), join(projectDirectory, 'node_modules'));
  const template = join(EXPO_DIRECTORY, 'template.tgz');
  await promisify(execFile)(
    process.execPath,
    [join(EXPO_DIRECTORY, 'bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        FOYER_VARIANT: 'release',
        FOYER_API_URL: 'https://foyer.test',
      },
    },
  );
  infoPlist = await readFile(join(projectDirectory, 'ios/Foyer/Info.plist'), 'utf8');
  androidManifest = await readFile(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
}, 300_000);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, group]) => group);
}

describe('the prebuilt Info.plist', () => {
  it('has the background modes for calls and auto-unlock, and no other', () => {
    const [modes] = listMatches(infoPlist, /UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs);

    expect(listMatches(modes, /<string>(.*?)</g).sort()).toEqual(['audio', 'bluetooth-central']);
  });

  it.each(['NSBluetoothAlwaysUsageDescription', 'NSLocationWhenInUseUsageDescription'])(
    'explains %s',
    (key) => {
      expect(infoPlist).toMatch(new RegExp(`${key}</key>\\s*<string>[^<]*door`));
    },
  );

  // A release build deletes the description that expo-dev-client adds by default.
  it('explains a call’s use of the local network', () => {
    expect(infoPlist).toMatch(/NSLocalNetworkUsageDescription<\/key>\s*<string>[^<]*kiosk/);
  });

  it('refuses plain HTTP outside the local network', () => {
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  it('does not ask for location in the background', () => {
    expect(infoPlist).not.toContain('NSLocationAlways');
  });

  it('keeps no library’s default usage description', () => {
    const pattern = /(\w+UsageDescription)<\/key>\s*<string>[^<]*PRODUCT_NAME/g;

    expect(listMatches(infoPlist, pattern)).toEqual([]);
  });
});

describe('the prebuilt iOS project', () => {
  it('needs no entitlement', async () => {
    const path = join(projectDirectory, 'ios/Foyer/Foyer.entitlements');

    expect(listMatches(await readFile(path, 'utf8'), /<key>(.*?)</g)).toEqual([]);
  });
});

describe('the prebuilt Android project', () => {
  const listPermissions = () =>
    listMatches(androidManifest, /"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g);

  it.each([
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_SCAN',
    'BLUETOOTH_CONNECT',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_CONNECTED_DEVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'WAKE_LOCK',
    'CAMERA',
    'RECORD_AUDIO',
  ])('declares %s once', (permission) => {
    expect(listPermissions().filter((name) => name === permission)).toHaveLength(1);
  });

  it('scans without access to the location in the background', () => {
    expect(androidManifest).toMatch(/BLUETOOTH_SCAN"[^>]*usesPermissionFlags="neverForLocation"/);
    expect(listPermissions()).not.toContain('ACCESS_BACKGROUND_LOCATION');
  });

  it('allows neither plain HTTP nor drawing over other apps', () => {
    expect(androidManifest).not.toContain('usesCleartextTraffic');
    expect(listPermissions()).not.toContain('SYSTEM_ALERT_WINDOW');
  });

  it('declares the types of the foreground service', () => {
    const pattern = /RNBackgroundActionsTask"[^>]*foregroundServiceType="([^"]*)"/g;

    expect(listMatches(androidManifest, pattern)).toEqual(['connectedDevice|location|microphone']);
  });

  it('has the icon of the service’s notification', async () => {
    const fileNames = await readdir(join(projectDirectory, 'android/app/src/main/res/mipmap-hdpi'));

    expect(fileNames).toContain('ic_launcher_monochrome.webp');
  });
});

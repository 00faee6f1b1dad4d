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
let appDelegate: string;

// `expo prebuild` writes into its project, so it runs on a copy.
beforeAll(async () => {
  for (const name of ['app.config.ts', 'assets', 'package.json', 'plugins', 'src/generated']) {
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
      },
    },
  );
  infoPlist = await readFile(join(projectDirectory, 'ios/Foyer/Info.plist'), 'utf8');
  androidManifest = await readFile(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  appDelegate = await readFile(join(projectDirectory, 'ios/Foyer/AppDelegate.swift'), 'utf8');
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

  it('declares a scene, without which iOS 27 stops the app at launch', () => {
    expect(infoPlist).toMatch(/UIApplicationSceneManifest<.*<string>EXExpoAppSceneDelegate</s);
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
  it('leaves the start of React Native to the scene delegate', () => {
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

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
    'FOREGROUND_SERVICE_DATA_SYNC',
    'FOREGROUND_SERVICE_SPECIAL_USE',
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

  it('does not allow plain HTTP', () => {
    expect(androidManifest).not.toContain('usesCleartextTraffic');
  });

  it('does not ask to draw over other apps', () => {
    expect(listPermissions()).not.toContain('SYSTEM_ALERT_WINDOW');
  });

  it('declares the types of the foreground service', () => {
    const pattern = /core\.ForegroundService"[^>]*foregroundServiceType="([^"]*)"/g;

    expect(listMatches(androidManifest, pattern)).toEqual([
      'connectedDevice|dataSync|location|microphone|specialUse',
    ]);
  });

  it('explains the service’s special use', () => {
    expect(androidManifest).toMatch(/PROPERTY_SPECIAL_USE_FGS_SUBTYPE" android:value="[^"]*calls/);
  });

  it('shows no activity over the lock screen, so opening a door needs the phone unlocked', () => {
    expect(androidManifest).not.toMatch(/showWhenLocked|showOnLockScreen/);
  });

  it('has the icon of the service’s and the calls’ notifications', async () => {
    const directory = join(projectDirectory, 'android/app/src/main/res/drawable-hdpi');

    expect(await readdir(directory)).toContain('notification_icon.png');
  });
});

describe('react-native-notify-kit', () => {
  async function listLinkedLibraries(platform: string) {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        join(EXPO_DIRECTORY, 'bin/autolinking'),
        'react-native-config',
        '--json',
        '--platform',
        platform,
      ],
      { cwd: getRepositoryPath('apps/mobile') },
    );
    return Object.keys(JSON.parse(stdout).dependencies);
  }

  it('is linked on Android', async () => {
    expect(await listLinkedLibraries('android')).toContain('react-native-notify-kit');
  });

  it('is not linked on iOS, where it would take over notification taps', async () => {
    const libraries = await listLinkedLibraries('ios');

    expect(libraries).toContain('react-native-ble-plx');
    expect(libraries).not.toContain('react-native-notify-kit');
  });

  it.each(['permission.RECEIVE_BOOT_COMPLETED', 'action.BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'])(
    'merges %s into the manifest, which the service’s restart needs',
    async (name) => {
      const path = 'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml';

      expect(await readFile(getRepositoryPath(path), 'utf8')).toContain(name);
    },
  );
});

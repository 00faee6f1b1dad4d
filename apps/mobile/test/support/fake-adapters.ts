import { NativeInlinePicker } from '@foyer/mobile-ui';
import { act } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { FakeBleCentral } from './fake-ble-central';
import { createFakeCallMedia } from './fake-call-media';
import { createFakeFileUploader, createFakeMediaPicker } from './fake-media';
import { createFakeWebStorageEraser, FakeVideoPlayer, FakeWebView } from './fake-media-views';
import { createFakeNotificationCenter } from './fake-notification-center';
import { createFakeQrScanner } from './fake-qr-scanner';
import {
  createFakeCallNotifier,
  createFakeForegroundService,
  createFakeLauncherShortcuts,
} from './fake-system-services';

function createFakeSecureStorage() {
  const items = new Map();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

function createFakeNetworkMonitor() {
  const listeners = new Set();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    simulateChange: (hasNetwork, networkType) =>
      act(async () => {
        for (const listener of listeners) listener(hasNetwork, networkType);
      }),
  };
}

/** Every adapter except `apiTransport`, which is fake in screen tests and real in acceptance tests. */
export function createFakeDeviceAdapters() {
  return {
    alertPresenter: Alert,
    bleCentral: new FakeBleCentral(),
    calendar: { openEventEditor: jest.fn() },
    callMedia: createFakeCallMedia(),
    callNotifier: createFakeCallNotifier(),
    cookieStore: { clearCookies: jest.fn(async () => {}) },
    crashReporter: { reportError: jest.fn() },
    fileSharer: { shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn() },
    fileUploader: createFakeFileUploader(),
    foregroundService: createFakeForegroundService(),
    launcherShortcuts: createFakeLauncherShortcuts(),
    mapRenderer: { TileMap: null },
    mediaPicker: createFakeMediaPicker(),
    networkMonitor: createFakeNetworkMonitor(),
    notifications: createFakeNotificationCenter(),
    qrScanner: createFakeQrScanner(),
    secureStorage: createFakeSecureStorage(),
    InlinePicker: NativeInlinePicker,
    VideoPlayer: FakeVideoPlayer,
    WebStorageEraser: createFakeWebStorageEraser(),
    WebView: FakeWebView,
  };
}

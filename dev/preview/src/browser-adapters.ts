import type { Adapters } from '@foyer/mobile/src/adapters/adapters';
import { createApiTransport } from '@foyer/mobile/src/adapters/api-transport';
import { readBuildConfig } from '@foyer/mobile/src/build-config';
import { showBrowserAlert } from './alert';
import { browserBleCentral } from './ble-central';
import { browserCallMedia } from './call-media';
import { browserFileSharer } from './file-sharer';
import { browserFileUploader } from './file-uploader';
import {
  inertCallNotifier,
  inertForegroundService,
  inertLauncherShortcuts,
} from './inert-adapters';
import { BrowserInlinePicker } from './inline-picker';
import { browserMediaPicker } from './media-picker';
import { browserNetworkMonitor } from './network-monitor';
import { browserNotificationCenter } from './notification-center';
import { browserQrScanner } from './qr-scanner';
import { browserSecureStorage } from './secure-storage';
import { BrowserVideoPlayer } from './video-player';
import { BrowserWebView, InertWebStorageEraser } from './web-view';

export function createBrowserAdapters(): Adapters {
  return {
    alertPresenter: { alert: showBrowserAlert },
    // Browser tests set this key, so that one export serves an API on any port.
    apiTransport: createApiTransport(
      sessionStorage.getItem('foyer.apiUrl') ?? readBuildConfig().apiUrl,
    ),
    bleCentral: browserBleCentral,
    calendar: {
      openEventEditor: async ({ title }) =>
        window.alert(`A phone opens its calendar with “${title}”.`),
    },
    callMedia: browserCallMedia,
    callNotifier: inertCallNotifier,
    // A page cannot reach the cookies of a cross-origin frame.
    cookieStore: { clearCookies: async () => {} },
    crashReporter: { reportError: (error) => console.error(error) },
    fileSharer: browserFileSharer,
    fileUploader: browserFileUploader,
    foregroundService: inertForegroundService,
    launcherShortcuts: inertLauncherShortcuts,
    mapRenderer: { TileMap: null },
    mediaPicker: browserMediaPicker,
    networkMonitor: browserNetworkMonitor,
    notifications: browserNotificationCenter,
    qrScanner: browserQrScanner,
    secureStorage: browserSecureStorage,
    InlinePicker: BrowserInlinePicker,
    VideoPlayer: BrowserVideoPlayer,
    WebStorageEraser: InertWebStorageEraser,
    WebView: BrowserWebView,
  };
}

import { NativeInlinePicker } from '@foyer/mobile-ui';
import { Alert } from 'react-native';
import { readBuildConfig } from '../build-config';
import type { Adapters } from './adapters';
import { createApiTransport } from './api-transport';
import { nativeCalendar } from './calendar';
import { nativeCallMedia } from './call-media';
import { nativeCallNotifier } from './call-notifier';
import { nativeCookieStore } from './cookie-store';
import { createNativeCrashReporter } from './crash-reporter';
import { nativeFileSharer } from './file-sharer';
import { nativeFileUploader } from './file-uploader';
import { createNativeForegroundService } from './foreground-service';
import { nativeLauncherShortcuts } from './launcher-shortcuts';
import { createNativeMapRenderer } from './map-renderer';
import { nativeMediaPicker } from './media-picker';
import { nativeBleCentral } from './native-ble-central';
import { nativeNetworkMonitor } from './network-monitor';
import { createNativeNotificationCenter } from './notification-center';
import { registerNotifyKitHandlers } from './notify-kit';
import { nativeQrScanner } from './qr-scanner';
import { nativeSecureStorage } from './secure-storage';
import { NativeVideoPlayer } from './video-player';
import { NativeWebStorageEraser } from './web-storage-eraser';
import { NativeWebView } from './web-view';

export function createNativeAdapters(): Adapters {
  const config = readBuildConfig();
  registerNotifyKitHandlers();
  return {
    alertPresenter: Alert,
    apiTransport: createApiTransport(config.apiUrl),
    bleCentral: nativeBleCentral,
    calendar: nativeCalendar,
    callMedia: nativeCallMedia,
    callNotifier: nativeCallNotifier,
    cookieStore: nativeCookieStore,
    crashReporter: createNativeCrashReporter(config.bugsnagApiKey),
    fileSharer: nativeFileSharer,
    fileUploader: nativeFileUploader,
    foregroundService: createNativeForegroundService(),
    launcherShortcuts: nativeLauncherShortcuts,
    mapRenderer: createNativeMapRenderer(config.mapboxToken),
    mediaPicker: nativeMediaPicker,
    networkMonitor: nativeNetworkMonitor,
    notifications: createNativeNotificationCenter(),
    qrScanner: nativeQrScanner,
    secureStorage: nativeSecureStorage,
    InlinePicker: NativeInlinePicker,
    VideoPlayer: NativeVideoPlayer,
    WebStorageEraser: NativeWebStorageEraser,
    WebView: NativeWebView,
  };
}

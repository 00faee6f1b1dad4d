import type { AlertPresenter, InlinePickerProps } from '@foyer/mobile-ui';
import { type ComponentType, createContext, use } from 'react';
import type { ApiTransport } from './api-transport';
import type { BleCentral } from './ble-central';
import type { Calendar } from './calendar';
import type { CallMedia } from './call-media';
import type { CallNotifier } from './call-notifier';
import type { CookieStore } from './cookie-store';
import type { CrashReporter } from './crash-reporter';
import type { FileSharer } from './file-sharer';
import type { FileUploader } from './file-uploader';
import type { ForegroundService } from './foreground-service';
import type { LauncherShortcuts } from './launcher-shortcuts';
import type { MapRenderer } from './map-renderer';
import type { MediaPicker } from './media-picker';
import type { NetworkMonitor } from './network-monitor';
import type { NotificationCenter } from './notification-center';
import type { QrScanner } from './qr-scanner';
import type { SecureStorage } from './secure-storage';
import type { VideoPlayerProps } from './video-player';
import type { WebStorageEraserProps } from './web-storage-eraser';
import type { WebViewProps } from './web-view';

/** Device capabilities and outside services. Each entry point passes its own to AppRoot. */
export interface Adapters {
  alertPresenter: AlertPresenter;
  apiTransport: ApiTransport;
  bleCentral: BleCentral;
  calendar: Calendar;
  callMedia: CallMedia;
  callNotifier: CallNotifier;
  cookieStore: CookieStore;
  crashReporter: CrashReporter;
  fileSharer: FileSharer;
  fileUploader: FileUploader;
  foregroundService: ForegroundService;
  launcherShortcuts: LauncherShortcuts;
  mapRenderer: MapRenderer;
  mediaPicker: MediaPicker;
  networkMonitor: NetworkMonitor;
  notifications: NotificationCenter;
  qrScanner: QrScanner;
  secureStorage: SecureStorage;
  InlinePicker: ComponentType<InlinePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  WebStorageEraser: ComponentType<WebStorageEraserProps>;
  WebView: ComponentType<WebViewProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AppRoot ancestor');
  return adapters;
}

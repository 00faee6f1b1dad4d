import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

// The iOS web view has no service workers.
const ERASER_HTML = `<script>
  function deleteDatabase(name) {
    return new Promise((resolve, reject) => {
      const request = indexedDB.deleteDatabase(name);
      request.onsuccess = resolve;
      // A blocked deletion stays queued, and runs before any later connection opens.
      request.onblocked = resolve;
      request.onerror = reject;
    });
  }

  async function eraseStorage() {
    localStorage.clear();
    const registrations = (await navigator.serviceWorker?.getRegistrations()) ?? [];
    for (const registration of registrations) await registration.unregister();
    for (const name of (await window.caches?.keys()) ?? []) await caches.delete(name);
    for (const { name } of await indexedDB.databases()) await deleteDatabase(name);
  }

  eraseStorage().then(
    () => ReactNativeWebView.postMessage('erased'),
    () => ReactNativeWebView.postMessage('failed'),
  );
</script>`;

export interface WebStorageEraserProps {
  origin: string;
  onErase: () => void;
  onError: () => void;
}

/**
 * Erases what the pages of `origin` have stored in WebView. The library cannot do so on Android, so
 * this loads a local page with that origin. It sends no request for the page.
 */
export function NativeWebStorageEraser({
  origin,
  onErase,
  onError,
}: WebStorageEraserProps): ReactElement {
  return (
    <WebView
      source={{ html: ERASER_HTML, baseUrl: origin }}
      originWhitelist={['*']}
      onMessage={({ nativeEvent }) => (nativeEvent.data === 'erased' ? onErase() : onError())}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

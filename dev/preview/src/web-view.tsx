import type { WebStorageEraserProps } from '@foyer/mobile/src/adapters/web-storage-eraser';
import type { WebViewProps } from '@foyer/mobile/src/adapters/web-view';
import { type ReactElement, useEffect } from 'react';

/** A cross-origin frame reports neither its errors nor its history. */
export function BrowserWebView({ url, onLoad }: WebViewProps): ReactElement {
  return (
    <iframe
      title="Web page"
      src={url}
      sandbox="allow-forms allow-same-origin allow-scripts"
      referrerPolicy="no-referrer"
      onLoad={onLoad}
      style={{ flex: 1, border: 0 }}
    />
  );
}

/** A page cannot reach the storage of a cross-origin frame. */
export function InertWebStorageEraser({ onErase }: WebStorageEraserProps): null {
  useEffect(onErase, [onErase]);
  return null;
}

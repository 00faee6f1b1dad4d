import type { IncomingCall } from '@foyer/contracts/visits';
import type { ReactElement } from 'react';

declare global {
  interface Window {
    prefetchedCall?: Promise<IncomingCall | null | undefined>;
  }
}

const PREFETCH_SCRIPT = `
window.prefetchedCall = fetch('/api/v1/call', {
  headers: { Authorization: 'Bearer ' + location.hash.slice(1) },
})
  .then((response) => response.json())
  .then(({ call }) => {
    if (call && call.photoUrl) new Image().src = call.photoUrl;
    return call;
  })
  .catch(() => undefined);`;

/** Requests the call and its photo while the page's scripts load, which saves two round trips. */
export function CallPrefetch(): ReactElement {
  return <script>{PREFETCH_SCRIPT}</script>;
}

/** Yields the prefetched call once, if the request found one. */
export function takePrefetchedCall(): Window['prefetchedCall'] {
  const { prefetchedCall } = window;
  window.prefetchedCall = undefined;
  return prefetchedCall;
}

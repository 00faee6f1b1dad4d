import { useSyncExternalStore } from 'react';

function subscribeToFragment(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** The text after `#`. It is undefined on the server, which never receives the fragment. */
export function useUrlFragment(): string | undefined {
  return useSyncExternalStore(
    subscribeToFragment,
    () => window.location.hash.slice(1),
    () => undefined,
  );
}

/** 32 bytes in base64url. */
const TOKEN_PATTERN = /^[\w-]{43}/;

/** Returns undefined for a truncated link. Ignores what a messaging app has appended to a whole one. */
export function parseLinkToken(fragment: string): string | undefined {
  return fragment.match(TOKEN_PATTERN)?.[0];
}

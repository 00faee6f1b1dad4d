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

/** Ignores punctuation that a messaging app has included at the end of the link. */
export function parseLinkToken(fragment: string): string | undefined {
  return fragment.match(/^[\w-]+/)?.[0];
}

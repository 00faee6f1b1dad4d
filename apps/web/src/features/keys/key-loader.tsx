'use client';

import { type ReactElement, useSyncExternalStore } from 'react';
import { KeyContent } from './key-content';
import { IncompleteLinkMessage, KeySkeleton } from './key-messages';

function subscribeToFragment(onChange: () => void): () => void {
  window.addEventListener('hashchange', onChange);
  return () => window.removeEventListener('hashchange', onChange);
}

/** Ignores punctuation that a messaging app has included at the end of the link. */
function readToken(): string {
  return window.location.hash.match(/^#([\w-]+)/)?.[1] ?? '';
}

export function KeyLoader(): ReactElement {
  // The token is null while prerendering and hydrating.
  const token = useSyncExternalStore(subscribeToFragment, readToken, () => null);
  if (token === null) return <KeySkeleton />;
  if (token === '') return <IncompleteLinkMessage />;
  return <KeyContent key={token} token={token} />;
}

'use client';

import type { ReactElement } from 'react';
import { useUrlFragment } from '../../components/use-url-fragment';
import { KeyContent } from './key-content';
import { IncompleteLinkMessage, KeySkeleton } from './key-messages';

/** Ignores punctuation that a messaging app has included at the end of the link. */
function parseToken(fragment: string): string | undefined {
  return fragment.match(/^[\w-]+/)?.[0];
}

export function KeyLoader(): ReactElement {
  const fragment = useUrlFragment();
  if (fragment === undefined) return <KeySkeleton />;
  const token = parseToken(fragment);
  if (!token) return <IncompleteLinkMessage />;
  return <KeyContent key={token} token={token} />;
}

import type { ReactElement } from 'react';
import { CallLoader } from './call-loader';
import { CallPrefetch } from './call-prefetch';

/** It has the key page's JavaScript budget, so it uses neither TanStack Query nor mergeClassNames. */
export function CallLinkPage(): ReactElement {
  return (
    <div data-theme="dark" className="bg-background text-text">
      <main className="mx-auto flex min-h-dvh max-w-xl flex-col gap-3 p-4">
        <noscript>Turn on JavaScript in your browser to answer this call.</noscript>
        <CallPrefetch />
        <CallLoader />
      </main>
    </div>
  );
}

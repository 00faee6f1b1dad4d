import { FoyerLogo } from '@foyer/web-ui/foyer-mark';
import type { ReactElement } from 'react';
import { KeyLoader } from './key-loader';

export function KeyPage(): ReactElement {
  return (
    <main className="mx-auto flex min-h-dvh max-w-md flex-col gap-4 px-5 pt-5 pb-12">
      <FoyerLogo />
      <noscript>Turn on JavaScript in your browser to use this key.</noscript>
      <KeyLoader />
    </main>
  );
}

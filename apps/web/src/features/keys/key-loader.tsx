'use client';

import type { ReactElement } from 'react';
import { parseLinkToken, useUrlFragment } from '../../components/use-url-fragment';
import { usePageLanguage } from '../languages/use-page-language';
import { KeyContent } from './key-content';
import { IncompleteLinkMessage, KeySkeleton } from './key-messages';

export function KeyLoader(): ReactElement {
  usePageLanguage({ page: 'key', title: /* i18n */ 'Your key' });
  const fragment = useUrlFragment();
  if (fragment === undefined) return <KeySkeleton />;
  const token = parseLinkToken(fragment);
  if (!token) return <IncompleteLinkMessage />;
  return <KeyContent key={token} token={token} />;
}

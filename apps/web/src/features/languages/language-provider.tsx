'use client';

import { i18n } from '@foyer/contracts/i18n';
import { LOCALES } from '@foyer/contracts/locales';
import { I18nProvider, useLingui } from '@lingui/react';
import type { PropsWithChildren, ReactElement } from 'react';
import { messages as webMessages } from '../../generated/messages/en';
import { type PageLanguageOptions, usePageLanguage } from './use-page-language';

// Each language reads as English until its catalog has been downloaded.
const englishMessages = { ...i18n.messages, ...webMessages };
for (const locale of LOCALES) i18n.load(locale, { ...englishMessages });

/** Pages are English unless they call usePageLanguage. */
export function LanguageProvider({ children }: PropsWithChildren): ReactElement {
  return <I18nProvider i18n={i18n}>{children}</I18nProvider>;
}

/** usePageLanguage for a server component. */
export function PageLanguage(options: PageLanguageOptions): null {
  usePageLanguage(options);
  return null;
}

/** `i18n.t(id)` for a server component. */
export function TranslatedText({ id }: { id: string }): string {
  return useLingui().i18n.t(id);
}

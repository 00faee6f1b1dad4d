import { i18n } from '@foyer/contracts/i18n';
import { findLocale, type Locale, SOURCE_LOCALE } from '@foyer/contracts/locales';
import { useLayoutEffect } from 'react';
import type { PageName } from '../../generated/messages/pages';
import { loadPageMessages } from './page-messages';

interface PageLanguage {
  page: PageName;
  /** The English title of the page's metadata. */
  title: string;
  /** Defaults to the browser's language. */
  locale?: Locale;
}

/** The language outlasts the page, so a link to the English portal must load a new document. */
export function usePageLanguage({ page, title, locale: requestedLocale }: PageLanguage): void {
  // A layout effect precedes the children's effects, whose requests send the active language.
  useLayoutEffect(() => {
    const locale = requestedLocale ?? findLocale(navigator.languages) ?? SOURCE_LOCALE;
    i18n.activate(locale);
    loadPageMessages(page, locale).then((messages) => {
      i18n.load(locale, messages);
      if (i18n.locale !== locale) return;
      document.documentElement.lang = locale;
      document.title = `${i18n.t(title)} · Foyer`;
    }, console.error);
  }, [page, title, requestedLocale]);
}

import { i18n } from '@foyer/contracts/i18n';
import { findLocale, type Locale, SOURCE_LOCALE } from '@foyer/contracts/locales';
import { useLayoutEffect } from 'react';
import type { PageName } from '../../generated/messages/pages';
import { loadPageMessages } from './page-messages';

export interface PageLanguageOptions {
  page: PageName;
  /** The English title of the page's metadata. */
  title?: string;
  /** Defaults to the browser's language. */
  locale?: Locale;
}

/** Keeps the document's title translated, and returns a function that stops doing so. */
function watchTitle(englishTitle: string): () => void {
  function updateTitle(): void {
    const title = `${i18n.t(englishTitle)} · Foyer`;
    if (document.title !== title) document.title = title;
  }
  // Next.js writes the English title when its metadata hydrates, which may be after the download.
  const observer = new MutationObserver(updateTitle);
  observer.observe(document.head, { childList: true, characterData: true, subtree: true });
  const removeListener = i18n.on('change', updateTitle);
  return () => {
    observer.disconnect();
    removeListener();
  };
}

/** The language outlasts the page, so a link to the English portal must load a new document. */
export function usePageLanguage({
  page,
  title,
  locale: requestedLocale,
}: PageLanguageOptions): void {
  // A layout effect precedes the children's effects, whose requests send the active language.
  useLayoutEffect(() => {
    const locale = requestedLocale ?? findLocale(navigator.languages) ?? SOURCE_LOCALE;
    i18n.activate(locale);
    loadPageMessages(page, locale).then((messages) => {
      i18n.load(locale, messages);
      if (i18n.locale === locale) document.documentElement.lang = locale;
    }, console.error);
  }, [page, requestedLocale]);

  useLayoutEffect(() => (title ? watchTitle(title) : undefined), [title]);
}

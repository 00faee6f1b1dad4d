import { type I18n, type Messages, setupI18n } from '@lingui/core';
import { messages as englishMessages } from './generated/messages/en';
import { type Locale, SOURCE_LOCALE } from './locales';

/**
 * Compiles English with plain placeholders such as {name}, so that it needs neither a catalog nor
 * Lingui's ICU parser, which the key page's size limit has no room for.
 */
function compilePlaceholders(text: string): (string | [name: string])[] {
  return text.split(/\{(\w+)\}/).map((part, index) => (index % 2 === 0 ? part : [part]));
}

export function createI18n(locale: Locale, messages: Messages = {}): I18n {
  const instance = setupI18n({
    locale,
    messages: { [locale]: { ...englishMessages, ...messages } },
  });
  return instance.setMessagesCompiler(compilePlaceholders);
}

/** The language of the phone app or of a web page. In the API it is always English. */
export const i18n = createI18n(SOURCE_LOCALE);

import { createI18n } from '@foyer/contracts/i18n';
import type { Locale } from '@foyer/contracts/locales';
import type { I18n } from '@lingui/core';
import { messages } from './generated/messages/all';

const i18nByLocale = new Map<Locale, I18n>();

/** Each instance keeps its one language, so concurrent requests can share it. */
export function getI18n(locale: Locale): I18n {
  const i18n = i18nByLocale.get(locale) ?? createI18n(locale, messages[locale]);
  i18nByLocale.set(locale, i18n);
  return i18n;
}

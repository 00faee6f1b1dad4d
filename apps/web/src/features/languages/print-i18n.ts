import { createI18n } from '@foyer/contracts/i18n';
import type { Locale } from '@foyer/contracts/locales';
import type { I18n } from '@lingui/core';
import { messages } from '../../generated/messages/printouts';

/** Translates a printout for its reader, while the portal around it stays English. */
export function createPrintI18n(locale: Locale): I18n {
  return createI18n(locale, messages[locale]);
}

/** A household gets one printout, which serves whoever does not use the community's language. */
export function pickHouseholdLocale(residentLocales: Locale[], communityLocale: Locale): Locale {
  return residentLocales.find((locale) => locale !== communityLocale) ?? communityLocale;
}

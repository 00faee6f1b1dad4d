import { LOCALE_NAMES, LOCALES, SOURCE_LOCALE } from '@foyer/contracts/locales';

const englishNames = new Intl.DisplayNames(SOURCE_LOCALE, { type: 'language' });

/** For a Select in the portal: "Spanish (Español)". */
export const LOCALE_OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label:
    locale === SOURCE_LOCALE
      ? LOCALE_NAMES[locale]
      : `${englishNames.of(locale)} (${LOCALE_NAMES[locale]})`,
}));

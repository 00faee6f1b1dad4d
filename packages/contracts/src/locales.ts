export const LOCALES = ['en', 'es', 'zh-Hans'] as const;
export type Locale = (typeof LOCALES)[number];

/** The language of the source code's messages, and of readers whose language Foyer lacks. */
export const SOURCE_LOCALE: Locale = 'en';

/** Each language's own name, which its readers recognise on a screen in any other. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  'zh-Hans': '简体中文',
};

function getLanguageCode(languageTag: string): string {
  return languageTag.toLowerCase().replace(/[-_].*/, '');
}

/** The first supported language of `languageTags`, which are BCP 47 tags in order of preference. */
export function findLocale(languageTags: readonly string[]): Locale | undefined {
  return languageTags
    .map((tag) => LOCALES.find((locale) => getLanguageCode(locale) === getLanguageCode(tag)))
    .find(Boolean);
}

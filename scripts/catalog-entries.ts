import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { LOCALES, type Locale, SOURCE_LOCALE } from '../packages/contracts/src/locales';

export const TARGET_LOCALES = LOCALES.filter((locale) => locale !== SOURCE_LOCALE);

/** One message of one PO file. */
export interface CatalogEntry {
  catalogPath: string;
  locale: Locale;
  id: string;
  sourceText: string;
  /** Empty if the message is not translated. */
  translation: string;
  isFuzzy: boolean;
  sourcePaths: string[];
}

export async function readCatalogEntries(): Promise<CatalogEntry[]> {
  const entries: CatalogEntry[] = [];
  for (const catalog of await getCatalogs(getConfig())) {
    const messagesByLocale = await catalog.readAll();
    for (const [id, source] of Object.entries(messagesByLocale[SOURCE_LOCALE] ?? {})) {
      for (const locale of LOCALES) {
        const message = messagesByLocale[locale]?.[id];
        const flags = message?.extra?.flags;
        entries.push({
          catalogPath: catalog.getFilename(locale),
          locale,
          id,
          sourceText: source.translation ?? id,
          translation: message?.translation ?? '',
          isFuzzy: Array.isArray(flags) && flags.includes('fuzzy'),
          sourcePaths: source.origin?.map(([path]) => path) ?? [],
        });
      }
    }
  }
  return entries;
}

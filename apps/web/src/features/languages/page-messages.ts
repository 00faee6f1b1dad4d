import { type Locale, SOURCE_LOCALE } from '@foyer/contracts/locales';
import type { Messages } from '@lingui/core';
import { messages as englishMessages } from '../../generated/messages/en';
import type { PageName } from '../../generated/messages/pages';

/** Downloads the translations of one page in one language. */
export async function loadPageMessages(page: PageName, locale: Locale): Promise<Messages> {
  if (locale === SOURCE_LOCALE) return englishMessages;
  const catalog: { messages: Messages } = await import(
    `../../generated/messages/${page}/${locale}.ts`
  );
  return catalog.messages;
}

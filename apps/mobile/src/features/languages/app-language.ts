// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { i18n } from '@foyer/contracts/i18n';
import { findLocale, type Locale, SOURCE_LOCALE } from '@foyer/contracts/locales';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales, useLocales } from 'expo-localization';
import { messages } from '../../generated/messages/all';

/** A copy of the account's `locale`, for a launch in the background, which reads no query cache. */
const STORAGE_KEY = 'foyer.locale';

i18n.load(messages);

function getSupportedLocale(deviceLanguages: { languageTag: string }[]): Locale {
  return findLocale(deviceLanguages.map(({ languageTag }) => languageTag)) ?? SOURCE_LOCALE;
}

export function useDeviceLocale(): Locale {
  return getSupportedLocale(useLocales());
}

export async function restoreLanguage(): Promise<void> {
  const storedLocale = await AsyncStorage.getItem(STORAGE_KEY);
  i18n.activate(findLocale([storedLocale ?? '']) ?? getSupportedLocale(getLocales()));
}

export function storeChosenLocale(locale: Locale | undefined): Promise<void> {
  return locale ? AsyncStorage.setItem(STORAGE_KEY, locale) : AsyncStorage.removeItem(STORAGE_KEY);
}

import { i18n } from './i18n';

/** "Lobby, Garage, Pool", with the language's separator. Hermes has no Intl.ListFormat. */
export function formatList([firstItem = '', ...otherItems]: readonly string[]): string {
  return otherItems.reduce((list, item) => i18n.t('{list}, {item}', { list, item }), firstItem);
}

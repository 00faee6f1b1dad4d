/**
 * Chinese serves as the pseudo-locale: it ships already, and its catalogs and dates have almost no
 * Latin letters. A Latin word in it has therefore bypassed the catalogs, or was typed by someone.
 */
export const PSEUDO_LOCALE = 'zh-Hans';

const PROPER_NAME =
  /\b(Android|API|Bugsnag|English|Español|Foyer|iOS|iPhone|JSON|PIN|Wi-Fi|[GM]B)\b/g;
const ADDRESS_OR_CODE = /https?:\/\/[!-~]+|[\w.+-]+@[\w.-]+|[A-Z\d]{4}(-[A-Z\d]{4})+/g;
const ENUM_VALUE = /^[a-z_]*$/;

/** The strings of a response body that someone may have typed. */
export function listUserTexts(value: unknown): string[] {
  if (typeof value === 'string') return ENUM_VALUE.test(value) ? [] : [value];
  return Object.values(value ?? {}).flatMap(listUserTexts);
}

/** Returns those of `texts` that hold a Latin word outside of `userTexts`. */
export function findUntranslatedTexts(texts: string[], userTexts: string[] = []): string[] {
  const longestFirst = [...userTexts].sort((first, second) => second.length - first.length);
  return [...new Set(texts)].filter((text) => {
    const remainder = longestFirst
      .reduce(
        (rest, userText) => rest.replaceAll(userText, ' '),
        text.replace(ADDRESS_OR_CODE, ' '),
      )
      .replace(PROPER_NAME, ' ');
    return /[A-Za-z]{2}/.test(remainder);
  });
}

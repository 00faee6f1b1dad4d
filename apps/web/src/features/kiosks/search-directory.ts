import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import type { Locale } from '@foyer/contracts/locales';
import { foldAccents } from '@foyer/contracts/text-folding';

export const MAX_QUERY_LENGTH = 60;

const UNIT_WORDS_BY_LOCALE: Record<Locale, string[]> = {
  en: ['unit', 'apt', 'apartment'],
  es: ['unidad', 'apto', 'apartamento', 'depto', 'departamento'],
  'zh-Hans': ['室', '房', '号', '房号'],
};
const IGNORED_WORDS = Object.values(UNIT_WORDS_BY_LOCALE).flat();
const LETTERS_OR_DIGITS = /\p{L}+|\p{N}+/gu;

/** Drops case, accents and punctuation, so that "jose" finds "José" and "4b" finds "4-B". */
function normalizeText(text: string): string {
  return foldAccents(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toLowerCase();
}

/** Returns a search for units that contain every word of a query. Label matches come first. */
export function createDirectorySearch(units: DirectoryUnit[]): (query: string) => DirectoryUnit[] {
  const entries = units.map((unit) => ({
    unit,
    label: normalizeText(unit.label),
    building: normalizeText(unit.building),
    text: [unit.building + unit.label, ...unit.residentNames].map(normalizeText).join(' '),
  }));

  function findUnits(queryWords: string[]): DirectoryUnit[] {
    const words = queryWords.filter((word) => word !== '' && !IGNORED_WORDS.includes(word));

    function getRank({ label, building }: { label: string; building: string }): number {
      if (words.includes(label)) return words.some((word) => building.startsWith(word)) ? 0 : 1;
      return words.some((word) => label.startsWith(word)) ? 2 : 3;
    }

    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .sort((firstEntry, secondEntry) => getRank(firstEntry) - getRank(secondEntry))
      .map(({ unit }) => unit);
  }

  return (query) => {
    const words = query.split(/\s+/).map(normalizeText);
    const matches = findUnits(words);
    if (matches.length > 0) return matches;
    // "Apt204" and "A-204" are two words, unless a unit is labelled so.
    return findUnits(words.flatMap((word) => word.match(LETTERS_OR_DIGITS) ?? []));
  };
}

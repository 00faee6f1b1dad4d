import type { DirectoryUnit } from '@foyer/contracts/kiosks';
import { foldAccents } from '@foyer/contracts/text-folding';

const IGNORED_WORDS = ['unit', 'apt', 'apartment'];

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
    text: [unit.building + unit.label, ...unit.residentNames].map(normalizeText).join(' '),
  }));

  return (query) => {
    const words = query
      .split(/\s+/)
      .map(normalizeText)
      .filter((word) => word !== '' && !IGNORED_WORDS.includes(word));

    function getRank(label: string): number {
      if (words.includes(label)) return 0;
      return words.some((word) => label.startsWith(word)) ? 1 : 2;
    }

    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .sort((firstEntry, secondEntry) => getRank(firstEntry.label) - getRank(secondEntry.label))
      .map(({ unit }) => unit);
  };
}

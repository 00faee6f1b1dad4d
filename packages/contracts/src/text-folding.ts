/** `pattern` is a character class that JavaScript and PostgreSQL interpret alike. */
type FoldingRule = readonly [pattern: RegExp, replacement: string];

/** Combining accents, which NFKD separates from their letters, and apostrophes. */
export const ACCENT_RULES: readonly FoldingRule[] = [[/[\u0300-\u036f\u0027\u2019]/g, '']];

/** The API's generated `search_text` columns apply these too, so a change needs a migration. */
export const FOLDING_RULES: readonly FoldingRule[] = [
  ...ACCENT_RULES,
  // NFKD does not decompose these letters.
  [/[ʻʼ]/g, ''],
  [/[æÆ]/g, 'ae'],
  [/[đĐðÐ]/g, 'd'],
  [/[əƏ]/g, 'e'],
  [/[ħĦ]/g, 'h'],
  [/[ı]/g, 'i'],
  [/[łŁ]/g, 'l'],
  [/[ŋŊ]/g, 'n'],
  [/[øØ]/g, 'o'],
  [/[œŒ]/g, 'oe'],
  [/[ßẞ]/g, 'ss'],
  [/[ŧŦ]/g, 't'],
  [/[þÞ]/g, 'th'],
];

/** Makes "Søren" equal "Soren" and "Zoë" equal "Zoe". Compare the results case-insensitively. */
export function foldAccents(text: string, rules = FOLDING_RULES): string {
  return rules.reduce(
    (foldedText, [pattern, replacement]) => foldedText.replace(pattern, replacement),
    text.normalize('NFKD'),
  );
}

import { MAX_ROSTER_COLUMNS, MAX_ROSTER_ROWS } from '@foyer/contracts/roster-imports';
import { createContentLimitError } from './roster-file-error';

const MAX_CELL_LENGTH = 500;
const FORMULA_ERROR = /^#(n\/a|name\?|(div\/0|null|num|ref|spill|value)!)$/i;
const FULL_WIDTH_CHARACTERS = /[\uff01-\uff5e]+/g;

/** Allows a heading and a subtotal beside every data row. */
export const MAX_SHEET_ROWS = MAX_ROSTER_ROWS * 3;

export interface SheetRow {
  /** One-based, as a spreadsheet shows it. */
  rowNumber: number;
  cells: string[];
}

/** `rows` holds no blank row. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

function normalizeCell(text: string): string {
  if (text === '') return text;
  return (
    text
      .trim()
      .slice(0, MAX_CELL_LENGTH)
      .normalize('NFC')
      .replace(FULL_WIDTH_CHARACTERS, (characters) => characters.normalize('NFKC'))
      .replace(/[^\S\n]+/g, ' ')
      .replace(/(?!\n)[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e]/gu, '')
      // Exports write ="0101" or '0101 to keep leading zeros.
      .replace(/^="(.*)"$|^'(?=[\d+])/, '$1')
      .replace(/^(n\/a|null|none|[-–—=_]+)$/i, '')
      .replace(FORMULA_ERROR, '')
      .trim()
  );
}

/** Returns undefined for a blank row. */
export function createSheetRow(rowNumber: number, values: string[]): SheetRow | undefined {
  if (values.slice(MAX_ROSTER_COLUMNS).some(Boolean)) throw createContentLimitError();
  const cells = values.slice(0, MAX_ROSTER_COLUMNS).map(normalizeCell);
  return cells.some(Boolean) ? { rowNumber, cells } : undefined;
}

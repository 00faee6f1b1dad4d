import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { countKnownTitles } from './column-titles';
import { createContentLimitError, createUnreadableError } from './roster-file-error';
import { createSheetRow, MAX_SHEET_ROWS, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;

// chardet ranks single-byte encodings by language, so one Polish surname would select ISO-8859-2.
const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252'];

/**
 * The delimiter that reveals the most column titles. Papa Parse's own guess, which undefined
 * selects, is misled by title rows and by cells that list several values.
 */
function findHeaderDelimiter(text: string): string | undefined {
  let bestDelimiter: string | undefined;
  let bestTitleCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    const titleCount = Math.max(...data.map(countKnownTitles));
    if (titleCount > bestTitleCount) [bestDelimiter, bestTitleCount] = [delimiter, titleCount];
  }
  return bestDelimiter;
}

export function readCsv(bytes: Buffer): Sheet {
  const match = chardet.analyse(bytes).find(({ name }) => SUPPORTED_ENCODINGS.includes(name));
  const text = iconv
    .decode(bytes, match?.name ?? 'windows-1252')
    .replace(/\r\n?/g, '\n')
    // Papa Parse recognizes an opening quote only directly after the delimiter.
    .replace(/([,;\t|\n]) +"/g, '$1"');
  if (text.includes('\0') || text.startsWith('%PDF')) throw createUnreadableError();

  const rows: SheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: findHeaderDelimiter(text),
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (errors.some((error) => error.type === 'Quotes')) {
        throw createUnreadableError(
          `Row ${rowNumber} has a stray quotation mark ("). Remove it and try again.`,
        );
      }
      const row = createSheetRow(rowNumber, data);
      if (row) rows.push(row);
      if (rows.length > MAX_SHEET_ROWS) throw createContentLimitError();
    },
  });
  return { name: '', rows };
}

import { MAX_ROSTER_BYTES } from '@foyer/contracts/roster-imports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { countKnownTitles } from './column-titles';
import { createContentLimitError, createUnreadableError } from './roster-file-error';
import { createSheetRow, MAX_SHEET_ROWS, type Sheet, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 20_000;

const DETECTED_ENCODINGS = ['utf-8', 'utf-16-le', 'utf-16-be', 'windows-1252', 'gb18030'];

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

function detectEncoding(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: DETECTED_ENCODINGS,
    maxBytes: MAX_ROSTER_BYTES,
  });
  return encoding ?? 'utf-8';
}

export function readCsv(bytes: Buffer, encoding = detectEncoding(bytes)): Sheet {
  const text = iconv
    .decode(bytes, encoding)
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

import { countKnownTitles, isUnitField, matchTitle } from './column-titles';
import type { SheetRow } from './sheet';

const HEADER_SEARCH_ROW_COUNT = 30;
const TITLE_ENDING = /^(name|number|address|date|type|in|out|rent|sq\.? ?ft\.?|expiration)$/i;

/** A header and the rows up to the next header. Rows above the first header have no `titles`. */
export interface Table {
  titles: string[];
  headerRows: SheetRow[];
  rows: SheetRow[];
}

function hasDataValue({ cells }: SheetRow): boolean {
  return cells.some((cell) => /^[\d(+]|@|^\S*\d\d/.test(cell));
}

function hasUnitTitle(titles: string[]): boolean {
  return titles.some((title) => isUnitField(matchTitle(title)?.field));
}

function joinTitles(headerRows: SheetRow[]): string[] {
  const length = Math.max(...headerRows.map((row) => row.cells.length));
  return Array.from({ length }, (_, index) =>
    headerRows
      .map((row) => row.cells[index] ?? '')
      .join(' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );
}

/** Whether `row` is the other half of a header over two rows, which together give `titles`. */
function isHeaderPart(row: SheetRow, header: SheetRow, titles: string[]): boolean {
  if (hasDataValue(row) || !hasUnitTitle(titles)) return false;
  const addedTitleCount = countKnownTitles(titles) - countKnownTitles(header.cells);
  if (addedTitleCount !== 0) return addedTitleCount > 0;
  return row.cells.some((cell) => TITLE_ENDING.test(cell));
}

function getHeaderRows(header: SheetRow, previous?: SheetRow, next?: SheetRow): SheetRow[] {
  if (next && isHeaderPart(next, header, joinTitles([header, next]))) return [header, next];
  if (previous && isHeaderPart(previous, header, joinTitles([previous, header]))) {
    return [previous, header];
  }
  return [header];
}

function countFilledCells(row: SheetRow): number {
  return row.cells.filter(Boolean).length;
}

/** With unfamiliar titles, the header is the first of the fullest rows, unless that holds data. */
function findHeaders(rows: SheetRow[]): SheetRow[] {
  const headers = rows.filter(({ cells }) => hasUnitTitle(cells) && countKnownTitles(cells) > 1);
  if (headers.length > 0) {
    // A data row can hold words such as "Apartment" and "Mobile" too.
    const firstTitles = headers[0]?.cells.join();
    return headers.filter((row) => !hasDataValue(row) || row.cells.join() === firstTitles);
  }
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const [fullestRow] = candidates.toSorted(
    (first, second) => countFilledCells(second) - countFilledCells(first),
  );
  const header = candidates.find((row) => hasUnitTitle(row.cells)) ?? fullestRow;
  return header && !hasDataValue(header) ? [header] : [];
}

/** Splits a sheet at each header, since reports repeat it per page or per building. */
export function findTables(rows: SheetRow[]): Table[] {
  const headers = new Set(findHeaders(rows));
  if (headers.size === 0) {
    const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
    return [{ titles: new Array(columnCount).fill(''), headerRows: [], rows }];
  }

  let table: Table = { titles: [], headerRows: [], rows: [] };
  const tables = [table];
  for (const [index, row] of rows.entries()) {
    if (table.headerRows.includes(row)) continue;
    if (!headers.has(row)) {
      table.rows.push(row);
      continue;
    }
    const headerRows = getHeaderRows(row, table.rows.at(-1), rows[index + 1]);
    if (headerRows[0] !== row) table.rows.pop();
    table = { titles: joinTitles(headerRows), headerRows, rows: [] };
    tables.push(table);
  }
  return tables;
}

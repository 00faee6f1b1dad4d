import type { RosterColumn, RosterField, RosterOptions } from '@foyer/contracts/roster-imports';
import { isUnitField, matchTitle } from './column-titles';
import type { Table } from './find-tables';

const REPEATABLE_FIELDS: RosterField[] = ['email', 'mobilePhone', 'phone', 'residentType'];

/** The non-empty cells of one row, by field, in column order. */
export type FieldValues = Partial<Record<RosterField, string[]>>;

/** Corrections identify a column by title, so blank and repeated titles get the column's number. */
function createUniqueTitles(titles: string[]): string[] {
  return titles.map((title, index) => {
    if (title === '') return `Column ${index + 1}`;
    return titles.indexOf(title) === index ? title : `${title} (column ${index + 1})`;
  });
}

function detectFields(titles: string[]): (RosterField | null)[] {
  const matches = titles.map(matchTitle);
  const rankedMatches = matches.filter((match) => !!match).sort((a, b) => a.rank - b.rank);
  return matches.map((match, index) => {
    if (!match) return null;
    const bestMatch = rankedMatches.find(({ field }) => field === match.field);
    const isUsed = REPEATABLE_FIELDS.includes(match.field) || matches.indexOf(bestMatch) === index;
    return isUsed ? match.field : null;
  });
}

/** Several properties can each have a building "A", so the property then joins the building's name. */
function findVaryingPropertyIndex({ titles, rows }: Table, buildingIndex: number): number {
  const buildingRows = rows.filter(({ cells }) => cells[buildingIndex]);
  return titles.findIndex(
    (title, index) =>
      /^property( name)?$/i.test(title) &&
      new Set(buildingRows.map(({ cells }) => cells[index]).filter(Boolean)).size > 1,
  );
}

export function mapColumns(table: Table, corrections: RosterOptions['columns']): RosterColumn[] {
  const detectedFields = detectFields(table.titles);
  const propertyIndex = findVaryingPropertyIndex(table, detectedFields.indexOf('building'));
  if (propertyIndex >= 0) detectedFields[propertyIndex] = 'building';
  const mappings = createUniqueTitles(table.titles).map(
    (title, index) =>
      corrections?.find((correction) => correction.title === title) ?? {
        title,
        field: detectedFields[index] ?? null,
      },
  );
  // Ignored columns hold rents and birth dates, so they get an example only to identify them.
  const hasUnitColumn = mappings.some(({ field }) => isUnitField(field));
  return mappings.map((mapping, index) => {
    const hasExample = mapping.field !== null || !hasUnitColumn || table.titles[index] === '';
    const exampleRow = hasExample
      ? table.rows.find(({ cells }) => cells[index] && cells.filter(Boolean).length > 1)
      : undefined;
    return { ...mapping, example: exampleRow?.cells[index] ?? '' };
  });
}

export function getFieldValues(cells: string[], columns: RosterColumn[]): FieldValues {
  const values: FieldValues = {};
  for (const [index, { field }] of columns.entries()) {
    const cell = cells[index];
    if (field && cell) values[field] = [...(values[field] ?? []), cell];
  }
  return values;
}

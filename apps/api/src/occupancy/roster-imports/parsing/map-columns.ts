import type { RosterField, RosterOptions } from '@foyer/contracts/roster-imports';
import { FIRST_PERSON_KEY, isUnitField, matchTitle } from './column-titles';
import type { Table } from './find-tables';
import { listPersonKeys, type MappedColumn } from './person-columns';

const REPEATABLE_FIELDS: RosterField[] = ['email', 'mobilePhone', 'phone', 'residentType'];

/** Corrections identify a column by title, so blank and repeated titles get the column's number. */
function createUniqueTitles(titles: string[]): string[] {
  return titles.map((title, index) => {
    if (title === '') return `Column ${index + 1}`;
    return titles.indexOf(title) === index ? title : `${title} (column ${index + 1})`;
  });
}

function detectFields(
  titles: string[],
  personKeys: (string | undefined)[],
): (RosterField | null)[] {
  const matches = titles.map((title, index) => {
    const match = matchTitle(title);
    const personKey = personKeys[index];
    return match && personKey ? { ...match, personKey } : undefined;
  });
  const rankedMatches = matches
    .filter((match) => match !== undefined)
    .sort((first, second) => first.rank - second.rank);
  return matches.map((match) => {
    if (!match) return null;
    const bestMatch = rankedMatches.find(
      ({ field, personKey }) => field === match.field && personKey === match.personKey,
    );
    return REPEATABLE_FIELDS.includes(match.field) || match === bestMatch ? match.field : null;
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

export function mapColumns(table: Table, corrections: RosterOptions['columns']): MappedColumn[] {
  const personKeys = listPersonKeys(table.titles);
  const detectedFields = detectFields(table.titles, personKeys);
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
    const titleKey = personKeys[index] ?? FIRST_PERSON_KEY;
    // The manager can read any column as other residents, whatever its title says.
    const isOtherPeople = mapping.field === 'otherNames' && titleKey === FIRST_PERSON_KEY;
    const personKey = isOtherPeople ? mapping.title : titleKey;
    return { ...mapping, personKey, example: exampleRow?.cells[index] ?? '' };
  });
}

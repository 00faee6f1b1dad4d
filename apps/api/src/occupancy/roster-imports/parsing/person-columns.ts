import type { RosterColumn, RosterField } from '@foyer/contracts/roster-imports';
import { FIRST_PERSON_KEY, findPersonKey, matchTitle } from './column-titles';

const NAME_FIELDS: RosterField[] = ['name', 'firstName', 'lastName', 'otherNames'];
const CONTACT_FIELDS: RosterField[] = ['email', 'mobilePhone', 'phone'];

/** The non-empty cells of one row, by field, in column order. */
export type FieldValues = Partial<Record<RosterField, string[]>>;

export interface MappedColumn extends RosterColumn {
  /** Columns with the same key describe the same person, as "Resident 2" and "Email 2" do. */
  personKey: string;
}

/** The people of one row who share contact columns. */
export interface PersonGroup {
  values: FieldValues;
  /** The name cells of each person key in the group. */
  nameValues: FieldValues[];
}

export function isNameField(field: RosterField | null | undefined): boolean {
  return NAME_FIELDS.some((nameField) => nameField === field);
}

export function isContactField(field: RosterField | null | undefined): boolean {
  return CONTACT_FIELDS.some((contactField) => contactField === field);
}

/** In "Name, Email, Name, Email", the repetition of a title is its number. */
function listTitleKeys(titles: string[]): string[] {
  return titles.map((title, index) => {
    if (!matchTitle(title)) return FIRST_PERSON_KEY;
    const repetitionCount = titles.slice(0, index + 1).filter((other) => other === title).length;
    return findPersonKey(title) ?? String(repetitionCount);
  });
}

/** Returns each column's person key, or undefined where no name column is known to be its owner. */
export function listPersonKeys(titles: string[]): (string | undefined)[] {
  const keys = listTitleKeys(titles);
  const namedKeys = new Set(
    keys.filter((_key, index) => isNameField(matchTitle(titles[index] ?? '')?.field)),
  ).add(FIRST_PERSON_KEY);
  return keys.map((key) => {
    if (namedKeys.has(key)) return key;
    // Where a row has one person, "Phone 2" is their second number.
    return namedKeys.size === 1 && /^\d+$/.test(key) ? FIRST_PERSON_KEY : undefined;
  });
}

export function getFieldValues(
  cells: string[],
  columns: MappedColumn[],
  isIncluded: (column: MappedColumn) => boolean = () => true,
): FieldValues {
  const values: FieldValues = {};
  for (const [index, column] of columns.entries()) {
    const { field } = column;
    const cell = cells[index];
    if (field && cell && isIncluded(column)) values[field] = [...(values[field] ?? []), cell];
  }
  return values;
}

/**
 * Splits a row into the first person's group and one for each person with more columns than a
 * name. Those inherit the row's unit, status and dates, and never its names or contact details.
 */
export function listPersonGroups(cells: string[], columns: MappedColumn[]): PersonGroup[] {
  const getValues = (key: string): FieldValues =>
    getFieldValues(cells, columns, (column) => column.personKey === key);
  const firstValues = getValues(FIRST_PERSON_KEY);
  const firstGroup = { values: firstValues, nameValues: [firstValues] };
  const groups = [firstGroup];
  const { unit, building, buildingAndUnit, status, residentType, moveIn, moveOut } = firstValues;
  const sharedValues = { unit, building, buildingAndUnit, status, residentType, moveIn, moveOut };

  for (const key of new Set(columns.map((column) => column.personKey))) {
    if (key === FIRST_PERSON_KEY) continue;
    const ownValues = getValues(key);
    const ownColumns = columns.filter(({ personKey, field }) => personKey === key && field);
    if (ownColumns.every(({ field }) => isNameField(field))) {
      firstGroup.nameValues.push(ownValues);
    } else if (Object.keys(ownValues).length > 0) {
      groups.push({ values: { ...sharedValues, ...ownValues }, nameValues: [ownValues] });
    }
  }
  return groups;
}

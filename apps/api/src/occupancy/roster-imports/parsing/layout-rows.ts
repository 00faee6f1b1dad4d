import { type Occupancy, parseOccupancy } from './occupancy';
import { parseFloor, parseUnitName } from './parse-unit';
import type { FieldValues } from './person-columns';

const TOTAL =
  /^(grand |sub ?-?)?totals?\b|\btotals?:?$|^[\d,]+ (unit|resident|tenant|record|row)s?$/i;
const FOOTNOTE =
  /^((page|printed|generated|exported|created|source|notes?|as of|end of)\b|[*(#] ?[a-z]{3})|:$/i;
const UNIT_LABEL = /^(\S*\d\S*( \S{1,5})?|\S{1,2}|\S+ (\S*\d\S*|\S)|penthouse|basement|office)$/i;

const BUILDING_HEADINGS = [
  /^-> ?(.+?)(?: - .*)?$/,
  /^(?:building|bldg|property)(?: name)? ?[:=] ?(?!all\b)(.+)$/i,
  /^((?:building|bldg\.?|block|tower) (?:\w{1,2}|\d+|north|south|east|west))$/i,
];
/** What follows the name in "Elm Court - 4 Mill Lane" or "Elm Court - Mill Lane, York YO1 7HH". */
const ADDRESS_SUFFIX = / [-–—] (\d\S* \S+ \S|[^,]+,.*\d).*$/;
const BUILDING_WORD = /\b(building|bldg|block|tower|house|hall|court|wing)\b/i;

/** What a heading says about the rows below it. */
export interface Section {
  building?: string;
  floor?: number;
  occupancy?: Occupancy;
  isSummary?: boolean;
}

export function hasBuildingWord(text: string): boolean {
  return BUILDING_WORD.test(text);
}

export function hasAddress(text: string): boolean {
  return ADDRESS_SUFFIX.test(text);
}

export function isTotalRow(filledCells: string[], values: FieldValues): boolean {
  const unitCells = values.buildingAndUnit ?? values.unit;
  if (!unitCells) return filledCells.some((cell) => TOTAL.test(cell));
  const [firstCell = ''] = filledCells;
  return unitCells.some((cell) => TOTAL.test(cell)) || /^(grand |sub)?totals?:?$/i.test(firstCell);
}

/** A rent roll closes each property with a row such as "Total | Cedar House(cedar)". */
export function findTotalBuilding(filledCells: string[]): string | undefined {
  return /^(.+?) ?\(\w+\)$/.exec(filledCells[1] ?? '')?.[1];
}

/** Whether a row's only cell is a vacant unit's label rather than a heading. */
export function isLoneUnitLabel(text: string, values: FieldValues): boolean {
  const isHeading = FOOTNOTE.test(text) || /\b(floor|level)\b|:/i.test(text);
  return !isHeading && !findLabelledBuilding(text) && UNIT_LABEL.test(parseUnitName(values).label);
}

/** Whether the text is a heading or a note even if its row has other cells. */
export function isExplicitHeading(text: string): boolean {
  return FOOTNOTE.test(text) || /^->|\b(summary|residents|tenants|applicants)\b/i.test(text);
}

/** A building that the text marks as one, which is safe to accept even among title rows. */
export function findLabelledBuilding(text: string): string | undefined {
  const name = text.replace(ADDRESS_SUFFIX, '');
  return BUILDING_HEADINGS.find((pattern) => pattern.test(name))?.exec(name)?.[1];
}

/** Whether the text names a building, in a row whose other cells are all in ignored columns. */
export function isBuildingHeading(text: string, values: FieldValues): boolean {
  const hasOtherValue = Object.values(values)
    .flat()
    .some((cell) => cell !== text);
  return !hasOtherValue && (hasAddress(text) || findLabelledBuilding(text) !== undefined);
}

/** With `isGroupedByBuilding`, a heading that means nothing else is a building's name. */
export function parseHeading(heading: string, isGroupedByBuilding: boolean): Section {
  const text = heading.replace(ADDRESS_SUFFIX, '');
  const building = findLabelledBuilding(text);
  if (building) return { building };
  if (FOOTNOTE.test(text)) return {};
  if (/\bsummary\b/i.test(text)) return { isSummary: true };
  const floor = /floor|level/i.test(text) ? parseFloor(text) : null;
  if (floor !== null) return { floor };
  const occupancy = parseOccupancy(text);
  if (occupancy) return { occupancy };
  if (/[:=]|\b(residents|tenants|units|floor|roll|roster|report|directory|list)\b/i.test(text)) {
    return {};
  }
  const isBuilding = isGroupedByBuilding || hasBuildingWord(text) || hasAddress(heading);
  return isBuilding ? { building: text } : {};
}

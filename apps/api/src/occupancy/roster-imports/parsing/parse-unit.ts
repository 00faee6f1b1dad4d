import { getBuildingKey } from '@foyer/contracts/building-name';
import { MAX_NAME_LENGTH } from '@foyer/contracts/common';
import type { RosterUnit } from '@foyer/contracts/roster-imports';
import { createUnitSchema, MAX_UNIT_LABEL_LENGTH } from '@foyer/contracts/units';
import type { FieldValues } from './person-columns';

export type UnitName = Pick<RosterUnit, 'building' | 'label'>;

const LABEL_PREFIX = /^(?:(?:unit|apt|apartment|flat)\b[.:]? ?(?:no\b\.?|#)?|#) ?(?=\S)/i;

/** "Cedar, Apt 12" and "Cedar - 12" name a building in any column. "C-12" may be a whole label. */
const EXPLICIT_COMBINATIONS = [
  /^(.+?)[ ,/–-]+(?:(?:unit|apt|apartment|flat)\b\.? ?#?|#) ?(\S+)$/i,
  /^(.*\p{L}{3}.*?)(?: [-–/] |, )(\S*\d\S*)$/u,
];
const ALL_COMBINATIONS = [...EXPLICIT_COMBINATIONS, /^(.+?) ?[-–/:] ?(\S+)$/, /^(.+) (\S+)$/];

export function parseUnitName(values: FieldValues): UnitName {
  const building = values.building?.join(' ').replaceAll('\n', ' ');
  const [cell = ''] = values.buildingAndUnit ?? values.unit ?? [];
  const text = cell.replaceAll('\n', ' ').replace(LABEL_PREFIX, '');
  const patterns = values.buildingAndUnit ? ALL_COMBINATIONS : EXPLICIT_COMBINATIONS;
  const [, prefix = '', label = text] = patterns.find((item) => item.test(text))?.exec(text) ?? [];
  // Beside a different building, as in "Loft - 1", the prefix is part of the label.
  if (building && prefix && building.toLowerCase() !== prefix.toLowerCase()) {
    return { building, label: text };
  }
  return { building: building ?? prefix, label: label.replace(/^(\d+)\.0$/, '$1') };
}

/** Returns a sentence for the manager if the unit cannot be created. */
export function findUnitProblem({ building, label }: UnitName): string | undefined {
  if (label === '') return 'No unit number';
  if (
    /^\d{4}-\d\d-\d\d$|^\d\d?\/\d\d?\/\d{4}\b|^\d\d?-(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)$/i.test(
      label,
    )
  ) {
    return 'The unit number was saved as a date. Format its column as text.';
  }
  if (label.length > MAX_UNIT_LABEL_LENGTH) {
    return `The unit number is longer than ${MAX_UNIT_LABEL_LENGTH} characters`;
  }
  if (building.length > MAX_NAME_LENGTH) {
    return `The building’s name is longer than ${MAX_NAME_LENGTH} characters`;
  }
  return undefined;
}

/** "Ground" is floor 0 or 1 depending on the country, so only numbers are accepted. */
export function parseFloor(text: string): number | null {
  const match =
    /^(?:floor|level|fl?|l)?[.:]? ?([+-]?\d+)(?:[.,]0+|st|nd|rd|th)? ?(?:floor|fl?)?$/i.exec(
      text.replace('−', '-'),
    );
  return match ? (createUnitSchema.shape.floor.safeParse(Number(match[1])).data ?? null) : null;
}

/** Ignores letter case, as the unique index on units does. */
export function getUnitKey(building: string, label: string): string {
  return `${getBuildingKey(building)}\n${label.toLowerCase()}`;
}

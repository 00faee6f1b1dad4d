import type { RosterWarning } from '@foyer/contracts/roster-imports';
import { matchTitle } from './column-titles';
import { isVacancyPlaceholder } from './parse-names';
import { isContactField, isNameField, type MappedColumn } from './person-columns';
import type { SheetRow } from './sheet';

const SAMPLE_SIZE = 200;
const PEOPLE_TITLE =
  /\b(names?|residents?|tenants?|occupants?|people|persons?|members?|partners?|child|children|dependents?)\W*\d*$/i;
const OTHER_TITLE = /\b(type|plan|status|address|street|city|state|notes?|comments?|tags?)\b/i;
const WORDS_ONLY = /^\p{L}[\p{L}\p{M}\s,;&/.'’()-]{2,}$/u;
const FULL_NAME =
  /^\p{Lu}[\p{L}.'’-]*,? ([\p{Ll}&]{1,3} )*\p{Lu}|^[\p{sc=Han}\p{sc=Hangul}]{2,4}(?!\p{L})/u;
const COMBINED_LABEL = /^(\w+)[-–/](\w*\d\w*)$/;

type ColumnWarning = Pick<RosterWarning, 'summary' | 'reason' | 'correction'>;

function isMostlyMatching(cells: string[], pattern: RegExp): boolean {
  const matchCount = cells.filter((cell) => pattern.test(cell)).length;
  return matchCount > 0 && matchCount >= cells.length / 2;
}

/** Names vary from row to row, unlike the words of a category. */
function hasPeople(title: string, cells: string[]): boolean {
  const field = matchTitle(title)?.field;
  if ((field && !isNameField(field)) || OTHER_TITLE.test(title)) return false;
  const isVaried = new Set(cells).size > cells.length / 2;
  return isVaried && isMostlyMatching(cells, PEOPLE_TITLE.test(title) ? WORDS_ONLY : FULL_NAME);
}

/** The reason quotes no cell, since an ignored column may hold anything. */
function findIgnoredColumnWarning(title: string, cells: string[]): ColumnWarning | undefined {
  if (isContactField(matchTitle(title)?.field) && cells.length > 0) {
    const reason = `The contact details under “${title}” are not imported. To give them to a person, number their columns, as in “Name 2” and “Email 2”.`;
    return { summary: title, reason };
  }
  const occupiedCells = cells.filter((cell) => !isVacancyPlaceholder(cell));
  if (!hasPeople(title, occupiedCells)) return undefined;
  const reason = `The column “${title}” seems to name people, and is not imported. If they live here, read it as “Other residents”.`;
  return { summary: title, reason };
}

/** "6301-001" may be a whole label, so the manager decides. */
function findCombinedUnitWarning(title: string, cells: string[]): ColumnWarning | undefined {
  if (!isMostlyMatching(cells, COMBINED_LABEL)) return undefined;
  const example = cells.find((cell) => COMBINED_LABEL.test(cell)) ?? '';
  const [, building, label] = COMBINED_LABEL.exec(example) ?? [];
  return {
    summary: title,
    reason: `“${example}” may be building ${building}, unit ${label}. If so, read this column as “Building and unit”.`,
    correction: { title, field: 'buildingAndUnit' },
  };
}

export function listColumnWarnings(dataRows: SheetRow[], columns: MappedColumn[]): ColumnWarning[] {
  const hasBuildingColumn = columns.some(
    ({ field }) => field === 'building' || field === 'buildingAndUnit',
  );
  return columns.flatMap(({ title, field }, index) => {
    if (field !== null && (field !== 'unit' || hasBuildingColumn)) return [];
    const cells = dataRows.flatMap((row) => row.cells[index] || []).slice(0, SAMPLE_SIZE);
    const findWarning = field ? findCombinedUnitWarning : findIgnoredColumnWarning;
    return findWarning(title, cells) ?? [];
  });
}

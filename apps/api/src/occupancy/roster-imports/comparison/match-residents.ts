import { hasSameContact, normalizeName } from '#occupancy/expected-residents/resident-matching';
import type { ParsedRoster } from '../parsing/parse-roster';
import { getUnitKey } from '../parsing/parse-unit';
import type { ParsedResident, SkippedPerson } from '../parsing/roster-builder';
import type { CurrentResident } from './current-residents.repository';
import { groupByKey } from './group-by-key';
import type { UnitIndex } from './unit-index';

/** Bounds the work for a file that repeats one name, such as a company's, in every row. */
const MAX_NAMESAKES = 10;

export type FileRow = ParsedResident & Partial<Pick<SkippedPerson, 'skipReason'>>;

export interface ResidentMatch {
  person: CurrentResident;
  /** The row that names the person in their own unit. */
  row: FileRow | undefined;
}

export interface TransferMatch {
  person: CurrentResident;
  row: ParsedResident;
}

export function listNames({ displayName, listing }: CurrentResident): string[] {
  return [...new Set([displayName, listing?.displayName ?? displayName])];
}

export function hasSharedContact({ account, listing }: CurrentResident, row: FileRow): boolean {
  return hasSameContact(row, account) || hasSameContact(row, listing);
}

function findRowByName(person: CurrentResident, rows: FileRow[]): FileRow | undefined {
  const names = listNames(person);
  // Most names are spelled as last month, and normalizing every one would dominate a preview's time.
  const exactRow = rows.find((row) => !row.skipReason && names.includes(row.displayName));
  if (exactRow) return exactRow;
  const normalizedNames = names.map(normalizeName);
  return rows.find((row) => normalizedNames.includes(normalizeName(row.displayName)));
}

/**
 * Finds each person in their own unit: by name, or else by the contact details of their account. A
 * row that lists them as a resident outranks one of an earlier lease.
 */
export function matchResidents(
  roster: ParsedRoster,
  people: CurrentResident[],
  unitIndex: UnitIndex,
): ResidentMatch[] {
  const rowsByUnitKey = groupByKey<FileRow>([...roster.residents, ...roster.skippedPeople], (row) =>
    getUnitKey(row.building, row.unitLabel),
  );
  return people.map((person) => {
    const { building, unitLabel } = person;
    const rowsWithoutBuilding = unitIndex.hasExactMatch('', unitLabel)
      ? undefined
      : rowsByUnitKey.get(getUnitKey('', unitLabel));
    const rows = rowsByUnitKey.get(getUnitKey(building, unitLabel)) ?? rowsWithoutBuilding ?? [];
    const row =
      findRowByName(person, rows) ?? rows.find((item) => hasSameContact(item, person.account));
    return { person, row };
  });
}

function isPossibleTransfer(
  { person, row: ownRow }: ResidentMatch,
  row: ParsedResident,
  isCovered: boolean,
): boolean {
  const isLeaving = ownRow ? Boolean(ownRow.skipReason ?? ownRow.moveOut) : isCovered;
  if (hasSharedContact(person, row)) return isLeaving || !ownRow || row.moveInDate !== null;
  const hasOtherEmail = row.email && (person.listing?.email ?? person.account?.email);
  return isLeaving && !hasOtherEmail;
}

/** Pairs a row that is new to its unit with a namesake elsewhere, if neither has another candidate. */
export function matchTransfers(
  matches: ResidentMatch[],
  newRows: ParsedResident[],
  isCovered: (person: CurrentResident) => boolean,
): TransferMatch[] {
  if (matches.length === 0 || newRows.length === 0) return [];
  const rowsByName = groupByKey(newRows, (row) => normalizeName(row.displayName));
  const pairs = matches.flatMap((match) => {
    const { person } = match;
    return [...new Set(listNames(person).map(normalizeName))]
      .flatMap((name) => rowsByName.get(name)?.slice(0, MAX_NAMESAKES) ?? [])
      .filter((row) => isPossibleTransfer(match, row, isCovered(person)))
      .map((row) => ({ person, row }));
  });
  const pairCounts = new Map<object, number>();
  for (const side of pairs.flatMap(({ person, row }) => [person, row])) {
    pairCounts.set(side, (pairCounts.get(side) ?? 0) + 1);
  }
  return pairs.filter(
    ({ person, row }) => pairCounts.get(person) === 1 && pairCounts.get(row) === 1,
  );
}

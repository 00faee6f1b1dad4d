import type {
  RosterPreview,
  RosterQuestion,
  SkippedRow,
  SkipReason,
} from '@foyer/contracts/roster-imports';
import type { StatusLookup } from '../expected-residents/known-residents.service';
import type { ParsedRoster } from './parsing/parse-roster';
import { type ParsedResident, summarizeRow } from './parsing/roster-builder';
import type { UnitIndex } from './unit-index';

const MOVED_OUT: SkipReason = { code: 'moved_out', reason: 'Already moved out in Foyer' };
const AMBIGUOUS_UNIT: SkipReason = {
  code: 'ambiguous_unit',
  reason: 'Several buildings have this unit number, and the row names none',
};

export interface CommunityRoster {
  unitIndex: UnitIndex;
  getStatus: StatusLookup;
}

function createSkippedRow(resident: ParsedResident, skipReason: SkipReason): SkippedRow {
  const { building, unitLabel, displayName, location } = resident;
  const summary = summarizeRow({ building, label: unitLabel }, [displayName]);
  return { ...location, summary, ...skipReason };
}

/** A unit without a building may be an existing one, or have the same label in another building. */
function listBuildingQuestions({ units }: ParsedRoster, unitIndex: UnitIndex): RosterQuestion[] {
  for (const { building, label } of units) {
    const [candidate] = unitIndex.findCandidates(building, label);
    if (!candidate || unitIndex.hasExactMatch(building, label)) continue;
    const reason = `The file gives no building for unit ${label}, and ${candidate.building} already has a unit with that number. Enter the building’s name, or confirm that these are the same units.`;
    return [{ code: 'building_required', reason }];
  }
  return [];
}

/** Compares a file with the community's units and residents. */
export function createPreview(
  roster: ParsedRoster,
  { unitIndex, getStatus }: CommunityRoster,
  matchByLabel = false,
): RosterPreview {
  const residents: RosterPreview['residents'] = [];
  const skippedRows: SkippedRow[] = [];
  for (const resident of roster.residents) {
    const { building, unitLabel } = resident;
    const [unit, otherUnit] = unitIndex.findCandidates(building, unitLabel);
    const status = unit ? getStatus({ unitId: unit.id, ...resident }) : 'new';
    if (otherUnit) skippedRows.push(createSkippedRow(resident, AMBIGUOUS_UNIT));
    else if (status === 'moved_out') skippedRows.push(createSkippedRow(resident, MOVED_OUT));
    else
      residents.push({ ...resident, isNew: status === 'new' });
  }

  return {
    columns: roster.columns,
    units: roster.units.map(({ building, label, floor }) => ({
      building,
      label,
      floor,
      isNew: unitIndex.findCandidates(building, label).length === 0,
    })),
    residents,
    skippedRows: [...skippedRows, ...roster.skippedRows],
    warnings: roster.warnings,
    hasAmbiguousDate: roster.hasAmbiguousDate,
    questions: [
      ...roster.questions,
      ...(matchByLabel ? [] : listBuildingQuestions(roster, unitIndex)),
    ],
  };
}

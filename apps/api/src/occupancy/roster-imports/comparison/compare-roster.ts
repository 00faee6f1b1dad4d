import type {
  RosterOptions,
  RosterPreview,
  RosterQuestion,
  SkippedRow,
} from '@foyer/contracts/roster-imports';
import type { ParsedRoster } from '../parsing/parse-roster';
import { summarizeRow } from '../parsing/roster-builder';
import { type BuildingRename, resolveBuildingNames } from './building-names';
import { ChangeFinder } from './change-finder';
import { createChangeList } from './change-list';
import type { CommunityRoster } from './community-roster';
import type { CurrentResident } from './current-residents.repository';
import type { ProposedChange } from './proposed-change';
import type { UnitIndex } from './unit-index';

const SKIP_REASONS = {
  moved_out: 'Already moved out in Foyer',
  ambiguous_unit: 'Several buildings have this unit number, and the row names none',
};

export interface RosterComparison {
  preview: RosterPreview;
  changes: ProposedChange[];
  renames: BuildingRename[];
  /** The people who live in the buildings that the file covers. */
  coveredPeople: CurrentResident[];
  timeZone: string;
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

function createRenameQuestion({ nameInFile, currentName }: BuildingRename): RosterQuestion {
  const reason = currentName
    ? `${nameInFile} in this file looks like ${currentName} in Foyer. Say whether they are the same building.`
    : `${nameInFile} in this file looks like your units without a building. Say whether they are the same.`;
  return { code: 'building_renamed', reason };
}

/** Compares a file with the community's units and residents. */
export function compareRoster(
  parsedRoster: ParsedRoster,
  community: CommunityRoster,
  options: RosterOptions,
): RosterComparison {
  const { unitIndex } = community;
  const { roster, renames } = resolveBuildingNames(parsedRoster, community, options);
  const finder = new ChangeFinder(roster, community, options.rejectedTransferIds);
  const { changes, warnings, unknownRows } = finder.findChanges();

  const residents: RosterPreview['residents'] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of roster.residents) {
    const status = unknownRows.has(row) ? community.getRowStatus(row) : 'listed';
    if (status === 'new' || status === 'listed') {
      residents.push({ ...row, isNew: status === 'new' });
      continue;
    }
    const summary = summarizeRow({ building: row.building, label: row.unitLabel }, [
      row.displayName,
    ]);
    skippedRows.push({ ...row.location, summary, code: status, reason: SKIP_REASONS[status] });
  }

  const units = roster.units.map((unit) => ({
    ...unit,
    isNew: unitIndex.findCandidates(unit.building, unit.label).length === 0,
  }));
  // Splitting labels that Foyer already has whole would duplicate their units.
  const hasKnownUnit = units.some((unit) => !unit.isNew);
  const fileWarnings = roster.warnings.filter(({ correction }) => !(correction && hasKnownUnit));

  const preview = {
    columns: roster.columns,
    units,
    residents,
    ...createChangeList(changes, community.residents),
    renamedBuildings: renames,
    skippedRows: [...skippedRows, ...roster.skippedRows],
    warnings: [...fileWarnings, ...warnings],
    hasAmbiguousDate: roster.hasAmbiguousDate,
    questions: [
      ...roster.questions,
      ...(options.matchByLabel ? [] : listBuildingQuestions(roster, unitIndex)),
      ...renames.filter(({ action }) => !action).map(createRenameQuestion),
    ],
  };
  const coveredPeople = community.residents.filter((person) => finder.isCovered(person));
  return { preview, changes, renames, coveredPeople, timeZone: community.time.timeZone };
}

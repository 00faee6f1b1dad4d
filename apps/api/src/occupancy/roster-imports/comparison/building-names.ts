import { getBuildingKey } from '@foyer/contracts/building-name';
import type {
  BuildingAnswer,
  RenamedBuilding,
  RosterOptions,
  RosterResident,
} from '@foyer/contracts/roster-imports';
import { normalizeName } from '#occupancy/expected-residents/resident-matching';
import type { ParsedRoster } from '../parsing/parse-roster';
import type { UnitName } from '../parsing/parse-unit';
import { groupByKey } from './group-by-key';

const MIN_RESIDENT_SHARE = 0.5;
const MIN_LABEL_SHARE = 0.8;
const MIN_LABEL_COUNT = 3;

export type BuildingRename = RenamedBuilding & Partial<Pick<BuildingAnswer, 'action'>>;

interface Contents {
  units: UnitName[];
  residents: Pick<RosterResident, 'building' | 'unitLabel' | 'displayName'>[];
}

interface BuildingProfile {
  name: string;
  labels: Set<string>;
  residentKeys: Set<string>;
}

function getRowBuildingKey({ building }: { building: string }): string {
  return getBuildingKey(building);
}

/** Describes each building of `contents` that `otherContents` lacks. */
function listUnmatchedBuildings(contents: Contents, otherContents: Contents): BuildingProfile[] {
  const otherKeys = new Set(otherContents.units.map(getRowBuildingKey));
  const residentsByKey = groupByKey(contents.residents, getRowBuildingKey);
  return [...groupByKey(contents.units, getRowBuildingKey)]
    .filter(([key]) => !otherKeys.has(key))
    .map(([key, units]) => ({
      name: units[0]?.building ?? '',
      labels: new Set(units.map(({ label }) => label.toLowerCase())),
      residentKeys: new Set(
        residentsByKey
          .get(key)
          ?.map(
            ({ unitLabel, displayName }) =>
              `${unitLabel.toLowerCase()}\n${normalizeName(displayName)}`,
          ),
      ),
    }));
}

function countShared(first: Set<string>, second: Set<string>): number {
  return [...first].filter((value) => second.has(value)).length;
}

/** Twin towers have the same labels, so those count only where one side has no residents. */
function isSameBuilding(first: BuildingProfile, second: BuildingProfile): boolean {
  const residentCount = Math.min(first.residentKeys.size, second.residentKeys.size);
  if (residentCount > 0) {
    return (
      countShared(first.residentKeys, second.residentKeys) >= residentCount * MIN_RESIDENT_SHARE
    );
  }
  const labelCount = Math.max(first.labels.size, second.labels.size, MIN_LABEL_COUNT);
  return countShared(first.labels, second.labels) >= labelCount * MIN_LABEL_SHARE;
}

function findRenames(
  roster: Contents,
  community: Contents,
  options: RosterOptions,
): BuildingRename[] {
  const missingBuildings = new Set(listUnmatchedBuildings(community, roster));
  return listUnmatchedBuildings(roster, community).flatMap((building) => {
    if (building.name === '') return [];
    // A building with residents comes first, because theirs is the stronger evidence.
    const [match] = [...missingBuildings]
      .filter((candidate) => isSameBuilding(building, candidate))
      .sort((first, second) => second.residentKeys.size - first.residentKeys.size);
    if (!match) return [];
    missingBuildings.delete(match);
    const answer = options.buildings?.find(
      ({ nameInFile }) => getBuildingKey(nameInFile) === getBuildingKey(building.name),
    );
    return { nameInFile: building.name, currentName: match.name, action: answer?.action };
  });
}

function replaceNames(roster: ParsedRoster, nameByKey: Map<string, string>): ParsedRoster {
  if (nameByKey.size === 0) return roster;
  function replaceName<Row extends { building: string }>(row: Row): Row {
    return { ...row, building: nameByKey.get(getRowBuildingKey(row)) ?? row.building };
  }
  return {
    ...roster,
    units: roster.units.map(replaceName),
    residents: roster.residents.map(replaceName),
    skippedPeople: roster.skippedPeople.map(replaceName),
  };
}

/**
 * Gives the file's buildings the names that they have in Foyer. A suspected rename counts as one
 * unless `options.buildings` says to add the building.
 */
export function resolveBuildingNames(
  parsedRoster: ParsedRoster,
  community: Contents & { nameByAliasKey: Map<string, string> },
  options: RosterOptions,
): { roster: ParsedRoster; renames: BuildingRename[] } {
  const communityKeys = new Set(community.units.map(getRowBuildingKey));
  const fileKeys = new Set(parsedRoster.units.map(getRowBuildingKey));
  // A name that a building has now is no alias, and a file with both names means two buildings.
  const aliases = [...community.nameByAliasKey].filter(
    ([aliasKey, name]) => !communityKeys.has(aliasKey) && !fileKeys.has(getBuildingKey(name)),
  );
  const roster = replaceNames(parsedRoster, new Map(aliases));
  const renames = findRenames(roster, community, options);
  const currentNames = renames
    .filter(({ action }) => action !== 'add')
    .map(({ nameInFile, currentName }) => [getBuildingKey(nameInFile), currentName] as const);
  return { roster: replaceNames(roster, new Map(currentNames)), renames };
}

import type { RosterChange, RosterChangeList } from '@foyer/contracts/roster-changes';
import type { CurrentResident } from './current-residents.repository';
import { groupByKey } from './group-by-key';
import type { ProposedChange } from './proposed-change';

const LARGE_SHARE = 0.25;
const MIN_COMMUNITY_MOVE_OUTS = 3;
/** In a small building, one family is a large share. */
const MIN_BUILDING_MOVE_OUTS = 8;

const collator = new Intl.Collator('en', { numeric: true });

function findRemovalWarning(leavers: CurrentResident[], people: CurrentResident[]): string | null {
  if (leavers.length >= Math.max(MIN_COMMUNITY_MOVE_OUTS, people.length * LARGE_SHARE)) {
    return `This roster would move out ${leavers.length} of your ${people.length} residents. Check that it is complete and up to date.`;
  }
  const peopleByBuilding = groupByKey(people, (person) => person.building);
  for (const [building, { length }] of groupByKey(leavers, (person) => person.building)) {
    const residentCount = peopleByBuilding.get(building)?.length ?? 0;
    if (length >= Math.max(MIN_BUILDING_MOVE_OUTS, residentCount * LARGE_SHARE)) {
      return `This roster would move out ${length} of the ${residentCount} residents of one building. Check that it is complete and up to date.`;
    }
  }
  return null;
}

function compareChanges(first: RosterChange, second: RosterChange): number {
  return (
    collator.compare(first.building, second.building) ||
    collator.compare(first.unitLabel, second.unitLabel) ||
    collator.compare(first.displayName, second.displayName)
  );
}

/** Under a removal warning, no move-out is preselected. `people` is every current resident. */
export function createChangeList(
  changes: ProposedChange[],
  people: CurrentResident[],
): RosterChangeList {
  const moveOuts = changes.filter(({ proposal }) => proposal.action.kind === 'move_out');
  const removalWarning = findRemovalWarning(
    moveOuts.map(({ person }) => person),
    people,
  );
  const items = changes.map(
    ({ id, person, proposal: { action, isPreselected, ...description } }) => ({
      id,
      kind: action.kind,
      displayName: person.displayName,
      building: person.building,
      unitLabel: person.unitLabel,
      ...description,
      isPreselected: isPreselected && !(removalWarning && action.kind === 'move_out'),
    }),
  );
  return { changes: items.sort(compareChanges), removalWarning };
}

import type { StatusLookup } from '#occupancy/expected-residents/known-residents.service';
import type { ResidentStatus } from '#occupancy/expected-residents/resident-matching';
import type { ParsedResident } from '../parsing/roster-builder';
import type { CurrentResident } from './current-residents.repository';
import type { CommunityTime } from './proposals';
import { type ExistingUnit, UnitIndex } from './unit-index';

/** What Foyer holds about a community's units and residents at one moment. */
export class CommunityRoster {
  readonly unitIndex: UnitIndex;

  constructor(
    readonly time: CommunityTime,
    readonly units: ExistingUnit[],
    readonly residents: CurrentResident[],
    readonly nameByAliasKey: Map<string, string>,
    private readonly getStatus: StatusLookup,
  ) {
    this.unitIndex = new UnitIndex(units);
  }

  getRowStatus(row: ParsedResident): ResidentStatus | 'ambiguous_unit' {
    const [unit, otherUnit] = this.unitIndex.findCandidates(row.building, row.unitLabel);
    if (otherUnit) return 'ambiguous_unit';
    return unit ? this.getStatus({ ...row, unitId: unit.id }) : 'new';
  }
}

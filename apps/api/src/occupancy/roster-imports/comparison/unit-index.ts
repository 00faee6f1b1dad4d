import { createConflictError } from '#platform/errors/api-error';
import { getUnitKey, type UnitName } from '../parsing/parse-unit';
import { groupByKey } from './group-by-key';

export interface ExistingUnit extends UnitName {
  id: string;
}

/** Finds the community's units by the building and label that a file gives. */
export class UnitIndex {
  private readonly unitByKey: Map<string, ExistingUnit>;
  private readonly unitsByLabel: Map<string, ExistingUnit[]>;

  constructor(units: ExistingUnit[]) {
    this.unitByKey = new Map(units.map((unit) => [getUnitKey(unit.building, unit.label), unit]));
    this.unitsByLabel = groupByKey(units, ({ label }) => label.toLowerCase());
  }

  hasExactMatch(building: string, label: string): boolean {
    return this.unitByKey.has(getUnitKey(building, label));
  }

  /** For a unit of the file, once the import has added the missing ones. */
  getUnitId(building: string, label: string): string {
    const [unit] = this.findCandidates(building, label);
    if (unit) return unit.id;
    // PostgreSQL and JavaScript disagree on the lowercase form of a few letters, such as İ.
    const reason = `${building} ${label} differs from another unit only by capital letters. Spell both the same way.`;
    throw createConflictError('duplicate_unit', reason.trim());
  }

  /** The exact match or, for an empty `building`, the unit with `label` in each building. */
  findCandidates(building: string, label: string): ExistingUnit[] {
    const exactMatch = this.unitByKey.get(getUnitKey(building, label));
    if (exactMatch) return [exactMatch];
    return building ? [] : (this.unitsByLabel.get(label.toLowerCase()) ?? []);
  }
}

import { getUnitKey, type UnitName } from './parsing/parse-unit';

interface ExistingUnit extends UnitName {
  id: string;
}

/** Finds the community's units by the building and label that a file gives. */
export class UnitIndex {
  private readonly unitByKey = new Map<string, ExistingUnit>();
  private readonly unitsByLabel = new Map<string, ExistingUnit[]>();

  constructor(units: ExistingUnit[]) {
    for (const unit of units) {
      this.unitByKey.set(getUnitKey(unit.building, unit.label), unit);
      const unitsWithLabel = this.unitsByLabel.get(unit.label.toLowerCase()) ?? [];
      unitsWithLabel.push(unit);
      this.unitsByLabel.set(unit.label.toLowerCase(), unitsWithLabel);
    }
  }

  hasExactMatch(building: string, label: string): boolean {
    return this.unitByKey.has(getUnitKey(building, label));
  }

  /** The exact match or, for an empty `building`, the unit with `label` in each building. */
  findCandidates(building: string, label: string): ExistingUnit[] {
    const exactMatch = this.unitByKey.get(getUnitKey(building, label));
    if (exactMatch) return [exactMatch];
    return building ? [] : (this.unitsByLabel.get(label.toLowerCase()) ?? []);
  }
}

import { getBuildingKey } from '@foyer/contracts/building-name';
import type { Building } from '@foyer/contracts/buildings';

export interface BuildingWithUsage extends Building {
  /** Whether a door in service is limited to the building. */
  hasDoor: boolean;
  hasRoute: boolean;
}

/** Finds a community's buildings by name, whatever its letter case and spacing. */
export class BuildingIndex {
  // Migrated buildings can differ in spacing alone, so an exact name takes precedence over its key.
  private readonly buildingByName = new Map<string, BuildingWithUsage>();
  private readonly buildingByKey = new Map<string, BuildingWithUsage>();

  constructor(buildings: BuildingWithUsage[]) {
    for (const building of buildings) this.addBuilding(building);
  }

  addBuilding(building: BuildingWithUsage): void {
    this.buildingByName.set(building.name, building);
    this.buildingByKey.set(getBuildingKey(building.name), building);
  }

  findBuilding(name: string): BuildingWithUsage | undefined {
    return this.buildingByName.get(name) ?? this.buildingByKey.get(getBuildingKey(name));
  }

  getBuilding(name: string): BuildingWithUsage {
    const building = this.findBuilding(name);
    if (!building) throw new RangeError(`name must match an indexed building, got "${name}"`);
    return building;
  }
}

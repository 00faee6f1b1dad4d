export const BUILDING_NAME_REQUIRED_MESSAGE = 'Enter the building’s name';

export function normalizeBuildingName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Names with the same key refer to one building. */
export function getBuildingKey(name: string): string {
  return normalizeBuildingName(name).toLowerCase();
}

import type { Unit } from '@foyer/contracts/units';
import { and, arrayContains, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { units } from './units.tables';

export interface DirectionsAuthor {
  unitId: string;
  membershipId: string;
}

const NO_RESIDENT_EDITS = { managementDirectionsText: null, directionsAuthorIds: [] };

export async function updateResidentDirections(
  { orm }: Executor,
  { unitId, membershipId }: DirectionsAuthor,
  directionsText: string,
): Promise<Unit> {
  const otherAuthorIds = sql`array_remove(${units.directionsAuthorIds}, ${membershipId})`;
  const rows = await orm
    .update(units)
    .set({
      directionsText,
      managementDirectionsText: sql`coalesce(${units.managementDirectionsText}, ${units.directionsText})`,
      directionsAuthorIds: sql`array_append(${otherAuthorIds}, ${membershipId})`,
    })
    .where(eq(units.id, unitId))
    .returning();
  return getOnlyRow(rows);
}

/** Call before management's `newText` replaces directionsText. Unchanged text keeps its authors. */
export async function clearDirectionsAuthors(
  { orm }: Executor,
  unitId: string,
  newText: string,
): Promise<void> {
  await orm
    .update(units)
    .set(NO_RESIDENT_EDITS)
    .where(and(eq(units.id, unitId), ne(units.directionsText, newText)));
}

/** Returns the unit if the member had edited its directions. */
export async function restoreManagementDirections(
  { orm }: Executor,
  unitId: string,
  membershipId: string,
): Promise<Unit | undefined> {
  const [unit] = await orm
    .update(units)
    .set({ ...NO_RESIDENT_EDITS, directionsText: sql`${units.managementDirectionsText}` })
    .where(and(eq(units.id, unitId), arrayContains(units.directionsAuthorIds, [membershipId])))
    .returning();
  return unit;
}

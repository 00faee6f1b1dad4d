import type { Unit } from '@foyer/contracts/units';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { units } from './units.tables';

const hasId = eq(units.id, sql.placeholder('unitId'));
const authorId = sql`${sql.placeholder('membershipId')}::uuid`;
const NO_RESIDENT_EDITS = { managementDirectionsText: null, directionsAuthorIds: [] };

const residentEditQuery = prepareQuery('update_resident_directions', (orm) =>
  orm
    .update(units)
    .set({
      directionsText: createValuePlaceholder('directionsText'),
      managementDirectionsText: sql`coalesce(${units.managementDirectionsText}, ${units.directionsText})`,
      directionsAuthorIds: sql`array_remove(${units.directionsAuthorIds}, ${authorId}) || ${authorId}`,
    })
    .where(hasId)
    .returning(),
);

export async function updateResidentDirections(
  executor: Executor,
  edit: { unitId: string; membershipId: string; directionsText: string },
): Promise<Unit> {
  return getOnlyRow(await residentEditQuery(executor).execute(edit));
}

const clearAuthorsQuery = prepareQuery('clear_directions_authors', (orm) =>
  orm
    .update(units)
    .set(NO_RESIDENT_EDITS)
    .where(and(hasId, ne(units.directionsText, sql.placeholder('newText')))),
);

/** Call before management's `newText` replaces directionsText. Unchanged text keeps its authors. */
export async function clearDirectionsAuthors(
  executor: Executor,
  unitId: string,
  newText: string,
): Promise<void> {
  await clearAuthorsQuery(executor).execute({ unitId, newText });
}

const restoreQuery = prepareQuery('restore_management_directions', (orm) =>
  orm
    .update(units)
    .set({ ...NO_RESIDENT_EDITS, directionsText: sql`${units.managementDirectionsText}` })
    .where(and(hasId, sql`${authorId} = any(${units.directionsAuthorIds})`))
    .returning(),
);

/** Returns the unit if the member had edited its directions. */
export async function restoreManagementDirections(
  executor: Executor,
  unitId: string,
  membershipId: string,
): Promise<Unit | undefined> {
  const [unit] = await restoreQuery(executor).execute({ unitId, membershipId });
  return unit;
}

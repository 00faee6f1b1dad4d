import { and, eq, inArray } from 'drizzle-orm';
import type { ErasedPerson } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { pointsEntries } from './points.tables';

/** A manager's note may name the resident. The deltas stay, so that they sum to the balance. */
export async function redactAdjustmentNotes(
  { orm }: Executor,
  { membershipIds }: ErasedPerson,
): Promise<void> {
  await orm
    .update(pointsEntries)
    .set({ description: '' })
    .where(
      and(inArray(pointsEntries.membershipId, membershipIds), eq(pointsEntries.reason, 'adjust')),
    );
}

import { and, eq } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { pointsEntries } from './points.tables';

const redactNotesQuery = prepareQuery('redact_adjustment_notes', (orm) =>
  orm
    .update(pointsEntries)
    .set({ description: '' })
    .where(
      and(isAnyOf(pointsEntries.membershipId, 'membershipIds'), eq(pointsEntries.reason, 'adjust')),
    ),
);

/** A manager's note may name the resident. The deltas stay, so that they sum to the balance. */
export async function redactAdjustmentNotes(
  executor: Executor,
  account: DeletedAccount,
): Promise<void> {
  await redactNotesQuery(executor).execute(account);
}

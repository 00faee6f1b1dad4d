import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { isAnyOf } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import type { DeletedAccount } from '../users/users.service';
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

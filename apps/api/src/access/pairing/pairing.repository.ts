import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type PairingCodeRow, pairingCodes } from './pairing.tables';

const upsertCodeQuery = prepareQuery('upsert_pairing_code', (orm) => {
  const placeholders = createRowPlaceholders(pairingCodes);
  return orm
    .insert(pairingCodes)
    .values(placeholders)
    .onConflictDoUpdate({ target: pairingCodes.targetId, set: placeholders });
});

export async function upsertCode(executor: Executor, row: PairingCodeRow): Promise<void> {
  await upsertCodeQuery(executor).execute(row);
}

const claimCodeQuery = prepareQuery('claim_pairing_code', (orm) =>
  orm
    .delete(pairingCodes)
    .where(
      and(
        eq(pairingCodes.codeHash, sql.placeholder('codeHash')),
        eq(pairingCodes.targetKind, sql.placeholder('targetKind')),
        gt(pairingCodes.expiresAt, sql.placeholder('now')),
      ),
    )
    .returning(),
);

/** Deletes and returns the code, unless it is missing or expired. */
export async function claimCode(
  executor: Executor,
  code: Pick<PairingCodeRow, 'targetKind' | 'codeHash'>,
  now: Date,
): Promise<PairingCodeRow | undefined> {
  const [row] = await claimCodeQuery(executor).execute({ ...code, now });
  return row;
}

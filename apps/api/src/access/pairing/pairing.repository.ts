import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { type PairingCodeRow, pairingCodes } from './pairing.tables';

export async function upsertCode({ orm }: Executor, row: PairingCodeRow): Promise<void> {
  await orm
    .insert(pairingCodes)
    .values(row)
    .onConflictDoUpdate({ target: pairingCodes.targetId, set: row });
}

/** Deletes and returns the code, unless it is missing or expired. */
export async function claimCode(
  { orm }: Executor,
  { targetKind, codeHash }: Pick<PairingCodeRow, 'targetKind' | 'codeHash'>,
  now: Date,
): Promise<PairingCodeRow | undefined> {
  const [row] = await orm
    .delete(pairingCodes)
    .where(
      and(
        eq(pairingCodes.codeHash, codeHash),
        eq(pairingCodes.targetKind, targetKind),
        gt(pairingCodes.expiresAt, now),
      ),
    )
    .returning();
  return row;
}

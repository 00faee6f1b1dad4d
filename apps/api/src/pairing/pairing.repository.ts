import { and, eq, gt } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { type PairingCodeRow, pairingCodes } from './pairing.tables';

export async function upsertCode({ orm }: Executor, values: PairingCodeRow): Promise<void> {
  await orm
    .insert(pairingCodes)
    .values(values)
    .onConflictDoUpdate({ target: pairingCodes.targetId, set: values });
}

/** Deletes and returns the code, unless it is missing or expired. */
export async function claimCode(
  { orm }: Executor,
  code: Pick<PairingCodeRow, 'targetKind' | 'codeHash'>,
  now: Date,
): Promise<PairingCodeRow | undefined> {
  const [row] = await orm
    .delete(pairingCodes)
    .where(
      and(
        eq(pairingCodes.codeHash, code.codeHash),
        eq(pairingCodes.targetKind, code.targetKind),
        gt(pairingCodes.expiresAt, now),
      ),
    )
    .returning();
  return row;
}

export async function deleteCode({ orm }: Executor, targetId: string): Promise<void> {
  await orm.delete(pairingCodes).where(eq(pairingCodes.targetId, targetId));
}

import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { signInCodes } from './auth.tables';

export async function upsertCode(
  { orm }: Executor,
  values: typeof signInCodes.$inferInsert,
): Promise<void> {
  await orm
    .insert(signInCodes)
    .values(values)
    .onConflictDoUpdate({ target: signInCodes.identifier, set: values });
}

/** Counts one attempt, and returns the code's hash unless the code is missing, expired or void. */
export async function claimAttempt(
  { orm }: Executor,
  { identifier, maxAttempts, now }: { identifier: string; maxAttempts: number; now: Date },
): Promise<string | undefined> {
  const [row] = await orm
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.identifier, identifier),
        lt(signInCodes.attemptCount, maxAttempts),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .returning({ codeHash: signInCodes.codeHash });
  return row?.codeHash;
}

export async function deleteCode({ orm }: Executor, identifier: string): Promise<void> {
  await orm.delete(signInCodes).where(eq(signInCodes.identifier, identifier));
}

export async function deleteExpiredCodes({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

import { and, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import type { DeletedAccount } from '../users/users.service';
import { signInCodes } from './auth.tables';
import { MAX_ATTEMPTS_PER_CODE } from './sign-in-limits';

export async function upsertCode(
  { orm }: Executor,
  row: typeof signInCodes.$inferSelect,
): Promise<void> {
  await orm
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.identifier, set: row });
}

/** Returns whether the code is valid. A wrong code uses one attempt, and the right one uses all. */
export async function consumeCode(
  { orm }: Executor,
  { identifier, codeHash, now }: { identifier: string; codeHash: string; now: Date },
): Promise<boolean> {
  const isCorrect = sql<boolean>`${signInCodes.codeHash} = ${codeHash}`;
  const [row] = await orm
    .update(signInCodes)
    .set({
      attemptCount: sql`case when ${isCorrect} then ${MAX_ATTEMPTS_PER_CODE}
        else ${signInCodes.attemptCount} + 1 end`,
    })
    .where(
      and(
        eq(signInCodes.identifier, identifier),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .returning({ isCorrect });
  return row?.isCorrect ?? false;
}

export async function deleteAccountCodes(
  { orm }: Executor,
  { email, phone }: DeletedAccount,
): Promise<void> {
  const identifiers = [email, phone].filter((identifier) => identifier !== null);
  await orm.delete(signInCodes).where(inArray(signInCodes.identifier, identifiers));
}

export async function deleteExpiredCodes({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

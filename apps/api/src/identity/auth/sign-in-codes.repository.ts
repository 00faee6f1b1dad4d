import { and, eq, gt, gte, inArray, lt, lte, or, type SQL, sql } from 'drizzle-orm';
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

interface CodeAttempt {
  identifier: string;
  codeHash: string;
  now: Date;
}

function isUnexpiredCode({ identifier, now }: CodeAttempt): SQL | undefined {
  return and(eq(signInCodes.identifier, identifier), gt(signInCodes.expiresAt, now));
}

/** Returns false when the identifier has no short code with attempts left. */
export async function countAttempt({ orm }: Executor, attempt: CodeAttempt): Promise<boolean> {
  const { rowCount } = await orm
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(isUnexpiredCode(attempt), lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE)));
  return rowCount === 1;
}

export async function isCodeExhausted({ orm }: Executor, attempt: CodeAttempt): Promise<boolean> {
  const hasNoAttemptsLeft = gte(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE);
  return (await orm.$count(signInCodes, and(isUnexpiredCode(attempt), hasNoAttemptsLeft))) > 0;
}

/** Returns whether `attempt` matched the short or the long code. */
export async function deleteMatchingCode(
  { orm }: Executor,
  attempt: CodeAttempt,
): Promise<boolean> {
  const { codeHash } = attempt;
  const isMatch = or(eq(signInCodes.codeHash, codeHash), eq(signInCodes.longCodeHash, codeHash));
  const { rowCount } = await orm.delete(signInCodes).where(and(isUnexpiredCode(attempt), isMatch));
  return rowCount === 1;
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

import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import type { DeletedAccount } from '../users/users.service';
import { signInCodes } from './auth.tables';
import { MAX_ATTEMPTS_PER_CODE } from './sign-in-limits';

const upsertCodeQuery = prepareQuery('upsert_sign_in_code', (orm) => {
  const placeholders = createRowPlaceholders(signInCodes);
  return orm
    .insert(signInCodes)
    .values(placeholders)
    .onConflictDoUpdate({ target: signInCodes.identifier, set: placeholders });
});

export async function upsertCode(
  executor: Executor,
  row: typeof signInCodes.$inferSelect,
): Promise<void> {
  await upsertCodeQuery(executor).execute(row);
}

const consumeCodeQuery = prepareQuery('consume_sign_in_code', (orm) => {
  const isCorrect = sql<boolean>`${signInCodes.codeHash} = ${sql.placeholder('codeHash')}`;
  return orm
    .update(signInCodes)
    .set({
      attemptCount: sql`case when ${isCorrect} then ${MAX_ATTEMPTS_PER_CODE}
        else ${signInCodes.attemptCount} + 1 end`,
    })
    .where(
      and(
        eq(signInCodes.identifier, sql.placeholder('identifier')),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, sql.placeholder('now')),
      ),
    )
    .returning({ isCorrect });
});

/** Returns whether the code is valid. A wrong code uses one attempt, and the right one uses all. */
export async function consumeCode(
  executor: Executor,
  attempt: { identifier: string; codeHash: string; now: Date },
): Promise<boolean> {
  const [row] = await consumeCodeQuery(executor).execute(attempt);
  return row?.isCorrect ?? false;
}

const deleteAccountCodesQuery = prepareQuery('delete_account_sign_in_codes', (orm) =>
  orm
    .delete(signInCodes)
    .where(
      or(
        eq(signInCodes.identifier, sql.placeholder('email')),
        eq(signInCodes.identifier, sql.placeholder('phone')),
      ),
    ),
);

export async function deleteAccountCodes(
  executor: Executor,
  account: DeletedAccount,
): Promise<void> {
  await deleteAccountCodesQuery(executor).execute(account);
}

export async function deleteExpiredCodes({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
}

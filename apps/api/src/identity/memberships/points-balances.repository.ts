import { and, between, eq, sql } from 'drizzle-orm';
import type { Transaction } from '#platform/database/database';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { isCurrentMembership, memberships } from './memberships.tables';

const updateBalanceQuery = prepareQuery('update_points_balance', (orm) => {
  const newBalance = sql`${memberships.pointsBalance} + ${sql.placeholder('delta')}`;
  return orm
    .update(memberships)
    .set({ pointsBalance: newBalance })
    .where(
      and(
        eq(memberships.id, sql.placeholder('membershipId')),
        isCurrentMembership,
        between(newBalance, 0, sql.placeholder('maxBalance')),
      ),
    );
});

/** Returns false if the membership has ended, or if the balance would leave 0 to `maxBalance`. */
export async function updatePointsBalance(
  transaction: Transaction,
  change: { membershipId: string; delta: number; maxBalance: number },
): Promise<boolean> {
  const { rowCount } = await updateBalanceQuery(transaction).execute(change);
  return rowCount === 1;
}

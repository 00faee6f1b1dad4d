import type { RewardQuery } from '@foyer/contracts/rewards';
import { type RewardSort } from '@foyer/contracts/rewards';
import { and, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import { buildTextSearchCondition } from '../text-search';
import { type RewardRow, rewards } from './rewards.tables';

export type RewardKey = { communityId: string; rewardId: string };

function isListedInCommunity(communityId: string): SQL | undefined {
  return and(eq(rewards.communityId, communityId), isNull(rewards.removedAt));
}

function matchesRewardKey({ communityId, rewardId }: RewardKey): SQL | undefined {
  return and(eq(rewards.id, rewardId), isListedInCommunity(communityId));
}

function matchesRewardSearch(communityId: string, search: string): SQL | undefined {
  return and(isListedInCommunity(communityId), buildTextSearchCondition(rewards.title, search));
}

export function countRewards(
  { orm }: Executor,
  communityId: string,
  { search }: RewardQuery,
): Promise<number> {
  return orm.$count(rewards, matchesRewardSearch(communityId, search));
}

export const REWARD_ORDERS: Record<RewardSort, ListOrder<RewardRow>> = {
  newest: createListOrder(rewards, 'createdAt', 'desc'),
  lowest_stock: createListOrder(rewards, 'stock', 'asc'),
  lowest_cost: createListOrder(rewards, 'pointsCost', 'asc'),
  most_redeemed: createListOrder(rewards, 'redemptionCount', 'desc'),
};

export function selectRewardPage(
  { orm }: Executor,
  communityId: string,
  { search, sort, cursor, limit }: RewardQuery,
): Promise<RewardRow[]> {
  const order = REWARD_ORDERS[sort];
  return orm
    .select()
    .from(rewards)
    .where(and(matchesRewardSearch(communityId, search), order.buildCursorCondition(cursor)))
    .orderBy(...order.orderBy)
    .limit(limit + 1);
}

export async function findReward(
  { orm }: Executor,
  key: RewardKey,
): Promise<RewardRow | undefined> {
  const [row] = await orm.select().from(rewards).where(matchesRewardKey(key));
  return row;
}

export async function lockReward(
  { orm }: Transaction,
  key: RewardKey,
): Promise<RewardRow | undefined> {
  const [row] = await orm.select().from(rewards).where(matchesRewardKey(key)).for('no key update');
  return row;
}

/** Returns the earlier reward when `row.requestId` is repeated. */
export async function insertReward(
  { orm }: Executor,
  row: typeof rewards.$inferInsert,
): Promise<RewardRow> {
  const rows = await orm
    .insert(rewards)
    .values(row)
    .onConflictDoUpdate(buildRepeatedRequestClause(rewards))
    .returning();
  return getOnlyRow(rows);
}

export async function updateReward(
  { orm }: Transaction,
  rewardId: string,
  changes: Partial<RewardRow>,
): Promise<RewardRow> {
  return getOnlyRow(
    await orm.update(rewards).set(changes).where(eq(rewards.id, rewardId)).returning(),
  );
}

/** Returns undefined if there is no such reward, or if its stock is 0. */
export async function decrementStock(
  { orm }: Transaction,
  key: RewardKey,
): Promise<RewardRow | undefined> {
  const [row] = await orm
    .update(rewards)
    .set({
      stock: sql`${rewards.stock} - 1`,
      redemptionCount: sql`${rewards.redemptionCount} + 1`,
    })
    .where(and(matchesRewardKey(key), gt(rewards.stock, 0)))
    .returning();
  return row;
}

/** Reverses decrementStock. */
export async function incrementStock({ orm }: Transaction, rewardId: string): Promise<void> {
  await orm
    .update(rewards)
    .set({ stock: sql`${rewards.stock} + 1`, redemptionCount: sql`${rewards.redemptionCount} - 1` })
    .where(eq(rewards.id, rewardId));
}

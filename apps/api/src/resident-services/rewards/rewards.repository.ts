import type { PageQuery } from '@foyer/contracts/common';
import type { UpdateRewardInput } from '@foyer/contracts/rewards';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import {
  createRowPlaceholders,
  createValuePlaceholder,
  matchesOptionalValue,
} from '#platform/database/untyped-placeholders';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
import { type RewardRow, rewards } from './rewards.tables';

export type RewardKey = { communityId: string; rewardId: string };

const isListedInCommunity = and(
  eq(rewards.communityId, sql.placeholder('communityId')),
  isNull(rewards.removedAt),
);
const matchesRewardKey = and(eq(rewards.id, sql.placeholder('rewardId')), isListedInCommunity);

const rewardPageQuery = prepareQuery('reward_page', (orm) =>
  orm
    .select()
    .from(rewards)
    .where(and(isListedInCommunity, isBeforeCursor(rewards.createdAt, rewards.id)))
    .orderBy(desc(rewards.createdAt), desc(rewards.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectRewardPage(
  executor: Executor,
  communityId: string,
  query: PageQuery,
): Promise<RewardRow[]> {
  return rewardPageQuery(executor).execute({ communityId, ...getCursorParameters(query) });
}

const rewardQuery = prepareQuery('reward', (orm) =>
  orm.select().from(rewards).where(matchesRewardKey),
);

export async function findReward(
  executor: Executor,
  key: RewardKey,
): Promise<RewardRow | undefined> {
  const [row] = await rewardQuery(executor).execute(key);
  return row;
}

const insertRewardQuery = prepareQuery('insert_reward', (orm) =>
  orm
    .insert(rewards)
    .values(createRowPlaceholders(rewards))
    .onConflictDoUpdate(buildRepeatedRequestClause(rewards))
    .returning(),
);

/** Returns the earlier reward when `row.requestId` is repeated. */
export async function insertReward(executor: Executor, row: RewardRow): Promise<RewardRow> {
  return getOnlyRow(await insertRewardQuery(executor).execute(row));
}

const updateRewardQuery = preparePartialUpdate('update_reward', (orm, placeholders) =>
  orm
    .update(rewards)
    .set(placeholders)
    .where(and(matchesRewardKey, matchesOptionalValue(rewards.stock, 'expectedStock')))
    .returning(),
);

/** Returns undefined if there is no such reward, or if its stock differs from `expectedStock`. */
export async function updateReward(
  executor: Executor,
  key: RewardKey,
  { expectedStock, ...changes }: UpdateRewardInput,
): Promise<RewardRow | undefined> {
  const parameters = { ...changes, ...key, expectedStock };
  const [row] = await updateRewardQuery(executor, changes).execute(parameters);
  return row;
}

const removeRewardQuery = prepareQuery('remove_reward', (orm) =>
  orm
    .update(rewards)
    .set({ removedAt: createValuePlaceholder('now') })
    .where(matchesRewardKey),
);

/** Returns whether the community had such a reward. */
export async function removeReward(
  executor: Executor,
  key: RewardKey,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await removeRewardQuery(executor).execute({ ...key, now });
  return rowCount === 1;
}

const decrementStockQuery = prepareQuery('decrement_reward_stock', (orm) =>
  orm
    .update(rewards)
    .set({
      stock: sql`${rewards.stock} - 1`,
      redemptionCount: sql`${rewards.redemptionCount} + 1`,
    })
    .where(and(matchesRewardKey, gt(rewards.stock, 0)))
    .returning(),
);

/** Returns undefined if there is no such reward, or if its stock is 0. */
export async function decrementStock(
  transaction: Transaction,
  key: RewardKey,
): Promise<RewardRow | undefined> {
  const [row] = await decrementStockQuery(transaction).execute(key);
  return row;
}

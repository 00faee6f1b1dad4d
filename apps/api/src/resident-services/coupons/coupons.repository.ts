import type { CouponQuery } from '@foyer/contracts/coupons';
import { type CouponSort } from '@foyer/contracts/coupons';
import { and, eq, getTableColumns, gt, isNull, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import { buildTextSearchCondition } from '../text-search';
import { type CouponRow, type CouponUseRow, coupons, couponUses } from './coupons.tables';

type CouponKey = { communityId: string; couponId: string };
type CouponViewer = { communityId: string; userId: string; now: Date };

export type CouponWithUseRow = CouponRow & { usedAt: Date | null };

const COUPON_WITH_USE_COLUMNS = { ...getTableColumns(coupons), usedAt: couponUses.usedAt };

function isListedInCommunity(communityId: string): SQL | undefined {
  return and(eq(coupons.communityId, communityId), isNull(coupons.removedAt));
}

function matchesCouponKey({ communityId, couponId }: CouponKey): SQL | undefined {
  return and(eq(coupons.id, couponId), isListedInCommunity(communityId));
}

function isUseByUser(userId: string): SQL | undefined {
  return and(eq(couponUses.couponId, coupons.id), eq(couponUses.userId, userId));
}

function matchesCouponQuery(
  { communityId, now }: CouponViewer,
  { scope, search }: CouponQuery,
): SQL | undefined {
  const searchText = sql`${coupons.businessName} || ' ' || ${coupons.title}`;
  return and(
    isListedInCommunity(communityId),
    scope === 'all' ? undefined : gt(coupons.expiresAt, now),
    buildTextSearchCondition(searchText, search),
  );
}

export function countCoupons(
  { orm }: Executor,
  viewer: CouponViewer,
  query: CouponQuery,
): Promise<number> {
  return orm.$count(coupons, matchesCouponQuery(viewer, query));
}

export const COUPON_ORDERS: Record<CouponSort, ListOrder<CouponRow>> = {
  newest: createListOrder(coupons, 'createdAt', 'desc'),
  earliest_expiry: createListOrder(coupons, 'expiresAt', 'asc'),
  most_used: createListOrder(coupons, 'useCount', 'desc'),
  business: createListOrder(coupons, 'businessName', 'asc'),
};

export function selectCouponPage(
  { orm }: Executor,
  viewer: CouponViewer,
  query: CouponQuery,
): Promise<CouponWithUseRow[]> {
  const order = COUPON_ORDERS[query.sort];
  return orm
    .select(COUPON_WITH_USE_COLUMNS)
    .from(coupons)
    .leftJoin(couponUses, isUseByUser(viewer.userId))
    .where(and(matchesCouponQuery(viewer, query), order.buildCursorCondition(query.cursor)))
    .orderBy(...order.orderBy)
    .limit(query.limit + 1);
}

export async function findCoupon(
  { orm }: Executor,
  key: CouponKey,
  userId: string,
): Promise<CouponWithUseRow | undefined> {
  const [row] = await orm
    .select(COUPON_WITH_USE_COLUMNS)
    .from(coupons)
    .leftJoin(couponUses, isUseByUser(userId))
    .where(matchesCouponKey(key));
  return row;
}

/** Returns the earlier coupon when `row.requestId` is repeated. */
export async function insertCoupon(
  { orm }: Executor,
  row: typeof coupons.$inferInsert,
): Promise<CouponRow> {
  const rows = await orm
    .insert(coupons)
    .values(row)
    .onConflictDoUpdate(buildRepeatedRequestClause(coupons))
    .returning();
  return getOnlyRow(rows);
}

export async function lockCoupon(
  { orm }: Transaction,
  key: CouponKey,
): Promise<CouponRow | undefined> {
  const [row] = await orm.select().from(coupons).where(matchesCouponKey(key)).for('no key update');
  return row;
}

export async function updateCoupon(
  { orm }: Transaction,
  couponId: string,
  changes: Partial<CouponRow>,
): Promise<CouponRow> {
  return getOnlyRow(
    await orm.update(coupons).set(changes).where(eq(coupons.id, couponId)).returning(),
  );
}

/** Also locks the coupon against edits until the transaction ends. */
export async function incrementUseCount(
  { orm }: Transaction,
  key: CouponKey,
): Promise<CouponRow | undefined> {
  const [row] = await orm
    .update(coupons)
    .set({ useCount: sql`${coupons.useCount} + 1` })
    .where(matchesCouponKey(key))
    .returning();
  return row;
}

/** Returns false if the user has already used the coupon. */
export async function insertCouponUse({ orm }: Transaction, row: CouponUseRow): Promise<boolean> {
  const { rowCount } = await orm.insert(couponUses).values(row).onConflictDoNothing();
  return rowCount === 1;
}

import type { CouponQuery, UpdateCouponInput } from '@foyer/contracts/coupons';
import { and, desc, eq, getTableColumns, gt, isNull, sql } from 'drizzle-orm';
import { locksAccount } from '#identity/users/account-lock';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
import { type CouponRow, type CouponUseRow, coupons, couponUses } from './coupons.tables';

type CouponKey = { communityId: string; couponId: string };

export type CouponWithUseRow = CouponRow & { usedAt: Date | null };

const COUPON_WITH_USE_COLUMNS = { ...getTableColumns(coupons), usedAt: couponUses.usedAt };

const isListedInCommunity = and(
  eq(coupons.communityId, sql.placeholder('communityId')),
  isNull(coupons.removedAt),
);
const matchesCouponKey = and(eq(coupons.id, sql.placeholder('couponId')), isListedInCommunity);
const isUseByUser = and(
  eq(couponUses.couponId, coupons.id),
  eq(couponUses.userId, sql.placeholder('userId')),
);

const couponPageQuery = prepareQuery('coupon_page', (orm) =>
  orm
    .select(COUPON_WITH_USE_COLUMNS)
    .from(coupons)
    .leftJoin(couponUses, isUseByUser)
    .where(
      and(
        isListedInCommunity,
        gt(coupons.expiresAt, sql.placeholder('expiresAfter')),
        isBeforeCursor(coupons.createdAt, coupons.id),
      ),
    )
    .orderBy(desc(coupons.createdAt), desc(coupons.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectCouponPage(
  executor: Executor,
  filter: { communityId: string; userId: string; now: Date },
  query: CouponQuery,
): Promise<CouponWithUseRow[]> {
  return couponPageQuery(executor).execute({
    ...filter,
    expiresAfter: query.scope === 'all' ? '-infinity' : filter.now,
    ...getCursorParameters(query),
  });
}

const couponQuery = prepareQuery('coupon', (orm) =>
  orm
    .select(COUPON_WITH_USE_COLUMNS)
    .from(coupons)
    .leftJoin(couponUses, isUseByUser)
    .where(matchesCouponKey),
);

export async function findCoupon(
  executor: Executor,
  key: CouponKey,
  userId: string,
): Promise<CouponWithUseRow | undefined> {
  const [row] = await couponQuery(executor).execute({ ...key, userId });
  return row;
}

const insertCouponQuery = prepareQuery('insert_coupon', (orm) =>
  orm
    .insert(coupons)
    .values(createRowPlaceholders(coupons))
    .onConflictDoUpdate(buildRepeatedRequestClause(coupons))
    .returning(),
);

/** Returns the earlier coupon when `row.requestId` is repeated. */
export async function insertCoupon(executor: Executor, row: CouponRow): Promise<CouponRow> {
  return getOnlyRow(await insertCouponQuery(executor).execute(row));
}

const updateCouponQuery = preparePartialUpdate('update_coupon', (orm, placeholders) =>
  orm.update(coupons).set(placeholders).where(matchesCouponKey),
);

export async function updateCoupon(
  executor: Executor,
  key: CouponKey,
  changes: UpdateCouponInput,
): Promise<void> {
  await updateCouponQuery(executor, changes).execute({ ...changes, ...key });
}

const removeCouponQuery = prepareQuery('remove_coupon', (orm) =>
  orm
    .update(coupons)
    .set({ removedAt: createValuePlaceholder('now') })
    .where(matchesCouponKey),
);

/** Returns whether the community had such a coupon. */
export async function removeCoupon(
  executor: Executor,
  key: CouponKey,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await removeCouponQuery(executor).execute({ ...key, now });
  return rowCount === 1;
}

const incrementUseCountQuery = prepareQuery('increment_coupon_use_count', (orm) =>
  orm
    .update(coupons)
    .set({ useCount: sql`${coupons.useCount} + 1` })
    .where(and(locksAccount, matchesCouponKey))
    .returning(),
);

/** Also locks the coupon against edits until `transaction` ends. */
export async function incrementUseCount(
  transaction: Transaction,
  key: CouponKey,
  userId: string,
): Promise<CouponRow | undefined> {
  const [row] = await incrementUseCountQuery(transaction).execute({ ...key, userId });
  return row;
}

const insertUseQuery = prepareQuery('insert_coupon_use', (orm) =>
  orm.insert(couponUses).values(createRowPlaceholders(couponUses)).onConflictDoNothing(),
);

/** Returns false if the user has already used the coupon. */
export async function insertUse(transaction: Transaction, row: CouponUseRow): Promise<boolean> {
  const { rowCount } = await insertUseQuery(transaction).execute(row);
  return rowCount === 1;
}

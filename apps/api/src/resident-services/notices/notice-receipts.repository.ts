import type { NoticeReach, UnreadStatus, UnreadUnit } from '@foyer/contracts/notice-reach';
import { and, count, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { unitSortKey, units } from '#identity/units/units.tables';
import { notifications } from '#messaging/notifications/notifications.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { selectFromJson } from '#platform/database/insert-rows';
import type { MemberPrincipal } from '#platform/principals/principals';
import { isAddressedToBuilding } from './notice-selection';
import { noticeReceipts, notices } from './notices.tables';

type NewReceipt = typeof noticeReceipts.$inferInsert;
type ReceiptKey = Pick<NewReceipt, 'noticeId' | 'unitId'>;

export async function selectNotifiedMembershipIds(
  { orm }: Executor,
  noticeId: string,
): Promise<Set<string>> {
  const rows = await orm
    .select({ membershipId: notifications.membershipId })
    .from(notifications)
    .where(eq(notifications.subjectId, noticeId));
  return new Set(rows.map((row) => row.membershipId));
}

/** Keeps the receipt of a household that has already read the post. */
export async function insertReceipts({ orm }: Transaction, rows: NewReceipt[]): Promise<void> {
  await orm
    .insert(noticeReceipts)
    .select(selectFromJson(noticeReceipts, rows))
    .onConflictDoNothing();
}

/** Adds a receipt for a household that moved in after the post was sent. */
export async function markReceiptRead({ orm }: Executor, key: ReceiptKey): Promise<void> {
  const changes = { isSent: true, isRead: true };
  await orm
    .insert(noticeReceipts)
    .values({ ...key, ...changes })
    .onConflictDoUpdate({ target: [noticeReceipts.noticeId, noticeReceipts.unitId], set: changes });
}

export async function saveMessageResult(
  { orm }: Executor,
  { noticeId, unitId }: ReceiptKey,
  { wasSent }: { wasSent: boolean },
): Promise<void> {
  await orm
    .update(noticeReceipts)
    .set({
      isSent: sql`${noticeReceipts.isSent} or ${wasSent}`,
      queuedMessageCount: sql`${noticeReceipts.queuedMessageCount} - 1`,
    })
    .where(and(eq(noticeReceipts.noticeId, noticeId), eq(noticeReceipts.unitId, unitId)));
}

/** Blocks the post's deletion. Returns false if it is deleted, or not addressed to `building`. */
export async function tryLockAddressedNotice(
  { orm }: Transaction,
  { communityId, building }: MemberPrincipal,
  noticeId: string,
): Promise<boolean> {
  const rows = await orm
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(
        eq(notices.id, noticeId),
        eq(notices.communityId, communityId),
        isAddressedToBuilding(building),
      ),
    )
    .for('key share');
  return rows.length > 0;
}

function countWhere(condition: SQLWrapper): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

export async function selectReach({ orm }: Executor, noticeId: string): Promise<NoticeReach> {
  const { isSent, isRead, queuedMessageCount } = noticeReceipts;
  const rows = await orm
    .select({
      householdCount: count(),
      sentCount: countWhere(isSent),
      readCount: countWhere(isRead),
      queuedCount: countWhere(sql`not ${isSent} and ${queuedMessageCount} > 0`),
    })
    .from(noticeReceipts)
    .where(eq(noticeReceipts.noticeId, noticeId));
  return getOnlyRow(rows);
}

export function selectUnreadUnits(
  { orm }: Executor,
  noticeId: string,
): Promise<Omit<UnreadUnit, 'locales'>[]> {
  const status = sql<UnreadStatus>`case ${noticeReceipts.isSent}
    when true then 'sent' when false then 'not_sent' else 'vacant' end`;
  return orm
    .select({ id: units.id, building: units.building, label: units.label, status })
    .from(notices)
    .innerJoin(units, eq(units.communityId, notices.communityId))
    .leftJoin(
      noticeReceipts,
      and(eq(noticeReceipts.noticeId, notices.id), eq(noticeReceipts.unitId, units.id)),
    )
    .where(
      and(
        eq(notices.id, noticeId),
        isAddressedToBuilding(units.building),
        sql`${noticeReceipts.isRead} is not true`,
      ),
    )
    .orderBy(unitSortKey);
}

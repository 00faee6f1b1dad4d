import type { NotificationType } from '@foyer/contracts/notifications';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { mutedNotificationTypes } from './notifications.tables';

type MutedTypeRow = typeof mutedNotificationTypes.$inferSelect;

export async function selectMutedTypes(
  { orm }: Executor,
  userId: string,
): Promise<NotificationType[]> {
  const rows = await orm
    .select()
    .from(mutedNotificationTypes)
    .where(eq(mutedNotificationTypes.userId, userId))
    .orderBy(mutedNotificationTypes.type);
  return rows.map((row) => row.type);
}

export async function insertMutedType({ orm }: Executor, row: MutedTypeRow): Promise<void> {
  await orm.insert(mutedNotificationTypes).values(row).onConflictDoNothing();
}

export async function deleteMutedType(
  { orm }: Executor,
  { userId, type }: MutedTypeRow,
): Promise<void> {
  await orm
    .delete(mutedNotificationTypes)
    .where(and(eq(mutedNotificationTypes.userId, userId), eq(mutedNotificationTypes.type, type)));
}

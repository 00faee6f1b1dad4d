import { NOTIFICATION_TYPES, type NotificationType } from '@foyer/contracts/notifications';
import { and, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { notificationEmailSettings as settings } from './notifications.tables';

function isEmailedByDefault(type: NotificationType): boolean {
  return type === 'ticket_update' || type === 'maintenance_notice';
}

export function isTypeEmailed(userId: SQLWrapper, type: NotificationType): SQL<boolean> {
  return sql<boolean>`coalesce(
    (select ${settings.isEmailed} from ${settings}
      where ${and(eq(settings.userId, userId), eq(settings.type, type))}),
    ${isEmailedByDefault(type)})`;
}

export async function selectEmailedTypes(
  { orm }: Executor,
  userId: string,
): Promise<NotificationType[]> {
  const rows = await orm.select().from(settings).where(eq(settings.userId, userId));
  return NOTIFICATION_TYPES.filter(
    (type) => rows.find((row) => row.type === type)?.isEmailed ?? isEmailedByDefault(type),
  );
}

export async function saveEmailSetting(
  { orm }: Executor,
  row: typeof settings.$inferInsert,
): Promise<void> {
  await orm
    .insert(settings)
    .values(row)
    .onConflictDoUpdate({
      target: [settings.userId, settings.type],
      set: { isEmailed: row.isEmailed },
    });
}

export async function deleteEmailSettings({ orm }: Executor, userId: string): Promise<void> {
  await orm.delete(settings).where(eq(settings.userId, userId));
}

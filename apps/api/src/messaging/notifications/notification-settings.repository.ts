import type { NotificationType } from '@foyer/contracts/notifications';
import { and, eq, sql } from 'drizzle-orm';
import { locksAccount } from '#identity/users/account-lock';
import type { Executor } from '#platform/database/database';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { mutedNotificationTypes } from './notifications.tables';

type MutedTypeRow = typeof mutedNotificationTypes.$inferSelect;

const isOfUser = eq(mutedNotificationTypes.userId, sql.placeholder('userId'));

const mutedTypesQuery = prepareQuery('muted_notification_types', (orm) =>
  orm.select().from(mutedNotificationTypes).where(isOfUser).orderBy(mutedNotificationTypes.type),
);

export async function selectMutedTypes(
  executor: Executor,
  userId: string,
): Promise<NotificationType[]> {
  const rows = await mutedTypesQuery(executor).execute({ userId });
  return rows.map((row) => row.type);
}

const insertMutedTypeQuery = prepareQuery('mute_notification_type', (orm) =>
  orm
    .insert(mutedNotificationTypes)
    .select(
      sql`select ${sql.placeholder('userId')}, ${sql.placeholder('type')} where ${locksAccount}`,
    )
    .onConflictDoNothing(),
);

export async function insertMutedType(executor: Executor, row: MutedTypeRow): Promise<void> {
  await insertMutedTypeQuery(executor).execute(row);
}

const deleteMutedTypeQuery = prepareQuery('unmute_notification_type', (orm) =>
  orm
    .delete(mutedNotificationTypes)
    .where(and(isOfUser, eq(mutedNotificationTypes.type, sql.placeholder('type')))),
);

export async function deleteMutedType(executor: Executor, row: MutedTypeRow): Promise<void> {
  await deleteMutedTypeQuery(executor).execute(row);
}

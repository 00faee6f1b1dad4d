import { eq, lt, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { isAnyOf } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import { prepareQueryVariants } from '../database/prepare-query-variants';
import { mutedNotificationTypes, notifications } from './notifications.tables';

const deleteMutedTypesQuery = prepareQuery('delete_muted_notification_types', (orm) =>
  orm
    .delete(mutedNotificationTypes)
    .where(eq(mutedNotificationTypes.userId, sql.placeholder('userId'))),
);

export async function deleteMutedTypes(executor: Executor, userId: string): Promise<void> {
  await deleteMutedTypesQuery(executor).execute({ userId });
}

const deleteNotificationsQuery = prepareQueryVariants(
  'delete_notifications',
  {
    inInbox: eq(notifications.membershipId, sql.placeholder('membershipId')),
    forManagers: eq(notifications.role, 'manager'),
    ofSubjects: isAnyOf(notifications.subjectId, 'subjectIds'),
  },
  (orm, condition) => orm.delete(notifications).where(condition),
);

export async function deleteInbox(executor: Executor, membershipId: string): Promise<void> {
  await deleteNotificationsQuery(executor, 'inInbox').execute({ membershipId });
}

export async function deleteManagerInbox(executor: Executor, membershipId: string): Promise<void> {
  await deleteNotificationsQuery(executor, 'inInbox', 'forManagers').execute({ membershipId });
}

export async function deleteSubjectNotifications(
  executor: Executor,
  subjectIds: string[],
): Promise<void> {
  await deleteNotificationsQuery(executor, 'ofSubjects').execute({ subjectIds });
}

export async function deleteNotificationsBefore({ orm }: Executor, cutoff: Date): Promise<void> {
  await orm.delete(notifications).where(lt(notifications.createdAt, cutoff));
}

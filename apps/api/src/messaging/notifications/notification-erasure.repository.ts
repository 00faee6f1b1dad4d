import { and, eq, exists, lt, not, or, sql } from 'drizzle-orm';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import { isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { mutedNotificationTypes, notifications } from './notifications.tables';
import { skipLockedNotifications } from './skip-locked';

const deleteMutedTypesQuery = prepareQuery('delete_muted_notification_types', (orm) =>
  orm
    .delete(mutedNotificationTypes)
    .where(eq(mutedNotificationTypes.userId, sql.placeholder('userId'))),
);

export async function deleteMutedTypes(executor: Executor, userId: string): Promise<void> {
  await deleteMutedTypesQuery(executor).execute({ userId });
}

const deleteUnauthorizedQuery = prepareQuery('delete_unauthorized_notifications', (orm) => {
  const isForFormerRole = and(eq(notifications.role, 'manager'), eq(memberships.role, 'resident'));
  const unauthorizedRecipient = orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.id, notifications.membershipId),
        or(not(isCurrentMembership), isForFormerRole),
      ),
    );
  return orm
    .delete(notifications)
    .where(
      and(
        eq(notifications.membershipId, sql.placeholder('membershipId')),
        exists(unauthorizedRecipient),
      ),
    );
});

/**
 * Deletes all notifications of an ended membership. For a resident, it deletes those that they
 * received as a manager, which quote other residents.
 */
export async function deleteUnauthorizedNotifications(
  executor: Executor,
  membershipId: string,
): Promise<void> {
  await deleteUnauthorizedQuery(executor).execute({ membershipId });
}

const deleteBySubjectQuery = prepareQuery('delete_subject_notifications', (orm) =>
  orm.delete(notifications).where(isAnyOf(notifications.subjectId, 'subjectIds')),
);

export async function deleteSubjectNotifications(
  executor: Executor,
  subjectIds: string[],
): Promise<void> {
  await deleteBySubjectQuery(executor).execute({ subjectIds });
}

export async function deleteNotificationsBefore({ orm }: Executor, cutoff: Date): Promise<void> {
  await orm
    .delete(notifications)
    .where(skipLockedNotifications(lt(notifications.createdAt, cutoff)));
}

import { listStaffNotificationTypes } from '@foyer/contracts/notifications';
import { and, eq, inArray, lt, notInArray } from 'drizzle-orm';
import {
  isCurrentMembership,
  memberships,
  needsAuthenticator,
} from '#identity/memberships/memberships.tables';
import type { RetentionBatch } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { mutedNotificationTypes, notifications } from './notifications.tables';
import { skipLockedNotifications } from './skip-locked';

export async function deleteMutedTypes({ orm }: Executor, userId: string): Promise<void> {
  await orm.delete(mutedNotificationTypes).where(eq(mutedNotificationTypes.userId, userId));
}

/**
 * Deletes all notifications of an ended membership. A current one loses the staff notifications
 * whose permission it no longer has, because they quote other residents.
 */
export async function deleteUnauthorizedNotifications(
  { orm }: Executor,
  membershipId: string,
): Promise<void> {
  const [currentMember] = await orm
    .select({ role: memberships.role, needsAuthenticator })
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), isCurrentMembership));
  const isInInbox = eq(notifications.membershipId, membershipId);
  if (!currentMember) {
    await orm.delete(notifications).where(isInInbox);
    return;
  }
  const isForManagerView = eq(notifications.role, 'manager');
  const lacksPermission = notInArray(notifications.type, listStaffNotificationTypes(currentMember));
  await orm.delete(notifications).where(and(isInInbox, isForManagerView, lacksPermission));
}

export async function deleteSubjectNotifications(
  { orm }: Executor,
  subjectIds: string[],
): Promise<void> {
  await orm.delete(notifications).where(inArray(notifications.subjectId, subjectIds));
}

export async function deleteNotificationsBefore({ orm }: Executor, cutoff: Date): Promise<void> {
  await orm
    .delete(notifications)
    .where(skipLockedNotifications(lt(notifications.createdAt, cutoff)));
}

/** A notification may say who called or arrived, and when. */
export async function deleteExpiredNotifications(
  { orm }: Executor,
  { communityId, cutoff, batchSize }: RetentionBatch,
): Promise<number> {
  const notificationIds = orm
    .select({ id: notifications.id })
    .from(notifications)
    .innerJoin(memberships, eq(memberships.id, notifications.membershipId))
    .where(and(eq(memberships.communityId, communityId), lt(notifications.createdAt, cutoff)))
    .limit(batchSize);
  const { rowCount } = await orm
    .delete(notifications)
    .where(skipLockedNotifications(inArray(notifications.id, notificationIds)));
  return rowCount ?? 0;
}

import { and, eq, inArray, ne } from 'drizzle-orm';
import type { DataSubject } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import {
  mutedNotificationTypes,
  notificationEmailSettings,
  notifications,
} from '../notifications/notifications.tables';

/** Staff notifications and the answers to household requests are about other people. */
export function selectNotifications(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  const { createdAt, type, title, body, isRead } = notifications;
  return orm
    .select({ createdAt, type, title, body, isRead })
    .from(notifications)
    .where(
      and(
        inArray(notifications.membershipId, membershipIds),
        eq(notifications.role, 'resident'),
        ne(type, 'household_request'),
      ),
    )
    .orderBy(createdAt);
}

export function selectMutedTypes({ orm }: Executor, { userId }: DataSubject): Promise<object[]> {
  return orm
    .select({ type: mutedNotificationTypes.type })
    .from(mutedNotificationTypes)
    .where(eq(mutedNotificationTypes.userId, userId));
}

export function selectEmailSettings({ orm }: Executor, { userId }: DataSubject): Promise<object[]> {
  const { type, isEmailed } = notificationEmailSettings;
  return orm
    .select({ type, isEmailed })
    .from(notificationEmailSettings)
    .where(eq(notificationEmailSettings.userId, userId));
}

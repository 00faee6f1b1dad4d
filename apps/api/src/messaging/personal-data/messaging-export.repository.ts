import { and, eq, inArray, ne } from 'drizzle-orm';
import { memberLocale } from '#identity/memberships/member-locale';
import { memberships } from '#identity/memberships/memberships.tables';
import type { DataSubject } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { renderNotificationText } from '../notifications/notification-text';
import {
  mutedNotificationTypes,
  notificationEmailSettings,
  notifications,
} from '../notifications/notifications.tables';

/** Staff notifications and the answers to household requests are about other people. */
export async function selectNotifications(
  { orm }: Executor,
  { membershipIds }: DataSubject,
): Promise<object[]> {
  const { createdAt, type, isRead } = notifications;
  const rows = await orm
    .select({ createdAt, type, isRead, text: notifications, locale: memberLocale })
    .from(notifications)
    .innerJoin(memberships, eq(memberships.id, notifications.membershipId))
    .where(
      and(
        inArray(notifications.membershipId, membershipIds),
        eq(notifications.role, 'resident'),
        ne(type, 'household_request'),
      ),
    )
    .orderBy(createdAt);
  return rows.map(({ text, locale, ...row }) => ({
    ...row,
    ...renderNotificationText(text, locale),
  }));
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

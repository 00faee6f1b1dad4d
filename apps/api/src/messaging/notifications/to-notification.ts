import type { Locale } from '@foyer/contracts/locales';
import type { Notification } from '@foyer/contracts/notifications';
import { renderNotificationText } from './notification-text';
import type { NotificationRow } from './notifications.tables';

export function toNotification(
  row: NotificationRow,
  communityId: string,
  locale: Locale,
): Notification {
  const { id, role, type, isRead } = row;
  return {
    id,
    communityId,
    role,
    type,
    ...renderNotificationText(row, locale),
    subject: { kind: row.subjectKind, id: row.subjectId },
    isRead,
    createdAt: row.createdAt.toISOString(),
  };
}

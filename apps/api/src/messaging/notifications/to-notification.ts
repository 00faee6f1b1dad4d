import type { Notification } from '@foyer/contracts/notifications';
import type { NotificationRow } from './notifications.tables';

export function toNotification(row: NotificationRow, communityId: string): Notification {
  const { id, role, type, title, body, isRead } = row;
  return {
    id,
    communityId,
    role,
    type,
    title,
    body,
    subject: { kind: row.subjectKind, id: row.subjectId },
    isRead,
    createdAt: row.createdAt.toISOString(),
  };
}

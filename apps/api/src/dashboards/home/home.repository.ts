import { and, eq, not } from 'drizzle-orm';
import { notifications } from '#messaging/notifications/notifications.tables';
import type { Executor } from '#platform/database/database';

export function countUnreadNotifications({ orm }: Executor, membershipId: string): Promise<number> {
  return orm.$count(
    notifications,
    and(eq(notifications.membershipId, membershipId), not(notifications.isRead)),
  );
}

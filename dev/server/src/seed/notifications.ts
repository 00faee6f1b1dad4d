import { InboxService } from '@foyer/api/messaging/notifications/inbox.service';
import { MAX_PAGE_SIZE } from '@foyer/contracts/common';
import type { SeedContext } from './seed-context';

const UNREAD_COUNT = 2;

/** Leaves only the newest notifications unread. It runs after the seeds that create them. */
export async function seedReadNotifications({ app, members }: SeedContext): Promise<void> {
  const inbox = app.get(InboxService);
  const { manager, concierge, technician, ana, marco, priya } = members;
  for (const member of [manager, concierge, technician, ana, marco, priya]) {
    const { items } = await inbox.listNotifications(member, { limit: MAX_PAGE_SIZE });
    for (const { id } of items.slice(UNREAD_COUNT)) await inbox.markNotificationRead(member, id);
  }
}

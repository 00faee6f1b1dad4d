import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import type { MembershipRow } from '../memberships/memberships.tables';
import type { DeletedAccount } from '../users/users.service';
import { mutedNotificationTypes, notifications } from './notifications.tables';

export async function deleteMutedTypes(
  { orm }: Executor,
  { userId }: DeletedAccount,
): Promise<void> {
  await orm.delete(mutedNotificationTypes).where(eq(mutedNotificationTypes.userId, userId));
}

/** A manager's notifications quote other residents, so they end with the role. */
export async function deleteFormerManagerInbox(
  { orm }: Executor,
  { id, role }: MembershipRow,
): Promise<void> {
  if (role === 'manager') return;
  await orm
    .delete(notifications)
    .where(and(eq(notifications.membershipId, id), eq(notifications.role, 'manager')));
}

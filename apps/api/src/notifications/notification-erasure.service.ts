import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { MembershipsService } from '../memberships/memberships.service';
import type { MembershipRow } from '../memberships/memberships.tables';
import { type DeletedAccount, UsersService } from '../users/users.service';
import { mutedNotificationTypes, notifications } from './notifications.tables';

async function deleteMutedTypes({ orm }: Executor, { userId }: DeletedAccount): Promise<void> {
  await orm.delete(mutedNotificationTypes).where(eq(mutedNotificationTypes.userId, userId));
}

/** A manager's notifications quote other residents, so they end with the role. */
async function deleteFormerManagerInbox(
  { orm }: Executor,
  { id, role }: MembershipRow,
): Promise<void> {
  if (role === 'manager') return;
  await orm
    .delete(notifications)
    .where(and(eq(notifications.membershipId, id), eq(notifications.role, 'manager')));
}

@Injectable()
export class NotificationErasureService implements OnModuleInit {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(deleteMutedTypes);
    this.memberships.membershipUpdated.addHandler(deleteFormerManagerInbox);
  }
}

import { Injectable, type OnModuleInit } from '@nestjs/common';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { UsersService } from '#identity/users/users.service';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import {
  clearPermissionToEnter,
  deleteAccountComments,
  redactTickets,
} from './ticket-erasure.repository';

/** A deleted account's tickets stay as the unit's repair history, without text or photos. */
@Injectable()
export class TicketErasureService implements OnModuleInit {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    // A former resident cannot consent to an entry on behalf of the unit's next resident.
    this.memberships.membershipEnded.addHandler((transaction, { id }) =>
      clearPermissionToEnter(transaction, id),
    );
    this.memberships.unitChanged.addHandler((transaction, { id }) =>
      clearPermissionToEnter(transaction, id),
    );
    this.users.accountDeleted.addHandler(async (transaction, { userId, membershipIds }) => {
      const ownTicketIds = await redactTickets(transaction, membershipIds);
      const commentedIds = await deleteAccountComments(transaction, { userId, ownTicketIds });
      await this.notifications.deleteNotifications(transaction, ...ownTicketIds, ...commentedIds);
    });
  }
}
